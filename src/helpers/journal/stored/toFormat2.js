import { checksum } from '../../values/checksum.js'
import { FORMAT_1_COINS } from './format1Coins.js'

// The step from format 1 to 2. It packs as format 2 did, and never changes.

/** @param {any} level */
const levelTo2 = (level) => ({
  ...level,
  trigger: level.side === 'buy' ? 'below' : 'above',
  reachedAway: null,
  corrections: [],
})

/** @param {any} cycle */
const cycleTo2 = (cycle) => ({
  ...cycle,
  checkedTo: cycle.armedAt,
  levels: cycle.levels.map(levelTo2),
})

/** @param {any} cycle */
function packLine({ levels, decisions, ...cycle }) {
  const { number, state, createdAt, armedAt, closedAt, checkedTo, anchorPrice } = cycle
  const planned = levels.map((/** @type {any} */ { flaggedBy: flag, ...level }) => [
    ...[level.side, level.trigger, level.price, level.amount, level.note, level.attentionAt],
    ...[flag && [flag.price, flag.source, flag.providerTime], null, []],
  ])
  const answers = decisions.map((/** @type {any} */ answer) => [
    levels.findIndex((/** @type {any} */ { id }) => id === answer.levelId),
    ...[answer.outcome, answer.executedPrice, answer.amount, answer.note, answer.recordedAt],
  ])
  const head = [number, state, createdAt, armedAt, closedAt, checkedTo, anchorPrice]
  return `\n${JSON.stringify([...head, planned, answers])}`
}

/** @param {any} record */
export function assetTo2({ asset, cycles, ...record }) {
  const [name, coinId] = FORMAT_1_COINS[asset.symbol]
  const closed = cycles.map(cycleTo2)
  const cycle = closed.pop()
  const packed = closed.map(packLine).join('')
  return {
    ...record,
    format: 2,
    changedAt: cycle.decisions.at(-1)?.recordedAt ?? cycle.armedAt ?? cycle.createdAt,
    asset: { ...asset, name, coinId },
    cycle,
    // The next step counts the cycles itself.
    past: { packed, checksum: checksum(packed) },
  }
}

/** @param {any} settings */
export function settingsTo2({ keys, ...settings }) {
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
