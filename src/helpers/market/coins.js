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

const QUOTES = [...CURRENCIES, 'USDT', 'USDC', 'BUSD', 'FDUSD', 'BTC', 'ETH']
const PAIR = RegExp(`^(.+?)[ _:-]?(?:${QUOTES.join('|')})$`)

/** @param {string} symbol */
export const findCoin = (symbol) => COINS.find(({ coin }) => coin.symbol === symbol)?.coin

/** @param {Pick<Coin, 'symbol' | 'coinId'>} coin */
export const isBuiltIn = ({ symbol, coinId }) => findCoin(symbol)?.coinId === coinId

/**
 * The built-in coins with a name that holds the text, exact names first. A pair finds its coin.
 * @type {(text: string) => Coin[]}
 */
export function searchCoins(text) {
  const wanted = text.normalize('NFKC').trim().toUpperCase().replace(/^\$/, '').replace(/\s+/g, ' ')
  const base = wanted.includes('/') ? wanted.split('/')[0].trim() : wanted.match(PAIR)?.[1]
  const exact = COINS.filter(({ names }) => names.some((name) => name === wanted || name === base))
  const partial = COINS.filter(({ names }) => names.join(' ').includes(wanted))
  return [...new Set([...exact, ...partial])].map(({ coin }) => coin)
}
