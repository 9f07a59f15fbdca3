import * as v from 'valibot'
import { checksum } from '../values/checksum.js'
import { CURRENCIES } from '../values/currencies.js'

/** Raise this, and add a migration, whenever a stored shape changes. See docs/stored-data.md. */
export const FORMAT = 4
export const MAX_LEVELS = 20
export const MAX_ASSETS = 200

const OUTCOMES = /** @type {const} */ (['followed', 'missed', 'did_not_apply'])
const REASONS = /** @type {const} */ ([
  'not_seen',
  'hesitated',
  'acted_early',
  'acted_late',
  'changed_mind',
])
const TIME = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/

const text = v.string()
const count = v.pipe(v.number(), v.integer(), v.minValue(0))
const positive = v.pipe(text, v.regex(/^([1-9]\d*(\.\d+)?|0\.0*[1-9]\d*)$/))
export const time = v.pipe(text, v.regex(TIME))
const currency = v.picklist(CURRENCIES)
const versioned = { format: v.literal(FORMAT), revision: count }

const seenPrice = { price: positive, source: text, providerTime: time }
/** A price that reached a level, or came close. A day's low or high is dated at that day's end. */
const mark = v.object({ ...seenPrice, fromRange: v.optional(v.literal(true)) })

/** Time before `checkedTo` for which history had no prices. */
const hole = v.object({ from: time, to: time })

const answer = {
  outcome: v.picklist(OUTCOMES),
  reason: v.nullable(v.picklist(REASONS)),
  executedPrice: v.nullable(positive),
  amount: v.nullable(positive),
  note: v.nullable(text),
  recordedAt: time,
}

const level = v.object({
  id: text,
  cycleId: text,
  side: v.picklist(['buy', 'sell']),
  trigger: v.picklist(['below', 'above']),
  price: positive,
  amount: v.nullable(positive),
  /** The amount in the quote currency, if it was planned in that. `amount` then follows the price. */
  value: v.nullable(positive),
  note: v.nullable(text),
  status: v.picklist(['pending', 'waiting', 'away', 'attention', ...OUTCOMES]),
  attentionAt: v.nullable(time),
  flaggedBy: v.nullable(mark),
  reachedAway: v.nullable(mark),
  corrections: v.array(v.object({ ...answer, correctedAt: time, takenBack: v.boolean() })),
})

const decision = v.object({ id: text, levelId: text, cycleId: text, ...answer })

export const cycle = v.pipe(
  v.object({
    id: text,
    assetId: text,
    number: count,
    state: v.picklist(['draft', 'armed', 'completed', 'replaced']),
    createdAt: time,
    armedAt: v.nullable(time),
    /** When the wait for an entry ended, by the provider's clock. */
    enteredAt: v.nullable(time),
    closedAt: v.nullable(time),
    checkedTo: v.nullable(time),
    holes: v.array(hole),
    score: v.nullable(count),
    anchorPrice: v.nullable(positive),
    armedPrice: v.nullable(positive),
    waitForEntry: v.boolean(),
    levels: v.array(level),
    decisions: v.array(decision),
  }),
  v.check(({ levels, decisions }) =>
    decisions.every(({ levelId }) => levels.some(({ id }) => id === levelId)),
  ),
)

/**
 * The part of a history's checksum that covers its counts.
 * @param {Record<'cycles' | 'completed' | 'decisions' | 'followed' | 'decided', number>} counts
 */
export const countsChecksum = ({ cycles, completed, decisions, followed, decided }) =>
  checksum([cycles, completed, decisions, followed, decided].join())

/** Each cycle passes its schema as it is packed. The checksum shows that none has changed since. */
const past = v.pipe(
  v.object({
    packed: text,
    checksum: v.number(),
    cycles: count,
    completed: count,
    decisions: count,
    followed: count,
    decided: count,
  }),
  v.check((past) => (checksum(past.packed) ^ countsChecksum(past)) === past.checksum),
)

const asset = v.object({
  id: text,
  symbol: v.pipe(text, v.nonEmpty()),
  name: text,
  coinId: text,
  quoteCurrency: currency,
  /** A running sum of trades. It can be below 0, where `heldOf` gives 0. */
  holdings: v.pipe(text, v.regex(/^-?\d+(\.\d+)?$/)),
  createdAt: time,
  sortOrder: v.pipe(v.number(), v.integer()),
})

const quote = v.object({ symbol: text, quote: currency, ...seenPrice, fetchedAt: time })

const typedField = v.object({
  text,
  value: v.nullable(text),
  error: v.optional(text),
  readings: v.optional(v.array(text)),
})
/** Release 1.3 kept typing without these, and reads past them. */
const flag = v.optional(v.boolean())
const typedFigures = { price: typedField, amount: typedField, inMoney: v.boolean() }
const typedTrade = { ...typedFigures, note: typedField }

/** The editor's fields as they were typed, for the plan that `version` names. */
const unsavedPlan = v.object({
  version: text,
  waitForEntry: v.boolean(),
  levels: v.array(
    v.object({
      kind: v.picklist(['buy', 'sell', 'stop', 'breakout']),
      by: v.picklist(['price', 'distance']),
      distance: typedField,
      isAmountRepeated: flag,
      ...typedTrade,
    }),
  ),
})

/** The fields of a decision's sheet as they were typed. */
const unsavedDecision = v.object({
  outcome: v.picklist(['', ...OUTCOMES]),
  reason: v.picklist(['', ...REASONS]),
  ...typedTrade,
  updateHoldings: flag,
  /** As planned has asked for the amount. */
  asksAmount: flag,
  /** A figure is the user's own, so no change of outcome takes it away. */
  hasOwnFigure: flag,
  /** The plan's figures, while the outcome is not Followed. */
  setAside: v.nullish(v.object(typedFigures)),
})

export const assetRecord = v.pipe(
  v.object({
    ...versioned,
    changedAt: time,
    /** The first change that no backup holds. */
    notBackedUpSince: v.nullable(time),
    asset,
    cycle,
    past,
    quote: v.nullable(quote),
    /** By level id. */
    closest: v.record(text, mark),
    chartFailedAt: v.nullable(time),
    unsavedPlan: v.fallback(v.nullable(unsavedPlan), null),
    /** By level id. */
    unsavedDecisions: v.fallback(v.record(text, unsavedDecision), {}),
  }),
  v.check(({ asset, quote }) => !quote || quote.quote === asset.quoteCurrency),
)

export const settings = v.object({
  ...versioned,
  introSeen: v.boolean(),
  defaultQuote: currency,
  staleAfterSec: v.pipe(v.number(), v.gtValue(0)),
  source: v.picklist(['coinGecko', 'alphaVantage']),
  keys: v.object({ coinGecko: text, alphaVantage: text }),
  lastBackupAt: v.nullable(time),
  reminderDismissedAt: v.nullable(time),
  safariNoticeSeen: v.boolean(),
})

/**
 * @typedef {v.InferOutput<typeof assetRecord>} AssetRecord
 * @typedef {v.InferOutput<typeof settings>} Settings
 * @typedef {v.InferOutput<typeof asset>} Asset
 * @typedef {v.InferOutput<typeof cycle>} Cycle
 * @typedef {v.InferOutput<typeof level>} Level
 * @typedef {v.InferOutput<typeof decision>} Decision
 * @typedef {v.InferOutput<typeof past>} Past
 * @typedef {v.InferOutput<typeof mark>} Mark
 * @typedef {v.InferOutput<typeof hole>} Hole
 * @typedef {v.InferOutput<typeof unsavedPlan>} UnsavedPlan
 * @typedef {v.InferOutput<typeof unsavedDecision>} UnsavedDecision
 * @typedef {v.InferOutput<typeof quote>} PriceQuote
 */
