/** Reads a GPX 1.0 or 1.1 drive. It uses nothing of Node, since the dev panel plays files too. */
import { distanceBetweenM, KPH_PER_MPS, SECOND_MS, type Fix } from '@driver-alert/core';
import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';
import { readTimeMs } from './time';

/** The pace given to points that carry no time, as those of a drawn track. */
const UNTIMED_SPEED_MPS = 50 / KPH_PER_MPS;
/** A consumer receiver's range error, which turns a dilution of precision into metres. */
const METRES_PER_HDOP = 5;

const findAll = (parent: Document | Element, name: string) => [
  ...parent.getElementsByTagNameNS('*', name),
];

function readPoint(point: Element, index: number) {
  // GPX 1.0 has `speed` and `course` in the point; for 1.1, each maker nests them in an extension.
  const textOf = (name: string) => findAll(point, name)[0]?.textContent?.trim();
  const refuse = (name: string, text = '') =>
    new Error(`Track point ${index} has no valid ${name}: "${text}".`);
  const readNumber = (name: string, text: string | undefined, limit: number) => {
    if (!text || !(Math.abs(Number(text)) <= limit)) throw refuse(name, text);
    return Number(text);
  };
  // Loggers write -1 for a reading that they lack.
  const readOptional = (name: string, limit = Number.MAX_VALUE) => {
    const text = textOf(name);
    const value = text ? readNumber(name, text, limit) : -1;
    return value < 0 ? null : value;
  };

  const timeText = textOf('time');
  const timeMs = timeText ? readTimeMs(timeText) : undefined;
  if (Number.isNaN(timeMs)) throw refuse('ISO 8601 time', timeText);
  const hdop = readOptional('hdop');
  return {
    lat: readNumber('lat', point.getAttribute('lat')?.trim(), 90),
    lng: readNumber('lon', point.getAttribute('lon')?.trim(), 180),
    timeMs,
    speedMps: readOptional('speed'),
    headingDeg: readOptional('course', 360) ?? readOptional('bearing', 360),
    accuracyM: readOptional('accuracy') ?? (hdop === null ? null : hdop * METRES_PER_HDOP),
  };
}

function parseXml(text: string): Document {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text.trim(), 'text/xml');
  } catch (cause) {
    throw new Error(`This is not well-formed XML: ${(cause as Error).message}`, { cause });
  }
}

/**
 * The points of all tracks in order or, in a file with no track, those of its routes. A speed or
 * course that the file lacks is null, for the drive engine to work out. It throws an `Error` that
 * names what is wrong.
 */
export function readGpx(text: string): Fix[] {
  const document = parseXml(text);
  const tracked = findAll(document, 'trkpt');
  const points = (tracked.length > 0 ? tracked : findAll(document, 'rtept')).map(readPoint);
  if (points.length === 0) throw new Error('This file holds no GPX track points.');

  const fixes: Fix[] = [];
  const startMs = points.find(({ timeMs }) => timeMs !== undefined)?.timeMs ?? 0;
  for (const point of points) {
    const last = fixes.at(-1);
    const pacedMs = last
      ? last.timeMs + Math.round((distanceBetweenM(last, point) / UNTIMED_SPEED_MPS) * SECOND_MS)
      : startMs;
    fixes.push({ ...point, timeMs: point.timeMs ?? pacedMs });
  }
  return fixes;
}
