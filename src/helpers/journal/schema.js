import { CURRENCIES } from '../values/currencies.js'

/** Raise this, and migrate, whenever a stored shape changes. See docs/stored-data.md. */
export const FORMAT = 1
export const MAX_LEVELS = 20

/**
 * @typedef {{ id: string, symbol: string, quoteCurrency: string, holdings: string,
 *   createdAt: string, sortOrder: number }} Asset
 * @typedef {{ id: string, assetId: string, number: number,
 *   state: 'draft' | 'armed' | 'completed' | 'replaced', createdAt: string, armedAt: string | null,
 *   closedAt: string | null, score: number | null, anchorPrice: string | null,
 *   levels: Level[], decisions: Decision[] }} Cycle
 * @typedef {{ id: string, cycleId: string, side: 'buy' | 'sell', price: string,
 *   amount: string | null, note: string | null, status: 'pending' | 'attention' | Decision['outcome'],
 *   attentionAt: string | null, flaggedBy: Flag | null }} Level
 * @typedef {{ id: string, levelId: string, cycleId: string, outcome: 'followed' | 'missed',
 *   executedPrice: string | null, amount: string | null, note: string | null,
 *   recordedAt: string }} Decision
 * @typedef {{ price: string, source: string, providerTime: string }} Flag
 * @typedef {Flag & { symbol: string, quote: string, fetchedAt: string }} PriceQuote
 * @typedef {{ format: number, revision: number, asset: Asset, cycles: Cycle[],
 *   quote: PriceQuote | null }} AssetRecord
 * @typedef {{ format: number, revision: number, introSeen: boolean, defaultQuote: string,
 *   staleAfterSec: number, source: 'coinGecko' | 'alphaVantage',
 *   keys: Record<Settings['source'], string> }} Settings
 */

// Every level and decision is checked at launch. A schema library copies what it checks,
// which takes several times as long as these plain tests.

/** @typedef {(value: any) => boolean} Check */

const DECIMAL = /^\d+(\.\d+)?$/
const POSITIVE = /^([1-9]\d*(\.\d+)?|0\.0*[1-9]\d*)$/
const TIME = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/
const STATES = ['draft', 'armed', 'completed', 'replaced']
const OUTCOMES = ['followed', 'missed']
const STATUSES = ['pending', 'attention', ...OUTCOMES]

/** @type {Check} */
const isText = (value) => typeof value === 'string'
/** @type {Check} */
const isPositive = (value) => isText(value) && POSITIVE.test(value)
/** @type {Check} */
const isTime = (value) => isText(value) && TIME.test(value)
/** @type {Check} */
const isCurrent = (record) => record?.format === FORMAT && Number.isInteger(record.revision)

/** @type {Check} */
const isFlag = (flag) => isPositive(flag?.price) && isText(flag.source) && isTime(flag.providerTime)

/** @type {Check} */
const isLevel = (level) =>
  isText(level?.id) &&
  (level.side === 'buy' || level.side === 'sell') &&
  isPositive(level.price) &&
  (level.amount === null || isPositive(level.amount)) &&
  (level.note === null || isText(level.note)) &&
  STATUSES.includes(level.status) &&
  (level.attentionAt === null || isTime(level.attentionAt)) &&
  (level.flaggedBy === null || isFlag(level.flaggedBy))

/** @type {(decision: any, levels: Level[]) => boolean} */
const isDecision = (decision, levels) =>
  OUTCOMES.includes(decision?.outcome) &&
  levels.some(({ id }) => id === decision.levelId) &&
  (decision.executedPrice === null || isPositive(decision.executedPrice)) &&
  (decision.amount === null || isPositive(decision.amount)) &&
  (decision.note === null || isText(decision.note)) &&
  isTime(decision.recordedAt)

/** @type {Check} */
const isCycle = (cycle) =>
  isText(cycle?.id) &&
  Number.isInteger(cycle.number) &&
  STATES.includes(cycle.state) &&
  isTime(cycle.createdAt) &&
  (cycle.armedAt === null || isTime(cycle.armedAt)) &&
  (cycle.closedAt === null || isTime(cycle.closedAt)) &&
  (cycle.score === null || Number.isInteger(cycle.score)) &&
  (cycle.anchorPrice === null || isPositive(cycle.anchorPrice)) &&
  isListOf(cycle.levels, isLevel) &&
  isListOf(cycle.decisions, (decision) => isDecision(decision, cycle.levels))

/** @type {(list: unknown, check: Check) => boolean} */
const isListOf = (list, check) => Array.isArray(list) && list.every(check)

/** @type {Check} */
const isAsset = (asset) =>
  isText(asset?.id) &&
  isText(asset.symbol) &&
  CURRENCIES.includes(asset.quoteCurrency) &&
  isText(asset.holdings) &&
  DECIMAL.test(asset.holdings) &&
  Number.isInteger(asset.sortOrder)

/** @type {(record: any) => record is AssetRecord} */
export const isAssetRecord = (record) =>
  isCurrent(record) &&
  isAsset(record.asset) &&
  isListOf(record.cycles, isCycle) &&
  record.cycles.length > 0 &&
  (record.quote === null ||
    (isFlag(record.quote) && record.quote.quote === record.asset.quoteCurrency))

/** @type {(record: any) => record is Settings} */
export const isSettings = (record) =>
  isCurrent(record) &&
  CURRENCIES.includes(record.defaultQuote) &&
  record.staleAfterSec > 0 &&
  ['coinGecko', 'alphaVantage'].includes(record.source) &&
  isText(record.keys?.coinGecko) &&
  isText(record.keys.alphaVantage)

/** @type {Check} */
export const isNewerFormat = (record) => record?.format > FORMAT
