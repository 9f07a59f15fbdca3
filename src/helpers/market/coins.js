import { CURRENCIES } from '../values/currencies.js'

/** @typedef {{ symbol: string, name: string, coinId: string, rank?: number | null }} Coin */

/**
 * The built-in assets: symbol, name, CoinGecko's id, then any other names. A ticker that is also
 * a currency code (MNT) cannot be listed, because Alpha Vantage takes both in one field.
 */
const COINS = [
  ['BTC', 'Bitcoin', 'bitcoin', 'XBT'],
  ['ETH', 'Ethereum', 'ethereum', 'Ether'],
  ['XRP', 'XRP', 'ripple', 'Ripple'],
  ['BNB', 'BNB', 'binancecoin', 'Binance Coin'],
  ['SOL', 'Solana', 'solana'],
  ['DOGE', 'Dogecoin', 'dogecoin'],
  ['TRX', 'TRON', 'tron'],
  ['ADA', 'Cardano', 'cardano'],
  ['LINK', 'Chainlink', 'chainlink'],
  ['HYPE', 'Hyperliquid', 'hyperliquid'],
  ['SUI', 'Sui', 'sui'],
  ['XLM', 'Stellar', 'stellar'],
  ['AVAX', 'Avalanche', 'avalanche-2'],
  ['BCH', 'Bitcoin Cash', 'bitcoin-cash'],
  ['HBAR', 'Hedera', 'hedera-hashgraph'],
  ['LTC', 'Litecoin', 'litecoin'],
  ['SHIB', 'Shiba Inu', 'shiba-inu'],
  ['CRO', 'Cronos', 'crypto-com-chain'],
  ['TON', 'Toncoin', 'the-open-network', 'GRAM'],
  ['DOT', 'Polkadot', 'polkadot'],
  ['XMR', 'Monero', 'monero'],
  ['UNI', 'Uniswap', 'uniswap'],
  ['AAVE', 'Aave', 'aave'],
  ['PEPE', 'Pepe', 'pepe'],
  ['ENA', 'Ethena', 'ethena'],
  ['NEAR', 'NEAR Protocol', 'near'],
  ['APT', 'Aptos', 'aptos'],
  ['TAO', 'Bittensor', 'bittensor'],
  ['ETC', 'Ethereum Classic', 'ethereum-classic'],
  ['ONDO', 'Ondo', 'ondo-finance'],
  ['ZEC', 'Zcash', 'zcash'],
  ['WLD', 'Worldcoin', 'worldcoin-wld'],
  ['POL', 'Polygon', 'polygon-ecosystem-token', 'MATIC'],
  ['ICP', 'Internet Computer', 'internet-computer'],
  ['ARB', 'Arbitrum', 'arbitrum'],
  ['KAS', 'Kaspa', 'kaspa'],
  ['VET', 'VeChain', 'vechain'],
  ['PENGU', 'Pudgy Penguins', 'pudgy-penguins'],
  ['ALGO', 'Algorand', 'algorand'],
  ['ATOM', 'Cosmos Hub', 'cosmos'],
  ['RENDER', 'Render', 'render-token', 'RNDR'],
  ['FLR', 'Flare', 'flare-networks'],
  ['SEI', 'Sei', 'sei-network'],
  ['FIL', 'Filecoin', 'filecoin'],
  ['BONK', 'Bonk', 'bonk'],
  ['FET', 'Artificial Superintelligence Alliance', 'fetch-ai', 'Fetch.ai', 'ASI'],
  ['USDT', 'Tether', 'tether'],
  ['USDC', 'USDC', 'usd-coin'],
].map(([symbol, name, coinId, ...others]) => ({
  coin: { symbol, name, coinId },
  names: [symbol, name, ...others].map((known) => known.toUpperCase()),
}))

const STABLECOINS = 'USDT|USDC|FDUSD'
const MONEY = `${CURRENCIES.join('|')}|${STABLECOINS}|BUSD`
const QUOTES = `${MONEY}|BTC|ETH`
/** As in BINANCE:BTCUSDT. In BTC:USDT the first word is the coin. */
const EXCHANGE = RegExp(`^\\w+: ?(?!(?:${MONEY})$)(?=.)`)
const PERPETUAL = /(\.P|[ _-]?PERP|[_-]SWAP)$/
/** The end of SOLETH. STETH is a coin, so this is tried after built-in names alone. */
const POSSIBLE_QUOTE = RegExp(`^ ?(?:${QUOTES})$`)
const CLEAR_PAIR = RegExp(`^(?:(.+?)\\s*/.*|(.+?)[_:-](?:${QUOTES})|(\\S{2,}?)(?:${STABLECOINS}))$`)

/** @param {string} symbol */
export const findCoin = (symbol) => COINS.find(({ coin }) => coin.symbol === symbol)?.coin

/** @param {Pick<Coin, 'symbol' | 'coinId'>} coin */
export const isBuiltIn = ({ symbol, coinId }) => findCoin(symbol)?.coinId === coinId

/** @param {string} text */
const tidy = (text) =>
  text.normalize('NFKC').trim().toUpperCase().replace(/^\$/, '').replace(/\s+/g, ' ')

/**
 * A trading symbol without its exchange or its kind of contract.
 * @param {string} text
 */
const spotOf = (text) => tidy(text).replace(EXCHANGE, '').replace(PERPETUAL, '') || tidy(text)

/**
 * The currency of a pair such as BTC/EUR, which names this coin. A dollar coin stands for USD.
 * @type {(text: string, coin: Coin) => string | undefined}
 */
export function pairCurrency(text, { symbol }) {
  const [, base, quote] = spotOf(text).match(RegExp(`^(.+?)[ /_:-]*(${MONEY})(:\\w+)?$`)) ?? []
  const names = COINS.find(({ coin }) => coin.symbol === symbol)?.names ?? [symbol]
  if (names.includes(base)) return CURRENCIES.includes(quote) ? quote : 'USD'
}

/**
 * What to search for: the coin of a pair such as MOON/USDT or SOL-PERP, or else the text.
 * @param {string} text
 */
export function searchTerm(text) {
  const spot = spotOf(text)
  const base = spot.match(CLEAR_PAIR)?.slice(1).find(Boolean) ?? spot
  return base === tidy(text) ? text.trim() : base
}

/**
 * The built-in coins that the text names in full, alone or in a pair.
 * @type {(text: string) => Coin[]}
 */
export function exactCoins(text) {
  const term = tidy(searchTerm(text))
  /** @param {string} name */
  const isNamed = (name) =>
    name === term || (term.startsWith(name) && POSSIBLE_QUOTE.test(term.slice(name.length)))
  return COINS.filter(({ names }) => names.some(isNamed)).map(({ coin }) => coin)
}

/**
 * The built-in coins with a name that holds the text, exact ones first.
 * @type {(text: string) => Coin[]}
 */
export function searchCoins(text) {
  const partial = COINS.filter(({ names }) => names.join(' ').includes(tidy(text)))
  return [...new Set([...exactCoins(text), ...partial.map(({ coin }) => coin)])]
}
