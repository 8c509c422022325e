import { expect, test, vi } from 'vitest';
import {
  formatAge,
  formatDay,
  formatDistance,
  formatDuration,
  formatTimeOfDay,
  speakDistance,
  speakTimeOfDay,
  speedInUnits,
} from '../src';

test.each([
  [84, 'metric', '80 m', '80 meters'],
  [440, 'metric', '450 m', '450 meters'],
  [990, 'metric', '1 km', '1 kilometer'],
  [1240, 'metric', '1.2 km', '1.2 kilometers'],
  [14_300, 'metric', '14 km', '14 kilometers'],
  [150, 'imperial', '500 ft', '500 feet'],
  [800, 'imperial', '0.5 mi', '0.5 miles'],
  [1609, 'imperial', '1 mi', '1 mile'],
])('%i m in %s units shows as %s', (distanceM, units, shown, spoken) => {
  expect(formatDistance(distanceM, units, 'en-US')).toBe(shown);
  expect(speakDistance(distanceM, units)).toBe(spoken);
});

test("a distance takes the locale's decimal mark", () => {
  expect(formatDistance(1240, 'metric', 'de-DE')).toBe('1,2 km');
});

test('a limit of 55 mph shows as 55', () => {
  expect(speedInUnits(88.514, 'imperial')).toBe(55);
});

test.each([
  [5, '1 min'],
  [480, '8 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('%i s shows as %s', (durationS, shown) => expect(formatDuration(durationS)).toBe(shown));

test.each([
  [-5000, 'just now'],
  [660_000, '11 min ago'],
  [7_300_000, '2 h ago'],
  [90_000_000, '1 day ago'],
])('an age of %i ms shows as %s', (ageMs, shown) => expect(formatAge(ageMs)).toBe(shown));

test.each([
  ['en-US', '5:05 PM', '5:05 PM'],
  ['pt-PT', '17:05', '17:05'],
  ['fi-FI', '17.05', '17:05'],
  ['fa-IR', '۱۷:۰۵', '17:05'],
  ['ar-EG', '٥:٠٥ م', '5:05 PM'],
])('in %s a time of day shows as %s, and the English voice says %s', (locale, shown, spoken) => {
  const timeMs = new Date(2027, 0, 8, 17, 5).getTime();
  const texts = [formatTimeOfDay, speakTimeOfDay].map((write) => write(timeMs, locale));
  expect(texts.map((text) => text.replace(/\s/, ' '))).toEqual([shown, spoken]);
});

test('times and days follow the phone into another time zone', () => {
  const timeMs = Date.UTC(2027, 0, 8, 23, 30);
  const written = (behindUtcMin) => {
    vi.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(behindUtcMin);
    return `${formatDay(timeMs, 'en-US')}, ${formatTimeOfDay(timeMs, 'en-GB')}`;
  };
  const texts = [0, -60].map(written);
  vi.restoreAllMocks();
  expect(texts).toEqual(['Friday, Jan 8, 23:30', 'Saturday, Jan 9, 0:30']);
});
