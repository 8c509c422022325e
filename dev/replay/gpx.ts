/** Reads a GPX 1.0 or 1.1 drive. It uses nothing of Node, since the dev panel plays files too. */
import { distanceBetweenM, KPH_PER_MPS, SECOND_MS, type Fix } from '@driver-alert/core';
import { XMLParser } from 'fast-xml-parser';
import { DateTime } from 'luxon';

/** The pace given to points that carry no time, as those of a drawn track. */
const UNTIMED_SPEED_MPS = 50 / KPH_PER_MPS;

interface XmlElement {
  '#text'?: string;
  '@lat'?: string;
  '@lon'?: string;
  [child: string]: XmlElement[] | string | undefined;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function select(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) =>
      elements.flatMap(({ [name]: found }) => (Array.isArray(found) ? found : [])),
    [parent],
  );
}

/** GPX 1.0 has `speed` and `course` in the point; for 1.1, each maker nests them in an extension. */
function findText(element: XmlElement, name: string): string | undefined {
  return (
    select(element, name)[0]?.['#text'] ??
    Object.keys(element)
      .flatMap((child) => select(element, child))
      .map((child) => findText(child, name))
      .find(Boolean)
  );
}

function readPoint(point: XmlElement, index: number) {
  const refuse = (name: string, text = '') =>
    new Error(`Track point ${index} has no valid ${name}: "${text}".`);
  const readNumber = (name: string, text: string | undefined, limit: number) => {
    if (!text || !(Math.abs(Number(text)) <= limit)) throw refuse(name, text);
    return Number(text);
  };
  /** Loggers write -1 for a reading that they lack. */
  const readOptional = (name: string, limit: number) => {
    const text = findText(point, name);
    const value = text ? readNumber(name, text, limit) : -1;
    return value < 0 ? null : value;
  };

  const timeText = select(point, 'time')[0]?.['#text'];
  const time = timeText ? DateTime.fromISO(timeText.replace(' ', 'T'), { zone: 'utc' }) : null;
  if (time?.isValid === false) throw refuse('ISO 8601 time', timeText);
  return {
    lat: readNumber('lat', point['@lat'], 90),
    lng: readNumber('lon', point['@lon'], 180),
    timeMs: time?.toMillis(),
    speedMps: readOptional('speed', Number.MAX_VALUE),
    headingDeg: readOptional('course', 360) ?? readOptional('bearing', 360),
    accuracyM: readOptional('accuracy', Number.MAX_VALUE),
  };
}

function parseXml(text: string): XmlElement {
  try {
    return parser.parse(text.trim(), true) as XmlElement;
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
  const root = parseXml(text);
  const tracked = select(root, 'gpx', 'trk', 'trkseg', 'trkpt');
  const points = (tracked.length > 0 ? tracked : select(root, 'gpx', 'rte', 'rtept')).map(
    readPoint,
  );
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
