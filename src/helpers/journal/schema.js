import * as v from 'valibot'
import { checksum } from '../values/checksum.js'
import { CURRENCIES } from '../values/currencies.js'

/** Raise this, and add a migration, whenever a stored shape changes. See docs/stored-data.md. */
export const FORMAT = 3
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
const decimal = v.pipe(text, v.regex(/^\d+(\.\d+)?$/))
const positive = v.pipe(text, v.regex(/^([1-9]\d*(\.\d+)?|0\.0*[1-9]\d*)$/))
export const time = v.pipe(text, v.regex(TIME))
const currency = v.picklist(CURRENCIES)
const versioned = { format: v.literal(FORMAT), revision: count }

const seenPrice = { price: positive, source: text, providerTime: time }
/** A price that reached a level, or came close. A day's low or high is dated at that day's end. */
const mark = v.object({ ...seenPrice, fromRange: v.optional(v.literal(true)) })

/**
 * Time before `checkedTo` that wants a chart. It is `unread`, or its reply had `noPrices`, or it is
 * `untimed`: a day's range has checked it, but cannot say when a price came.
 */
const gap = v.object({ from: time, to: time, kind: v.picklist(['unread', 'noPrices', 'untimed']) })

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
  /** What its answers have added to the holdings. Null if a trade was left out, or may have been. */
  holdingsChange: v.nullable(v.pipe(text, v.regex(/^-?\d+(\.\d+)?$/))),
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
    enteredAt: v.nullable(time),
    closedAt: v.nullable(time),
    checkedTo: v.nullable(time),
    gaps: v.array(gap),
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
  holdings: decimal,
  createdAt: time,
  sortOrder: v.pipe(v.number(), v.integer()),
})

const quote = v.object({ symbol: text, quote: currency, ...seenPrice, fetchedAt: time })

/** The editor's fields as they were typed, for the plan that `version` names. */
const unsavedPlan = v.object({
  version: text,
  waitForEntry: v.boolean(),
  levels: v.array(
    v.object({
      kind: v.picklist(['buy', 'sell', 'stop', 'breakout']),
      by: v.picklist(['price', 'distance']),
      inMoney: v.boolean(),
      ...v.entriesFromList(
        ['price', 'distance', 'amount', 'note'],
        v.object({
          text,
          value: v.nullable(text),
          error: v.optional(text),
          readings: v.optional(v.array(text)),
        }),
      ),
    }),
  ),
})

export const assetRecord = v.pipe(
  v.object({
    ...versioned,
    changedAt: time,
    asset,
    cycle,
    past,
    quote: v.nullable(quote),
    /** By level id. */
    closest: v.record(text, mark),
    unsavedPlan: v.fallback(v.nullable(unsavedPlan), null),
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
 * @typedef {v.InferOutput<typeof gap>} Gap
 * @typedef {v.InferOutput<typeof unsavedPlan>} UnsavedPlan
 * @typedef {v.InferOutput<typeof quote>} PriceQuote
 */
