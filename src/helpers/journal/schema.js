import * as v from 'valibot'
import { checksum } from '../values/checksum.js'
import { CURRENCIES } from '../values/currencies.js'

/** Raise this, and add a migration, whenever a stored shape changes. See docs/stored-data.md. */
export const FORMAT = 2
export const MAX_LEVELS = 20

const OUTCOMES = /** @type {const} */ (['followed', 'missed', 'did_not_apply'])
const TIME = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/

const text = v.string()
const count = v.pipe(v.number(), v.integer(), v.minValue(0))
const decimal = v.pipe(text, v.regex(/^\d+(\.\d+)?$/))
const positive = v.pipe(text, v.regex(/^([1-9]\d*(\.\d+)?|0\.0*[1-9]\d*)$/))
export const time = v.pipe(text, v.regex(TIME))
const currency = v.picklist(CURRENCIES)
const versioned = { format: v.literal(FORMAT), revision: count }

const flag = v.object({ price: positive, source: text, providerTime: time })

const answer = {
  outcome: v.picklist(OUTCOMES),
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
  note: v.nullable(text),
  status: v.picklist(['pending', 'away', 'attention', ...OUTCOMES]),
  attentionAt: v.nullable(time),
  flaggedBy: v.nullable(flag),
  reachedAway: v.nullable(flag),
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
    closedAt: v.nullable(time),
    checkedTo: v.nullable(time),
    score: v.nullable(count),
    anchorPrice: v.nullable(positive),
    levels: v.array(level),
    decisions: v.array(decision),
  }),
  v.check(({ levels, decisions }) =>
    decisions.every(({ levelId }) => levels.some(({ id }) => id === levelId)),
  ),
)

/** Each cycle passes its schema as it is packed. The checksum shows that none has changed since. */
const past = v.pipe(
  v.object({
    packed: text,
    checksum: v.number(),
    cycles: count,
    decisions: count,
    followed: count,
    decided: count,
  }),
  v.check((past) => checksum(past.packed) === past.checksum),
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

const quote = v.object({ symbol: text, quote: currency, ...flag.entries, fetchedAt: time })

export const assetRecord = v.pipe(
  v.object({ ...versioned, changedAt: time, asset, cycle, past, quote: v.nullable(quote) }),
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
})

/**
 * @typedef {v.InferOutput<typeof assetRecord>} AssetRecord
 * @typedef {v.InferOutput<typeof settings>} Settings
 * @typedef {v.InferOutput<typeof asset>} Asset
 * @typedef {v.InferOutput<typeof cycle>} Cycle
 * @typedef {v.InferOutput<typeof level>} Level
 * @typedef {v.InferOutput<typeof decision>} Decision
 * @typedef {v.InferOutput<typeof past>} Past
 * @typedef {v.InferOutput<typeof flag>} Flag
 * @typedef {v.InferOutput<typeof quote>} PriceQuote
 */
