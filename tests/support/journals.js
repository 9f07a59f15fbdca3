import { REASON_LABELS } from '../../src/helpers/journal/text/labels.js'
import { searchCoins } from '../../src/helpers/market/coins.js'
import { roundPrice } from '../../src/helpers/values/decimal.js'
import { DAY } from '../../src/helpers/values/time.js'
import {
  arming,
  breakout,
  buy,
  choice,
  decided,
  draft,
  priced,
  quote,
  renewed,
  sell,
  stop,
  withPlan,
} from './builders.js'

const PRICES = {
  BTC: 92013.57,
  ETH: 3412.8,
  XRP: 2.3142,
  BNB: 612.37,
  SOL: 187.254,
  DOGE: 0.0932321,
  SHIB: 0.0000089,
}
const NOTES = [null, null, 'First third only', 'Waited for the weekly close, as planned', null]

export function seeded(seed) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647
}

/** Made-up history, built by the app's own rules. Each asset ends on an armed cycle. */
export function makeJournal({
  assets,
  decisions,
  perCycle = [2, 8],
  openLevels = () => 5,
  awayMs = DAY / 3,
  notes = NOTES,
  seed = 1,
}) {
  const random = seeded(seed)
  const pick = (list) => list[Math.floor(random() * list.length)]
  const prices = {}

  const records = searchCoins('')
    .slice(0, assets)
    .map(({ symbol }, sortOrder) => {
      const price = (prices[symbol] = PRICES[symbol] ?? Number((random() * 40 + 1).toFixed(4)))
      const levels = (count) =>
        Array.from({ length: count }, (_, index) => {
          const offset = 0.02 * (index + 1) + random() * 0.01
          const more = { amount: pick(['0.25', '1', null]), note: pick(notes) }
          const [side, factor] =
            index % 2
              ? [index % 6 === 5 ? breakout : sell, 1 + offset]
              : [index % 6 === 4 ? stop : buy, 1 - offset]
          return side(roundPrice((price * factor).toPrecision(3)), more)
        })
      const quoteAt = (value, at) => quote(String(value), { symbol, at })

      let left = Math.ceil(decisions / assets)
      // A decision a day, or more often where that would take over ten years.
      const pace = Math.min(DAY, (3650 * DAY) / left)
      let at = Date.now() - awayMs - left * pace
      const id = crypto.randomUUID().slice(0, 8)
      let record = draft([], { id, symbol, sortOrder, holdings: '2.5', at })
      while (left > 0) {
        const [fewest, most] = perCycle
        const plan = levels(Math.min(left, fewest + Math.floor(random() * (most - fewest + 1))))
        record = arming(withPlan(record, plan, roundPrice(price)), at)
        record = priced(record, roundPrice(price * 0.5), at)
        const choices = plan.map(({ price: executedPrice, amount }) =>
          random() < 0.7
            ? choice('followed', { executedPrice, amount, note: pick(notes) })
            : choice('missed', {
                reason: pick([null, ...Object.keys(REASON_LABELS)]),
                note: pick(notes),
              }),
        )
        at += plan.length * pace
        record = renewed(decided(record, choices, at), null, at)
        left -= plan.length
      }
      record = arming(withPlan(record, levels(openLevels(symbol)), roundPrice(price)), at)
      return { ...record, quote: quoteAt(roundPrice(price), at) }
    })
  return { records, prices }
}
