/** What the symbol picker offers. Any other symbol can be typed. */

export const CURRENCIES = [
  'USD',
  'EUR',
  'TRY',
  'GBP',
  'CHF',
  'AED',
  'AUD',
  'AZN',
  'CAD',
  'CNY',
  'DKK',
  'JPY',
  'KWD',
  'NOK',
  'RUB',
  'SAR',
  'SEK',
] as const;

/** Those in which a cost or a fund's price can be given. */
export const COST_CURRENCIES = ['TRY', 'USD', 'EUR', 'GBP'];

export const TICKER_NAMES: Record<'stock' | 'crypto', Record<string, string>> = {
  stock: {
    AKBNK: 'Akbank',
    ARCLK: 'Arçelik',
    ASELS: 'Aselsan',
    BIMAS: 'BİM',
    EREGL: 'Ereğli Demir Çelik',
    FROTO: 'Ford Otosan',
    GARAN: 'Garanti BBVA',
    ISCTR: 'İş Bankası',
    KCHOL: 'Koç Holding',
    PGSUS: 'Pegasus',
    SAHOL: 'Sabancı Holding',
    SISE: 'Şişecam',
    TCELL: 'Turkcell',
    THYAO: 'Türk Hava Yolları',
    TUPRS: 'Tüpraş',
    YKBNK: 'Yapı Kredi',
    AAPL: 'Apple',
    AMZN: 'Amazon',
    GOOGL: 'Alphabet',
    MSFT: 'Microsoft',
    NVDA: 'Nvidia',
    TSLA: 'Tesla',
  },
  crypto: {
    BTC: 'Bitcoin',
    ETH: 'Ethereum',
    USDT: 'Tether',
    USDC: 'USD Coin',
    ADA: 'Cardano',
    AVAX: 'Avalanche',
    BNB: 'BNB',
    DOGE: 'Dogecoin',
    SOL: 'Solana',
    XRP: 'XRP',
  },
};
