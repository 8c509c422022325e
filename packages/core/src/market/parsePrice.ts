import { numberFormat } from '../units/formats';
import {
  currencyDecimals,
  decimalMarkOf,
  maxPriceCents,
  PRICE_TOO_HIGH,
  priceToText,
} from './price';

const MAX_TYPED_LENGTH = 40;
/** What stands before the number, the number, and what stands after. "25,-" is a whole amount. */
const TYPED_PRICE = /^(\D*?[a-z]\.|\D*?)\s*([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–]?)?(\D*)$/i;
/** Thousands, or India's lakhs, set apart by one and the same mark. */
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/;

const bareSign = (text: string) => text.replace(/[\d\s.,]/g, '').toUpperCase();

/** Whether it stands for this currency. "US$" where prices are in pesos does not, nor does "k". */
function isSignOf(currency: string, text: string, locale: string): boolean {
  const sign = bareSign(text);
  if (sign === '' || sign === currency) return true;
  return [locale, 'en'].some((tongue) =>
    (['symbol', 'narrowSymbol'] as const).some((currencyDisplay) => {
      const shown = numberFormat(tongue, { style: 'currency', currency, currencyDisplay }).format(
        1,
      );
      return bareSign(shown.normalize('NFKC')) === sign;
    }),
  );
}

/** Splits at the decimal mark. In "1,200" and "1.200" only the user's locale can tell. */
function splitNumber(number: string, locale: string): [whole: string, fraction: string] {
  const [, whole = number, mark, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(number) ?? [];
  const mayBeDecimal = /^\d+$/.test(whole) && mark === decimalMarkOf(locale);
  if (GROUPED.test(number) && !mayBeDecimal) return [number, ''];
  return mark !== undefined && whole.includes(mark) ? [number, ''] : [whole, fraction];
}

/** Reads `25`, `$25`, `25,50`, `1,200.00`, `1.200,00`, `1 200` or `free`. */
export function parsePrice(
  text: string,
  currency: string,
  locale: string,
): { priceCents: number } | { error: string } {
  const typed = text.normalize('NFKC').trim();
  if (typed.toLowerCase() === 'free') return { priceCents: 0 };

  const unreadable = { error: `Enter a price such as ${priceToText(2550, currency, locale)}` };
  const match = typed.length <= MAX_TYPED_LENGTH && TYPED_PRICE.exec(typed);
  if (!match) return unreadable;
  const [, before = '', number = '', after = ''] = match;
  if (/[-−–]/.test(before)) return { error: "A price can't be below 0" };
  if (![before, after].every((sign) => isSignOf(currency, sign, locale))) {
    return { error: `Enter just the amount, in ${currency}` };
  }

  const [whole, fraction] = splitNumber(number, locale);
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return unreadable;
  const decimals = currencyDecimals(currency);
  if (fraction.length > decimals && GROUPED.test(number)) {
    return { error: `${number} can be read in two ways. For thousands, enter ${whole}${fraction}` };
  }
  if (/[^0]/.test(fraction.slice(decimals))) {
    return { error: `A price in ${currency} has ${decimals || 'no'} decimals` };
  }

  const cents = fraction.padEnd(decimals, '0').slice(0, decimals);
  const priceCents = Number(whole.replace(/\D/g, '') + cents);
  return priceCents > maxPriceCents(currency) ? { error: PRICE_TOO_HIGH } : { priceCents };
}
