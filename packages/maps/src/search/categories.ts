/** A place's category is the value of its main tag: `fuel`, `bakery`, `hospital`. */
import { wordsOf, type NearbyCategory } from '@driver-alert/core';
import type { Tags } from '../osm/elements';

/** In order of precedence. Where values are listed, no other value makes a destination. */
const MAIN_TAGS: [key: string, values?: string[]][] = [
  ['amenity'],
  ['shop'],
  ['tourism'],
  ['leisure'],
  ['healthcare'],
  ['office'],
  ['craft'],
  ['historic'],
  ['aeroway', ['aerodrome', 'terminal']],
  ['railway', ['station', 'halt']],
  ['highway', ['services', 'rest_area']],
  ['natural', ['beach', 'peak', 'saddle', 'water']],
  ['place', ['square', 'island', 'locality', 'farm', 'isolated_dwelling']],
  ['landuse', ['retail', 'commercial', 'industrial', 'cemetery', 'winter_sports']],
];

export function categoryOf(tags: Tags): string | undefined {
  for (const [key, values] of MAIN_TAGS) {
    const value = tags[key]?.split(';')[0];
    if (!value || value === 'no' || value === 'vacant') continue;
    if (!values || values.includes(value)) return value === 'yes' ? key : value;
  }
  return tags.building === undefined ? undefined : 'building';
}

/** What a driver looks for by kind, and is therefore kept even with no name. */
export const UNNAMED_LABELS = new Map([
  ['fuel', 'Gas station'],
  ['charging_station', 'Charging station'],
  ['parking', 'Parking'],
  ['pharmacy', 'Pharmacy'],
  ['hospital', 'Hospital'],
  ['car_wash', 'Car wash'],
  ['car_repair', 'Car repair'],
  ['rest_area', 'Rest area'],
  ['toilets', 'Toilets'],
  ['atm', 'ATM'],
]);

/** Places that people travel far to come before nearer namesakes; mere objects come after. */
export const CATEGORY_PROMINENCE = new Map([
  ['aerodrome', 0.8],
  ['hospital', 0.3],
  ['mall', 0.3],
  ['stadium', 0.3],
  ['university', 0.2],
  ['station', 0.2],
  ['attraction', 0.2],
  ['building', -0.1],
  ['parking', -0.4],
  ['artwork', -0.4],
  ['bicycle_rental', -0.5],
  ['bicycle_parking', -0.5],
  ['information', -0.5],
]);

export const NEARBY_MAP_CATEGORIES: Record<NearbyCategory, string[]> = {
  fuel: ['fuel'],
  food: ['restaurant', 'fast_food', 'cafe', 'food_court', 'food_truck'],
  food_truck: ['food_truck'],
  parking: ['parking'],
  charger: ['charging_station'],
  pharmacy: ['pharmacy'],
};

export const isOfKind = (category: string, kind: NearbyCategory): boolean =>
  NEARBY_MAP_CATEGORIES[kind].includes(category);

/** What people type for a category, besides its own name. */
const SYNONYMS: [categories: string[], phrases: string][] = [
  [
    NEARBY_MAP_CATEGORIES.fuel,
    'gas, gas station, gasoline, petrol, petrol station, diesel, fuel station, filling station, ' +
      'service station, gasolinera, estación de servicio, nafta, gasolina, tankstelle, essence',
  ],
  [NEARBY_MAP_CATEGORIES.food, 'food, eat, breakfast, lunch, dinner, comida'],
  [NEARBY_MAP_CATEGORIES.food_truck, 'food truck, street food'],
  [
    NEARBY_MAP_CATEGORIES.parking,
    'car park, parking lot, parking garage, estacionamiento, parkplatz',
  ],
  [NEARBY_MAP_CATEGORIES.charger, 'charger, charging, ev charger, ev charging, charge point'],
  [NEARBY_MAP_CATEGORIES.pharmacy, 'chemist, drugstore, drug store, farmacia, pharmacie, apotheke'],
  [['restaurant', 'fast_food'], 'restaurant, restaurante'],
  [['fast_food'], 'takeaway, takeout'],
  [['cafe'], 'coffee, coffee shop'],
  [['bar', 'pub'], 'bar, pub'],
  [['supermarket', 'convenience'], 'grocery, grocery store, supermercado, supermarkt'],
  [['hotel', 'motel', 'guest_house', 'hostel'], 'hotel, lodging'],
  [['atm', 'bank'], 'atm, cash, cash machine, cashpoint'],
  [['hospital'], 'emergency room'],
  [['toilets'], 'toilet, restroom, bathroom, wc'],
  [['car_repair', 'tyres'], 'mechanic, auto repair, tire'],
  [['rest_area', 'services'], 'rest area, rest stop'],
  [['aerodrome'], 'airport'],
  [['station', 'halt'], 'train station, railway station'],
  [['police'], 'police station'],
  [['mall'], 'shopping center, shopping centre'],
];

const pluralOf = (phrase: string) => `${phrase.replace(/(?<=[^aeo])y$/, 'ie')}s`;

/** Each phrase that names categories, in the singular and the plural, as compared words. */
export function categoryPhrases(categoriesInUse: readonly string[]): Map<string, string[]> {
  const phrases = new Map<string, string[]>();
  const ownNames = categoriesInUse.map((category) => [[category], category] as const);
  for (const [categories, list] of [...ownNames, ...SYNONYMS]) {
    for (const phrase of list.split(',').map((text) => wordsOf(text).join(' '))) {
      const all = [...new Set([...(phrases.get(phrase) ?? []), ...categories])];
      phrases.set(phrase, all).set(pluralOf(phrase), all);
    }
  }
  return phrases;
}
