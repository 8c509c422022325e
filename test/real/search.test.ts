import { openPlaces, readManifest } from '@driver-alert/maps';
import { beforeAll, expect, test } from 'vitest';
import { montevideoExtract } from '../../dev/demo/montevideo';
import { DEMO_REGION_DIR, prepareDemoRegion } from '../../dev/demo/region';
import { openExtract } from '../../packages/maps/src/osm/source';
import { realQueries, withoutAccents } from '../support/realQueries';
import { realExtractNames, realExtractPath, realRegion } from '../support/realRegion';

const PER_KIND = 100;
const SEED = 2027;

const outcomes = [];

const lettersOf = (text) => withoutAccents(text.toLowerCase()).replace(/[^\p{L}\d]/gu, '');

/** A namesake counts: nothing in the query tells one branch of a chain from another. */
const isTarget = ({ name, number = '' }, place) =>
  [name + number, number + name].map(lettersOf).includes(lettersOf(place.name));

async function searchIn(dir, extract) {
  const { locality } = readManifest(dir);
  const places = openPlaces(dir, locality);
  const isNumberFirst = ['US', 'GB', 'MC', 'FR'].includes(locality.countryCode);
  for (const { style, target, query, near } of await realQueries(
    extract,
    isNumberFirst,
    PER_KIND,
    SEED,
  )) {
    const firstThree = places.search(query, near, 0).slice(0, 3);
    const isFound = firstThree.some((place) => isTarget(target, place));
    outcomes.push({ style, isFound });
  }
  places.close();
}

beforeAll(async () => {
  for (const name of realExtractNames()) {
    await searchIn(await realRegion(name), await openExtract(realExtractPath(name)));
  }
  await prepareDemoRegion(DEMO_REGION_DIR);
  await searchIn(DEMO_REGION_DIR, montevideoExtract());
});

test.each([
  ['unfinished', 95],
  ['abbreviated', 95],
  ['without accents', 95],
  ['with a typo', 90],
  ['as a corner', 95],
])(
  'real names and addresses typed %s are among the first three results for %i in 100',
  (style, percent) => {
    const tried = outcomes.filter((outcome) => outcome.style === style);
    const foundPercent = (100 * tried.filter(({ isFound }) => isFound).length) / tried.length;
    console.log(`Typed ${style}: ${foundPercent.toFixed(1)}% of ${tried.length}`);
    expect(foundPercent).toBeGreaterThanOrEqual(percent);
  },
);
