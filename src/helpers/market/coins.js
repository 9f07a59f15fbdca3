/** @typedef {{ symbol: string, name: string, coinGeckoId: string }} Coin */

/**
 * The supported assets. A ticker that is also a currency code (MNT) cannot be listed,
 * because Alpha Vantage takes both in one field.
 * @type {Coin[]}
 */
const COINS = [
  { symbol: 'BTC', name: 'Bitcoin', coinGeckoId: 'bitcoin' },
  { symbol: 'ETH', name: 'Ethereum', coinGeckoId: 'ethereum' },
  { symbol: 'XRP', name: 'XRP', coinGeckoId: 'ripple' },
  { symbol: 'BNB', name: 'BNB', coinGeckoId: 'binancecoin' },
  { symbol: 'SOL', name: 'Solana', coinGeckoId: 'solana' },
  { symbol: 'DOGE', name: 'Dogecoin', coinGeckoId: 'dogecoin' },
  { symbol: 'TRX', name: 'TRON', coinGeckoId: 'tron' },
  { symbol: 'ADA', name: 'Cardano', coinGeckoId: 'cardano' },
  { symbol: 'LINK', name: 'Chainlink', coinGeckoId: 'chainlink' },
  { symbol: 'HYPE', name: 'Hyperliquid', coinGeckoId: 'hyperliquid' },
  { symbol: 'SUI', name: 'Sui', coinGeckoId: 'sui' },
  { symbol: 'XLM', name: 'Stellar', coinGeckoId: 'stellar' },
  { symbol: 'AVAX', name: 'Avalanche', coinGeckoId: 'avalanche-2' },
  { symbol: 'BCH', name: 'Bitcoin Cash', coinGeckoId: 'bitcoin-cash' },
  { symbol: 'HBAR', name: 'Hedera', coinGeckoId: 'hedera-hashgraph' },
  { symbol: 'LTC', name: 'Litecoin', coinGeckoId: 'litecoin' },
  { symbol: 'SHIB', name: 'Shiba Inu', coinGeckoId: 'shiba-inu' },
  { symbol: 'CRO', name: 'Cronos', coinGeckoId: 'crypto-com-chain' },
  { symbol: 'TON', name: 'Toncoin', coinGeckoId: 'the-open-network' },
  { symbol: 'DOT', name: 'Polkadot', coinGeckoId: 'polkadot' },
  { symbol: 'XMR', name: 'Monero', coinGeckoId: 'monero' },
  { symbol: 'UNI', name: 'Uniswap', coinGeckoId: 'uniswap' },
  { symbol: 'AAVE', name: 'Aave', coinGeckoId: 'aave' },
  { symbol: 'PEPE', name: 'Pepe', coinGeckoId: 'pepe' },
  { symbol: 'ENA', name: 'Ethena', coinGeckoId: 'ethena' },
  { symbol: 'NEAR', name: 'NEAR Protocol', coinGeckoId: 'near' },
  { symbol: 'APT', name: 'Aptos', coinGeckoId: 'aptos' },
  { symbol: 'TAO', name: 'Bittensor', coinGeckoId: 'bittensor' },
  { symbol: 'ETC', name: 'Ethereum Classic', coinGeckoId: 'ethereum-classic' },
  { symbol: 'ONDO', name: 'Ondo', coinGeckoId: 'ondo-finance' },
  { symbol: 'ZEC', name: 'Zcash', coinGeckoId: 'zcash' },
  { symbol: 'WLD', name: 'Worldcoin', coinGeckoId: 'worldcoin-wld' },
  { symbol: 'POL', name: 'Polygon', coinGeckoId: 'polygon-ecosystem-token' },
  { symbol: 'ICP', name: 'Internet Computer', coinGeckoId: 'internet-computer' },
  { symbol: 'ARB', name: 'Arbitrum', coinGeckoId: 'arbitrum' },
  { symbol: 'KAS', name: 'Kaspa', coinGeckoId: 'kaspa' },
  { symbol: 'VET', name: 'VeChain', coinGeckoId: 'vechain' },
  { symbol: 'PENGU', name: 'Pudgy Penguins', coinGeckoId: 'pudgy-penguins' },
  { symbol: 'ALGO', name: 'Algorand', coinGeckoId: 'algorand' },
  { symbol: 'ATOM', name: 'Cosmos Hub', coinGeckoId: 'cosmos' },
  { symbol: 'RENDER', name: 'Render', coinGeckoId: 'render-token' },
  { symbol: 'FLR', name: 'Flare', coinGeckoId: 'flare-networks' },
  { symbol: 'SEI', name: 'Sei', coinGeckoId: 'sei-network' },
  { symbol: 'FIL', name: 'Filecoin', coinGeckoId: 'filecoin' },
  { symbol: 'BONK', name: 'Bonk', coinGeckoId: 'bonk' },
  { symbol: 'FET', name: 'Artificial Superintelligence Alliance', coinGeckoId: 'fetch-ai' },
  { symbol: 'USDT', name: 'Tether', coinGeckoId: 'tether' },
  { symbol: 'USDC', name: 'USDC', coinGeckoId: 'usd-coin' },
]

/** @param {string} symbol */
export const findCoin = (symbol) => COINS.find((coin) => coin.symbol === symbol)

/**
 * The coins whose symbol or name holds the text, an exact symbol first.
 * @param {string} text
 */
export function searchCoins(text) {
  const wanted = text.trim().toUpperCase().replace(/^\$/, '').replace(/\s+/g, ' ')
  return COINS.filter((coin) => `${coin.symbol} ${coin.name.toUpperCase()}`.includes(wanted)).sort(
    (a, b) => Number(b.symbol === wanted) - Number(a.symbol === wanted),
  )
}
