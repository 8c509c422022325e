import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  businessStatus,
  clockToText,
  describeNextChange,
  isOpenAt,
  isPositionDue,
  joinAtMidnight,
  MINUTE_MS,
  movePoint,
  nextOpenChangeMs,
  parseClock,
  parseOpening,
  splitAtMidnight,
  trackingEndsAtMs,
} from '../src';

const at = Date.parse;
const daily = (open, close) =>
  splitAtMidnight([0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close })));
const inNewYork = (hours) => ({ hours, timeZone: 'America/New_York' });
const plain = (text) => text.replace(/\s/g, ' ');

const toClock = (minutes) => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
const halfHour = fc.integer({ min: 0, max: 47 }).map((half) => toClock(half * 30));
const anyHours = fc
  .array(fc.record({ day: fc.integer({ min: 0, max: 6 }), open: halfHour, close: halfHour }))
  .map(splitAtMidnight);

describe('open state', () => {
  test("follows the business's own clock, from the opening minute until the closing one", () => {
    const tokyo = { hours: [{ day: 1, open: '08:00', close: '17:00' }], timeZone: 'Asia/Tokyo' };
    expect(isOpenAt(tokyo, at('2026-06-07T22:59:59Z'))).toBe(false);
    expect(isOpenAt(tokyo, at('2026-06-07T23:00:00Z'))).toBe(true);
    expect(isOpenAt(tokyo, at('2026-06-08T07:59:59Z'))).toBe(true);
    expect(isOpenAt(tokyo, at('2026-06-08T08:00:00Z'))).toBe(false);
  });

  test.each([
    ['an hour sooner when the clocks go forward', '04:00', '03-07T23:00-05', '03-08T04:00-04'],
    ['an hour later when the clocks go back', '04:00', '10-31T23:00-04', '11-01T04:00-05'],
    ['at the jump when its time is skipped', '02:30', '03-07T23:00-05', '03-08T03:00-04'],
    ['the first time round when it comes twice', '01:30', '10-31T23:00-04', '11-01T01:30-04'],
  ])('closing comes %s', (_, close, now, closing) => {
    const bar = inNewYork(daily('20:00', close));
    expect(nextOpenChangeMs(bar, at(`2026-${now}:00`))).toBe(at(`2026-${closing}:00`));
  });

  test('the next change is the first moment at which the state differs, across clock changes', () => {
    const nights = fc.constantFrom(
      ['America/New_York', '2026-03-07T12:00Z'],
      ['Europe/Berlin', '2026-10-24T12:00Z'],
      ['America/Santiago', '2026-04-04T12:00Z'],
      ['Australia/Lord_Howe', '2026-10-03T00:00Z'],
    );
    fc.assert(
      fc.property(anyHours, nights, fc.nat(48), (hours, [timeZone, eve], halves) => {
        const schedule = { hours, timeZone };
        const nowMs = at(eve) + halves * 30 * MINUTE_MS;
        const wasOpen = isOpenAt(schedule, nowMs);
        const steps = Array.from({ length: 15 * 48 }, (_, step) => nowMs + step * 30 * MINUTE_MS);
        const found = steps.find((atMs) => isOpenAt(schedule, atMs) !== wasOpen);
        expect(nextOpenChangeMs(schedule, nowMs)).toBe(found ?? null);
      }),
    );
  });

  test.each([
    [daily('09:00', '17:00'), '12:00', 'Closes 5:00 PM'],
    [daily('09:00', '17:00'), '18:00', 'Opens 9:00 AM tomorrow'],
    [daily('18:00', '02:00'), '19:00', 'Closes 2:00 AM tomorrow'],
    [[{ day: 1, open: '09:00', close: '10:00' }], '12:00', 'Opens 9:00 AM Monday'],
    [daily('00:00', '24:00'), '12:00', 'Open 24 hours'],
    [[], '12:00', 'No opening hours'],
  ])('the next change is put in words (%#)', (hours, time, words) => {
    const nowMs = at(`2026-06-08T${time}-04:00`);
    expect(plain(describeNextChange(inNewYork(hours), nowMs, 'en-US'))).toBe(words);
  });
});

describe('hours past midnight', () => {
  test('are stored as two entries and shown as one, also at the end of the week', () => {
    const opening = [{ day: 6, open: '18:00', close: '02:00' }];
    expect(splitAtMidnight(opening)).toEqual([
      { day: 0, open: '00:00', close: '02:00' },
      { day: 6, open: '18:00', close: '24:00' },
    ]);
    expect(joinAtMidnight(splitAtMidnight(opening))).toEqual(opening);
  });

  test('come back from the editor as they went in, each closing later than it opens', () => {
    fc.assert(
      fc.property(anyHours, (hours) => {
        expect(splitAtMidnight(joinAtMidnight(hours))).toEqual(hours);
        expect(hours.filter(({ open, close }) => close <= open)).toEqual([]);
      }),
    );
  });
});

describe('a typed time', () => {
  test.each([
    ['9', '09:00'],
    ['930', '09:30'],
    ['130', '01:30'],
    ['2130', '21:30'],
    [' 9.30 ', '09:30'],
    ['9,30', '09:30'],
    ['21h', '21:00'],
    ['21h30', '21:30'],
    ['9:30 P.M.', '21:30'],
    ['12am', '00:00'],
    ['12 pm', '12:00'],
    ['Noon', '12:00'],
    ['24:00', '24:00'],
  ])('%j is %s', (text, clock) => expect(parseClock(text, 'de-DE')).toEqual({ clock }));

  test.each(['', 'soon', '25', '24:30', '9:75', '9:5', '13pm', '0am', '-3'])(
    '%j is refused',
    (text) => expect(parseClock(text, 'de-DE')).toEqual({ error: 'Enter a time such as 17:30' }),
  );

  test('needs AM or PM where clocks have twelve hours, unless it can only mean one time', () => {
    expect(parseClock('5', 'en-US')).toEqual({ error: 'Add AM or PM' });
    expect(parseClock('05:00', 'en-US')).toEqual({ clock: '05:00' });
    expect(parseClock('17', 'en-US')).toEqual({ clock: '17:00' });
  });

  test('of midnight starts the day as an opening time and ends it as a closing time', () => {
    const read = (open, close) => parseOpening({ open, close }, 'en-US');
    expect(read('24:00', '12 am').opening).toEqual({ open: '00:00', close: '24:00' });
    expect(read('9am', '9am').errors).toEqual({ close: 'Closing must be later than opening' });
    expect(read('9am', '5').errors).toEqual({ close: 'Add AM or PM' });
  });

  test('reads back as the time that its field started with, in any locale', () => {
    const locales = fc.constantFrom('en-US', 'en-GB', 'es-UY', 'fi-FI', 'ko-KR', 'ar-EG');
    fc.assert(
      fc.property(fc.nat(1439).map(toClock), locales, (clock, locale) => {
        expect(parseClock(clockToText(clock, locale), locale)).toEqual({ clock });
      }),
    );
  });
});

describe('a marker', () => {
  const shop = {
    ...inNewYork(daily('09:00', '17:00')),
    servingNow: false,
    trackingOn: false,
    lastPositionAt: null,
  };
  const seen = { servingNow: true, trackingOn: true, lastPositionAt: '2026-06-08T12:00:00-04:00' };

  test.each([
    ['open', '12:00', {}],
    ['serving', '12:00', { servingNow: true }],
    ['closed', '20:00', { servingNow: true }],
    ['serving', '20:00', { servingNow: true, trackingOn: true }],
    ['serving', '12:09', seen],
    ['stale', '12:10', seen],
  ])('shows %s at %s with %j', (status, time, fields) => {
    expect(businessStatus({ ...shop, ...fields }, at(`2026-06-08T${time}-04:00`))).toBe(status);
  });
});

describe('tracking', () => {
  test.each([
    ['at closing time', daily('09:00', '17:00'), '08T12:00', '08T17:00'],
    ['at closing time past midnight', daily('18:00', '02:00'), '08T20:00', '09T02:00'],
    ['after an hour outside the hours', daily('09:00', '17:00'), '08T17:00', '08T18:00'],
    ['at closing time if it opens in that hour', daily('09:00', '17:00'), '08T08:15', '08T17:00'],
    ['after an hour with no hours at all', [], '08T12:00', '08T13:00'],
    ['after a day if it never closes', daily('00:00', '24:00'), '08T12:00', '09T12:00'],
  ])('ends %s', (_, hours, start, end) => {
    const [startMs, endMs] = [start, end].map((time) => at(`2026-06-${time}-04:00`));
    expect(trackingEndsAtMs(inNewYork(hours), startMs)).toBe(endMs);
  });

  test('sends a position every 30 s or 100 m, whichever comes first', () => {
    const sent = { lat: 40, lng: -74, timeMs: 0 };
    const later = (timeMs, distanceM) => ({ ...movePoint(sent, distanceM, 90), timeMs });
    expect(isPositionDue(null, sent)).toBe(true);
    expect(isPositionDue(sent, later(29_000, 99))).toBe(false);
    expect(isPositionDue(sent, later(30_000, 0))).toBe(true);
    expect(isPositionDue(sent, later(4000, 101))).toBe(true);
  });
});
