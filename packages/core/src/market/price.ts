import { numberFormat } from '../units/formats';

/** In the currency's major unit. */
const MAX_PRICE = 1_000_000;
export const PRICE_TOO_HIGH = 'A price can be at most 1,000,000';

/**
 * ISO 4217's currencies that have other than two decimals. `Intl` is not asked: its answer differs
 * from phone to phone, and a stored price must mean the same on all of them.
 */
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function currencyDecimals(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export const maxPriceCents = (currency: string): number =>
  MAX_PRICE * 10 ** currencyDecimals(currency);

/** A whole amount has no decimals: "25", but "25.50". */
function inMajorUnits(priceCents: number, currency: string) {
  const amount = priceCents / 10 ** currencyDecimals(currency);
  return { amount, decimals: Number.isInteger(amount) ? 0 : currencyDecimals(currency) };
}

function writePrice(
  priceCents: number,
  currency: string,
  locale: string,
  currencyDisplay: 'narrowSymbol' | 'name',
): string {
  if (priceCents === 0) return 'Free';
  const { amount, decimals } = inMajorUnits(priceCents, currency);
  return numberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(amount);
}

export const formatPrice = (priceCents: number, currency: string, locale: string): string =>
  writePrice(priceCents, currency, locale, 'narrowSymbol');

/** A voice would read the sign of any peso as dollars. */
export const speakPrice = (priceCents: number, currency: string): string =>
  writePrice(priceCents, currency, 'en', 'name');

export const decimalMarkOf = (locale: string): string =>
  numberFormat(locale).format(1.5).includes(',') ? ',' : '.';

/** The text that a price field starts with. */
export function priceToText(priceCents: number, currency: string, locale: string): string {
  const { amount, decimals } = inMajorUnits(priceCents, currency);
  return amount.toFixed(decimals).replace('.', decimalMarkOf(locale));
}
