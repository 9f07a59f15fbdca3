import { findCoin } from '../../market/coins.js'
import { NO_PAST, withCycles } from '../past.js'

/** @param {any} record */
function assetTo2({ asset, cycles, ...record }) {
  const coin = findCoin(asset.symbol)
  const all = cycles.map((/** @type {any} */ cycle) => ({
    ...cycle,
    checkedTo: cycle.armedAt,
    levels: cycle.levels.map((/** @type {any} */ level) => ({
      ...level,
      trigger: level.side === 'buy' ? 'below' : 'above',
      reachedAway: null,
      corrections: [],
    })),
  }))
  const cycle = all.pop()
  return {
    ...record,
    format: 2,
    changedAt: cycle.decisions.at(-1)?.recordedAt ?? cycle.armedAt ?? cycle.createdAt,
    asset: { ...asset, name: coin?.name, coinId: coin?.coinId },
    cycle,
    past: withCycles(NO_PAST, all),
  }
}

/** @param {any} settings */
function settingsTo2({ keys, ...settings }) {
  // Format 1 could hold one source's key for both. CoinGecko's start with "CG-".
  const stranger = keys.coinGecko.startsWith('CG-') ? 'alphaVantage' : 'coinGecko'
  return {
    ...settings,
    format: 2,
    keys: keys.coinGecko === keys.alphaVantage ? { ...keys, [stranger]: '' } : keys,
    lastBackupAt: null,
    reminderDismissedAt: null,
  }
}

export const ASSET_MIGRATIONS = [assetTo2]
export const SETTINGS_MIGRATIONS = [settingsTo2]
