/**
 * OpenStreetMap has no streets, only ways and houses that bear a name. They are gathered into
 * pieces, one for each name and grid square, and pieces that touch within a town are one street.
 * Houses and geometry wait in temporary tables meanwhile, so memory grows with the pieces alone.
 */
import { bboxCentre, bboxOf, encodePolyline, wordsOf } from '@driver-alert/core';
import type { BBox, LatLng } from '@driver-alert/core';
import type { Database } from 'better-sqlite3';
import type { Tags } from '../../osm/elements';
import type { Entry } from '../schema';
import {
  contextOf,
  houseKeyOf,
  joinDetail,
  otherNamesOf,
  refsOf,
  spellingsOf,
  valuesOf,
} from '../spellings';
import { between, cutBySquares, squareOf, squaresAround } from './squares';
import type { Locate } from './towns';

const MAIN_ROAD = /^(?:motorway|trunk|primary|secondary)$/;
const PATH = /^(?:footway|path|cycleway|steps|bridleway|track)$/;
const ROAD_CLASS_PROMINENCE = 0.15;

interface Piece {
  id: number;
  name: string;
  /** On the road, or else at a house. */
  point: LatLng;
  hasRoad: boolean;
  prominence: number;
  bounds: BBox;
  otherNames: string[];
  /** The town that its houses give as theirs. */
  postTown?: string;
  postalCodes: string[];
}

const cornersOf = ({ west, south, east, north }: BBox) => [
  { lat: south, lng: west },
  { lat: north, lng: east },
];

/** Takes the pieces of one name, by square, apart into streets. */
function* streetsOf(pieces: Map<number, Piece>, locate: Locate) {
  const left = new Map(
    [...pieces].map(([square, piece]) => [square, { piece, ...locate(piece.point) }]),
  );
  for (const [start, { town }] of left) {
    const street = [];
    const squares = [start];
    for (const square of squares) {
      const part = left.get(square);
      if (part?.town !== town) continue;
      left.delete(square);
      street.push(part);
      squares.push(...squaresAround(square));
    }
    yield street;
  }
}

function entryOf(street: { piece: Piece; town: string; quarter: string }[], centre: LatLng): Entry {
  const offCentre = ({ point }: Piece) =>
    Math.hypot(point.lat - centre.lat, point.lng - centre.lng);
  const {
    piece: middle,
    town,
    quarter,
  } = street.toSorted(
    ({ piece: a }, { piece: b }) =>
      Number(b.hasRoad) - Number(a.hasRoad) || offCentre(a) - offCentre(b),
  )[0]!;
  const postTown = middle.postTown ?? street.find(({ piece }) => piece.postTown)?.piece.postTown;
  const around = street.flatMap((it) => [it.quarter, it.piece.postTown, ...it.piece.postalCodes]);
  return {
    lat: middle.point.lat,
    lng: middle.point.lng,
    name: middle.name,
    detail: joinDetail(quarter, postTown ?? town),
    category: 'street',
    hours: null,
    prominence: middle.prominence,
    spellings: spellingsOf(
      new Set([middle.name, ...street.flatMap(({ piece }) => piece.otherNames)]),
    ),
    context: contextOf(new Set([town, ...around])),
  };
}

export function collectStreets(db: Database) {
  db.exec(`
    CREATE TEMP TABLE pieces (piece_id INTEGER PRIMARY KEY, street_id);
    CREATE TEMP TABLE piece_houses (piece_id, key, number, lat, lng);
    CREATE TEMP TABLE piece_lines (piece_id, polyline);
  `);
  const insertPiece = db.prepare('INSERT INTO pieces VALUES (?, ?)');
  const insertHouse = db.prepare('INSERT INTO piece_houses VALUES (?, ?, ?, ?, ?)');
  const insertLine = db.prepare('INSERT INTO piece_lines VALUES (?, ?)');
  const insertBounds = db.prepare('INSERT INTO street_bounds VALUES (?, ?, ?, ?, ?)');

  const byWords = new Map<string, Map<number, Piece>>();
  const byName = new Map<string, Map<number, Piece>>();
  let pieceCount = 0;

  function piecesNamed(name: string) {
    if (!byName.has(name)) {
      const words = wordsOf(name).join(' ');
      if (!byWords.has(words)) byWords.set(words, new Map());
      byName.set(name, byWords.get(words)!);
    }
    return byName.get(name)!;
  }

  function grow(name: string, square: number, points: LatLng[]): Piece {
    const pieces = piecesNamed(name);
    const piece = pieces.get(square) ?? {
      id: pieceCount++,
      name,
      point: points[0]!,
      hasRoad: false,
      prominence: -ROAD_CLASS_PROMINENCE,
      bounds: bboxOf(points),
      otherNames: [],
      postalCodes: [],
    };
    piece.bounds = bboxOf([...cornersOf(piece.bounds), ...points]);
    pieces.set(square, piece);
    return piece;
  }

  function addLine(names: string[], square: number, line: LatLng[], highway: string) {
    const piece = grow(names[0]!, square, line);
    const prominence =
      ROAD_CLASS_PROMINENCE * (MAIN_ROAD.test(highway) ? 1 : PATH.test(highway) ? -1 : 0);
    if (!piece.hasRoad || prominence > piece.prominence) {
      const middle = line.length >> 1;
      const point = between(line[middle - 1]!, line[middle]!, 0.5);
      Object.assign(piece, { name: names[0], point, prominence, hasRoad: true });
    }
    piece.otherNames.push(...names.slice(1).filter((name) => !piece.otherNames.includes(name)));
    insertLine.run(piece.id, encodePolyline(line));
  }

  return {
    addRoad(points: LatLng[], tags: Tags) {
      const names = [...valuesOf(tags.name), ...refsOf(tags), ...otherNamesOf(tags)];
      if (names.length === 0) return;
      for (const { square, line } of cutBySquares(points))
        addLine(names, square, line, tags.highway!);
    },

    addHouse({ lat, lng }: LatLng, street: string, tags: Tags) {
      const piece = grow(street, squareOf({ lat, lng }), [{ lat, lng }]);
      const postalCode = tags['addr:postcode'];
      piece.postTown ??= tags['addr:city'];
      if (postalCode && !piece.postalCodes.includes(postalCode)) piece.postalCodes.push(postalCode);
      for (const number of valuesOf(tags['addr:housenumber']!.replaceAll(',', ';'))) {
        insertHouse.run(piece.id, houseKeyOf(number), number, lat, lng);
      }
    },

    finish(addEntry: (entry: Entry) => number, locate: Locate) {
      let streets = 0;
      for (const pieces of byWords.values()) {
        for (const street of streetsOf(pieces, locate)) {
          const bounds = bboxOf(street.flatMap(({ piece }) => cornersOf(piece.bounds)));
          const streetId = addEntry(entryOf(street, bboxCentre(bounds)));
          insertBounds.run(streetId, bounds.west, bounds.east, bounds.south, bounds.north);
          for (const { piece } of street) insertPiece.run(piece.id, streetId);
          streets++;
        }
      }
      db.exec(`
        INSERT INTO street_lines SELECT street_id, group_concat(polyline, ' ')
        FROM piece_lines JOIN pieces USING (piece_id) GROUP BY street_id`);
      const houses = db.prepare(`
        INSERT OR IGNORE INTO houses SELECT street_id, key, number, lat, lng
        FROM piece_houses JOIN pieces USING (piece_id) ORDER BY street_id, key`);
      return { streets, addresses: houses.run().changes };
    },
  };
}
