import * as v from 'valibot'
import { CURRENCIES } from './currencies.js'

/** Raise this, and migrate, whenever a stored shape changes. See docs/stored-data.md. */
export const FORMAT = 1
export const MAX_LEVELS = 20

const decimal = v.pipe(v.string(), v.regex(/^\d+(\.\d+)?$/))
const positive = v.pipe(v.string(), v.regex(/^(?=.*[1-9])\d+(\.\d+)?$/))
const time = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
)
const currency = v.picklist(CURRENCIES)
const envelope = { format: v.literal(FORMAT), revision: v.number() }

const asset = v.object({
  id: v.string(),
  symbol: v.string(),
  quoteCurrency: currency,
  holdings: decimal,
  createdAt: time,
  sortOrder: v.number(),
})

const level = v.object({
  id: v.string(),
  cycleId: v.string(),
  side: v.picklist(['buy', 'sell']),
  price: positive,
  amount: v.nullable(positive),
  note: v.nullable(v.string()),
  status: v.picklist(['pending', 'attention', 'followed', 'missed']),
  attentionAt: v.nullable(time),
  flaggedBy: v.nullable(v.object({ price: positive, source: v.string(), providerTime: time })),
})

const decision = v.object({
  id: v.string(),
  levelId: v.string(),
  cycleId: v.string(),
  outcome: v.picklist(['followed', 'missed']),
  executedPrice: v.nullable(positive),
  amount: v.nullable(positive),
  note: v.nullable(v.string()),
  recordedAt: time,
})

const cycle = v.pipe(
  v.object({
    id: v.string(),
    assetId: v.string(),
    number: v.number(),
    state: v.picklist(['draft', 'armed', 'completed', 'replaced']),
    createdAt: time,
    armedAt: v.nullable(time),
    closedAt: v.nullable(time),
    score: v.nullable(v.number()),
    anchorPrice: v.nullable(positive),
    levels: v.array(level),
    decisions: v.array(decision),
  }),
  v.check(({ levels, decisions }) =>
    decisions.every(({ levelId }) => levels.some(({ id }) => id === levelId)),
  ),
)

const priceQuote = v.object({
  symbol: v.string(),
  quote: currency,
  price: positive,
  source: v.string(),
  providerTime: time,
  fetchedAt: time,
})

const assetRecord = v.object({
  ...envelope,
  asset,
  cycles: v.pipe(v.array(cycle), v.nonEmpty()),
  quote: v.nullable(priceQuote),
})

const settings = v.object({
  ...envelope,
  introSeen: v.boolean(),
  defaultQuote: currency,
  staleAfterSec: v.number(),
  source: v.picklist(['coinGecko', 'alphaVantage']),
  keys: v.object({ coinGecko: v.string(), alphaVantage: v.string() }),
})

/** @typedef {v.InferOutput<typeof asset>} Asset */
/** @typedef {v.InferOutput<typeof level>} Level */
/** @typedef {v.InferOutput<typeof decision>} Decision */
/** @typedef {v.InferOutput<typeof cycle>} Cycle */
/** @typedef {v.InferOutput<typeof priceQuote>} PriceQuote */
/** @typedef {v.InferOutput<typeof assetRecord>} AssetRecord */
/** @typedef {v.InferOutput<typeof settings>} Settings */

/** @type {(value: unknown) => value is AssetRecord} */
export const isAssetRecord = (value) => v.is(assetRecord, value)

/** @type {(value: unknown) => value is Settings} */
export const isSettings = (value) => v.is(settings, value)

/** @param {any} value */
export const isNewerFormat = (value) => value?.format > FORMAT
