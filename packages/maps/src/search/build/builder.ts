import { join } from 'node:path';
import { bboxCentre, bboxOf, encodePolyline, type LatLng } from '@driver-alert/core';
import Database from 'better-sqlite3';
import { isRoundabout } from '../../graph/tags/oneway';
import type { LocatedWay, Tags } from '../../osm/elements';
import type { PartBuilder } from '../../region/part';
import { PLACES_FILE, SCHEMA, type Entry } from '../schema';
import { openStreetLines } from '../streetLines';
import { collectExits } from './exits';
import { collectPostalCodes } from './postalCodes';
import { collectStreets } from './streets';
import { collectTowns } from './towns';
import { venueEntry, venueOf, type Venue } from './venues';
import { collectWarnings } from './warnings';

const NOT_A_STREET = /^(?:proposed|construction|platform|bus_stop|services|rest_area|\w+_link)$/;

const mayBeSought = (tags: Tags) =>
  (tags.name ??
    tags['addr:housenumber'] ??
    tags['addr:postcode'] ??
    tags.postal_code ??
    tags.ref ??
    tags.brand ??
    tags.amenity ??
    tags.shop) !== undefined || tags.highway === 'rest_area';

const pointsOf = ({ lats, lngs }: LocatedWay): LatLng[] =>
  lats.map((lat, at) => ({ lat, lng: lngs[at]! })).filter(({ lat }) => !Number.isNaN(lat));

function entryWriter(db: Database.Database) {
  const insertEntry = db.prepare(`
    INSERT INTO entries VALUES
      (NULL, :name, :detail, :category, :lat, :lng, :hours, :prominence, :spellings, :context, ?)`);
  return (entry: Entry) => {
    const shortest = Math.min(...entry.spellings.split('|').map(({ length }) => length));
    return Number(insertEntry.run(shortest, entry).lastInsertRowid);
  };
}

export function createPlaceBuilder(dir: string): PartBuilder {
  const db = new Database(join(dir, PLACES_FILE));
  // A failed import is thrown away whole, so nothing here has to survive a crash.
  db.exec(`PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF; BEGIN; ${SCHEMA}`);
  const streets = collectStreets(db);
  const towns = collectTowns();
  const postalCodes = collectPostalCodes();
  const warnings = collectWarnings();
  const exits = collectExits();
  const venues: Venue[] = [];
  const insertRoundabout = db.prepare('INSERT INTO roundabouts VALUES (?)');

  const areas: { tags: Tags; outline: LatLng[] }[] = [];
  const outlinesByWay = new Map<number, LatLng[][]>();
  /** In France a house names no street: a relation lists the houses of each. */
  const streetByMember = new Map<string, string>();
  const streetlessHouses = new Map<string, { point: LatLng; tags: Tags }>();

  function addFeature(member: string, point: LatLng, tags: Tags) {
    if (tags['addr:housenumber']) {
      const street = tags['addr:street'] ?? tags['addr:place'];
      if (street) streets.addHouse(point, street, tags);
      else streetlessHouses.set(member, { point, tags });
    }
    const postalCode = tags['addr:postcode'] ?? tags.postal_code;
    if (postalCode) postalCodes.add(point, postalCode);
    towns.add(point, tags);
    const venue = venueOf(point, tags);
    if (venue) venues.push(venue);
  }

  return {
    node(node) {
      warnings.node(node);
      exits.node(node);
      if (mayBeSought(node.tags)) addFeature(`node${node.id}`, node, node.tags);
    },

    relation({ tags, members }) {
      if (!tags.name) return;
      if (tags.type === 'associatedStreet') {
        for (const { type, id } of members) streetByMember.set(`${type}${id}`, tags.name);
      } else if (tags.type === 'multipolygon') {
        const outline: LatLng[] = [];
        areas.push({ tags, outline });
        for (const { type, id } of members) {
          if (type === 'way') outlinesByWay.set(id, [...(outlinesByWay.get(id) ?? []), outline]);
        }
      }
    },

    way(way) {
      warnings.way(way);
      exits.way(way);
      if (isRoundabout(way.tags)) insertRoundabout.run(encodePolyline(pointsOf(way)));
      const outlines = outlinesByWay.get(way.id);
      const points = outlines || mayBeSought(way.tags) ? pointsOf(way) : [];
      if (points.length === 0) return;
      const centre = bboxCentre(bboxOf(points));
      for (const outline of outlines ?? []) outline.push(centre);
      const { highway } = way.tags;
      if (highway && !NOT_A_STREET.test(highway)) streets.addRoad(points, way.tags);
      addFeature(`way${way.id}`, centre, way.tags);
    },

    finish({ countryCode }) {
      for (const { tags, outline } of areas) {
        if (outline.length > 0) addFeature('relation', bboxCentre(bboxOf(outline)), tags);
      }
      for (const [member, { point, tags }] of streetlessHouses) {
        const street = streetByMember.get(member);
        if (street) streets.addHouse(point, street, tags);
      }

      const addEntry = entryWriter(db);
      const locate = towns.finish(addEntry);
      const counts = {
        ...streets.finish(addEntry, locate),
        places: venues.length,
        'postal codes': postalCodes.finish(addEntry, locate),
      };
      const { streetAt } = openStreetLines(db);
      for (const venue of venues) {
        const street = venue.tags['addr:street'] ?? streetAt(venue)?.name;
        addEntry(venueEntry(venue, { street, ...locate(venue) }, countryCode));
      }
      for (const exit of exits.finish(locate, countryCode)) addEntry(exit);
      const insertWarning = db.prepare('INSERT INTO warnings VALUES (:lat, :lng, :id, :type)');
      const sites = warnings.finish();
      for (const site of sites) insertWarning.run(site);

      db.exec(`
        INSERT INTO entry_words (rowid, spellings, context) SELECT id, spellings, context FROM entries;
        INSERT INTO entry_words (entry_words) VALUES ('optimize');
        COMMIT`);
      db.close();
      return { ...counts, 'cameras and crossings': sites.length };
    },
  };
}
