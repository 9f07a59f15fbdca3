import { expect, test } from 'vitest'
import { launch } from '../support/stores.js'
import { armed, buy } from '../support/builders.js'

const KEY = 'asset-BTC'

async function start() {
  const app = await launch({ [KEY]: armed([buy('1')]) })
  return { ...app, asset: app.journal.find('BTC').asset }
}

test('a change meant for a removed asset never reaches its namesake', async () => {
  const { journal, asset } = await start()
  await journal.removeAsset('BTC')
  await journal.addAsset({ ...asset, id: 'another', holdings: '5' })
  await expect(journal.setHoldings(asset, '9')).rejects.toThrow(/was removed/)
  expect(journal.find('BTC').asset.holdings).toBe('5')
})

test('a record that could not be read back is never written', async () => {
  const { journal, disk, asset } = await start()
  await expect(journal.setHoldings(asset, '1e5')).rejects.toThrow(/not valid/)
  expect(disk.values.get(KEY).asset.holdings).toBe('0')
})
