import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  currencyDecimals,
  distanceBetweenM,
  drawPin,
  findReusablePin,
  formatPrice,
  maxPriceCents,
  movePoint,
  parsePrice,
  priceToText,
} from '../src';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'es-UY', 'en-IN', 'sv-SE', 'pt-BR'];

describe('a typed price', () => {
  test.each([
    ['25', 2500],
    ['$25', 2500],
    [' $ 25 ', 2500],
    ['25 usd', 2500],
    ['25,50', 2550],
    ['25.5', 2550],
    ['.5', 50],
    ['$.50', 50],
    ['25.', 2500],
    ['25,-', 2500],
    ['19.99', 1999],
    ['1,200.00', 120_000],
    ['1.200,00', 120_000],
    ['1 200', 120_000],
    ["1'200.50", 120_050],
    ['1,00,000', 10_000_000],
    ['1.000.000', 100_000_000],
    ['２５', 2500],
    ['0', 0],
    ['FREE', 0],
  ])('%j is %i cents in any locale', (text, priceCents) => {
    for (const locale of LOCALES) expect(parsePrice(text, 'USD', locale)).toEqual({ priceCents });
  });

  test("one mark before three digits is read by the user's locale, or called ambiguous", () => {
    expect(parsePrice('1,200', 'USD', 'en-US')).toEqual({ priceCents: 120_000 });
    expect(parsePrice('1.200', 'EUR', 'de-DE')).toEqual({ priceCents: 120_000 });
    expect(parsePrice('1.200', 'KWD', 'en-US')).toEqual({ priceCents: 1200 });
    expect(parsePrice('1.200', 'USD', 'en-US')).toEqual({
      error: '1.200 can be read in two ways. For thousands, enter 1200',
    });
  });

  test.each([
    ['', 'USD', 'Enter a price such as 25.50'],
    ['cheap', 'USD', 'Enter a price such as 25.50'],
    ['1,2,3', 'USD', 'Enter a price such as 25.50'],
    ['1.200.50', 'USD', 'Enter a price such as 25.50'],
    ['25 50', 'USD', 'Enter a price such as 25.50'],
    ['20-30', 'USD', 'Enter a price such as 25.50'],
    ['-5', 'USD', "A price can't be below 0"],
    ['25k', 'SEK', 'Enter just the amount, in SEK'],
    ['US$ 25', 'UYU', 'Enter just the amount, in UYU'],
    ['0.125', 'USD', 'A price in USD has 2 decimals'],
    ['25.50', 'JPY', 'A price in JPY has no decimals'],
    ['1000000.01', 'USD', 'A price can be at most 1,000,000'],
    ['1000001', 'JPY', 'A price can be at most 1,000,000'],
  ])('%j in %s is refused with its cause', (text, currency, error) => {
    expect(parsePrice(text, currency, 'en-US')).toEqual({ error });
  });

  const anyPrice = fc
    .constantFrom('USD', 'EUR', 'JPY', 'KWD', 'UYU', 'SEK', 'BRL', 'DKK')
    .chain((currency) => fc.tuple(fc.nat(maxPriceCents(currency)), fc.constant(currency)));

  test('reads back as it is shown, and as its field starts', () => {
    fc.assert(
      fc.property(anyPrice, fc.constantFrom(...LOCALES), ([priceCents, currency], locale) => {
        for (const show of [formatPrice, priceToText]) {
          const text = show(priceCents, currency, locale);
          expect(parsePrice(text, currency, locale), text).toEqual({ priceCents });
        }
      }),
      { numRuns: 500 },
    );
  });

  test('is a whole number of minor units within the bound, or a message', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0019.,  $-e') });
    fc.assert(
      fc.property(keys, (text) => {
        const { priceCents = 0 } = parsePrice(text, 'USD', 'en-US');
        return Number.isInteger(priceCents) && priceCents >= 0 && priceCents <= 100_000_000;
      }),
    );
  });
});

test("a price shows in the currency's own minor unit, and 0 as Free", () => {
  expect(['JPY', 'USD', 'KWD'].map(currencyDecimals)).toEqual([0, 2, 3]);
  expect(formatPrice(2500, 'USD', 'en-US')).toBe('$25');
  expect(formatPrice(120_050, 'USD', 'en-US')).toBe('$1,200.50');
  expect(formatPrice(2500, 'JPY', 'en-US')).toBe('¥2,500');
  expect(formatPrice(0, 'USD', 'en-US')).toBe('Free');
});

describe('a pin', () => {
  test('lies 40 to 100 m from the pickup point', () => {
    const within = (min, max) => fc.double({ min, max, noNaN: true, maxExcluded: true });
    const pickups = fc.record({ lat: within(-85, 85), lng: within(-180, 180) });
    fc.assert(
      fc.property(pickups, within(0, 1), within(0, 1), (pickup, ...draws) => {
        const pin = drawPin(pickup, () => draws.pop());
        expect(distanceBetweenM(pickup, pin)).toBeGreaterThanOrEqual(40);
        expect(distanceBetweenM(pickup, pin)).toBeLessThanOrEqual(100);
        expect(Math.abs(pin.lng)).toBeLessThanOrEqual(180);
      }),
    );
  });

  test('is used again within 50 m of the point that it was drawn for, the nearest first', () => {
    const home = { lat: -34.9, lng: -56.18 };
    const garage = movePoint(home, 60, 90);
    expect(findReusablePin(movePoint(home, 49, 0), [garage, home])).toBe(home);
    expect(findReusablePin(movePoint(home, 40, 90), [home, garage])).toBe(garage);
    expect(findReusablePin(movePoint(home, 51, 270), [home, garage])).toBeUndefined();
  });
});
