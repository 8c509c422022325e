import { parsePrice } from '@driver-alert/core';
import { z } from 'zod';

/** A form field that turns a price, as it was typed, into the currency's minor unit. */
export const priceField = (currency: string, locale: string) =>
  z.string().transform((text, context) => {
    const price = parsePrice(text, currency, locale);
    if ('priceCents' in price) return price.priceCents;
    context.addIssue(price.error);
    return NaN;
  });
