import { coinsFor, Decimal } from '../../values/decimal.js'
import { noteField, numberField } from '../../values/field.js'
import { heldOf, holdsNothing, withTrade } from '../holdings.js'
import { isEntry } from '../level.js'
import { coinsOf, plannedAmount } from './typedAmount.js'

// A decision as it stands in its sheet, and what each control does to it.

/** @import { Choice } from '../decisions.js' */
/** @import { Asset, Decision, Level, UnsavedDecision } from '../schema.js' */
/** @import { TypedAmount } from './typedAmount.js' */

/** @typedef {Required<UnsavedDecision>} TypedDecision */

/**
 * The sheet as it opens, empty or on a saved decision. Saved coins show as the level's money where
 * that gives them exactly, so that they follow a corrected price.
 * @type {(level: Level, saved?: Decision) => TypedDecision}
 */
export function typedDecision(level, saved) {
  const { amount = null, executedPrice = null } = saved ?? {}
  const money = level.value
  const inMoney =
    money !== null && (!amount || amount === coinsFor(money, executedPrice ?? level.price))
  return {
    outcome: saved?.outcome ?? '',
    reason: saved?.reason ?? '',
    price: numberField(executedPrice),
    amount: numberField(amount && inMoney ? money : amount),
    inMoney,
    note: noteField(saved?.note),
    updateHoldings: true,
    asksAmount: false,
    hasOwnFigure: saved?.outcome === 'missed' && Boolean(amount ?? executedPrice),
    setAside: null,
  }
}

/**
 * Money becomes coins at the executed price, or else at the level's.
 * @type {(form: TypedDecision, level: Level) => string}
 */
export const priceOf = (form, level) => form.price.value ?? level.price

/** @type {(form: TypedDecision, level: Level) => Choice} */
export const choiceOf = (form, level) =>
  /** @type {Choice} */ ({
    outcome: form.outcome,
    reason: form.reason || null,
    executedPrice: form.price.value,
    amount: coinsOf(form, priceOf(form, level)),
    note: form.note.value,
  })

/**
 * The coins that an exit can sell, its own saved trade left out. Null for an entry, or if there are none.
 * @type {(asset: Asset, level: Level, saved?: Decision) => string | null}
 */
export function coinsToSell(asset, level, saved) {
  const held = heldOf(withTrade(asset, level, { before: saved, after: null }))
  return isEntry(level) || Decimal(held).eq(0) ? null : held
}

/** @param {import('../../values/field.js').Field} field */
const isEmpty = ({ text }) => text.trim() === ''

/** @param {TypedDecision} form */
export const isAskingAmount = ({ asksAmount, outcome }) => asksAmount && outcome === 'followed'

/**
 * Whether Save waits for an answer to As planned's question.
 * @param {TypedDecision} form
 */
export const lacksAmount = (form) => isAskingAmount(form) && isEmpty(form.amount)

/** @type {(levels: Pick<Level, 'amount'>[], asset: Asset) => boolean} */
export const keepsAmounts = (levels, asset) =>
  !holdsNothing(asset) || levels.some(({ amount }) => amount)

/**
 * Fills in the level's figures. An exit's amount is asked for if it has none though the trader
 * keeps amounts, or has more than can be sold.
 * @type {(form: TypedDecision, level: Level, toSell: string | null, hasAmounts: boolean) => TypedDecision}
 */
export function asPlanned(form, level, toSell, hasAmounts) {
  const asksAmount = level.amount
    ? toSell !== null && Decimal(level.amount).gt(toSell)
    : hasAmounts && !isEntry(level)
  const planned = { ...plannedAmount(level), ...(asksAmount && { amount: numberField() }) }
  /** @type {TypedDecision} */
  const filled = {
    ...form,
    ...(level.amount && planned),
    outcome: 'followed',
    price: numberField(level.price),
  }
  const [was, is] = [form, filled].map((one) => choiceOf(one, level))
  const keepsFigure =
    was.executedPrice === is.executedPrice || (was.amount !== null && was.amount === is.amount)
  return { ...filled, asksAmount, hasOwnFigure: form.hasOwnFigure && keepsFigure }
}

/**
 * Takes an amount that was offered: all the coins, or the plan's own.
 * @type {(form: TypedDecision, amount: TypedAmount) => TypedDecision}
 */
export const withOffered = (form, amount) => ({ ...form, ...amount, asksAmount: false })

/** @type {(form: TypedDecision, figures: Partial<Pick<TypedDecision, 'price' | 'amount' | 'inMoney'>>) => TypedDecision} */
export const withTyped = (form, figures) => ({ ...form, ...figures, hasOwnFigure: true })

/**
 * Figures at the level's own price would pass for a trade that never happened, so they are set
 * aside while the outcome is not Followed.
 * @type {(form: TypedDecision, outcome: TypedDecision['outcome'], level: Level) => TypedDecision}
 */
export function withOutcome(form, outcome, level) {
  const { price, amount, inMoney, setAside } = form
  if (outcome === 'followed') {
    const back = isEmpty(price) && isEmpty(amount) && setAside
    return { ...form, ...(back && { ...back, hasOwnFigure: false }), outcome, setAside: null }
  }
  const isPlanned =
    form.outcome === 'followed' &&
    !form.hasOwnFigure &&
    (isEmpty(price) || price.value === level.price)
  if (!isPlanned) return { ...form, outcome }
  const emptied = { price: numberField(), amount: numberField() }
  return { ...form, ...emptied, outcome, setAside: { price, amount, inMoney } }
}
