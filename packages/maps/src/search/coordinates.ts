/** Coordinates as people paste them: decimal, in degrees and minutes, or inside a map's link. */
import type { LatLng } from '@driver-alert/core';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`(${NUMBER}) ?[°º]?(?: ?(${NUMBER}) ?['′’]?(?: ?(${NUMBER}) ?(?:["″”]|'')?)?)?`;
const HEMISPHERE_LAST = new RegExp(`^(?<lat>[^NS]+)(?<ns>[NS])[ ,;]*(?<lng>[^EW]+)(?<ew>[EW])$`);
const HEMISPHERE_FIRST = new RegExp(`^(?<ns>[NS])(?<lat>[^EW]+?)[ ,;]*(?<ew>[EW])(?<lng>.+)$`);
const WHOLE_ANGLE = new RegExp(`^${ANGLE}$`);
const MAX_ANGLE_LENGTH = 24;

/** Both numbers need a fraction: "12 34" and "4000-123" are more likely parts of an address. */
const SIGNED_PAIRS = [
  /^[([]? ?([+-]?\d+\.\d+)°?[ ,;/]+([+-]?\d+\.\d+)°? ?[)\]]?$/,
  /^[([]? ?([+-]?\d+,\d+)°?[ ,;/]+([+-]?\d+,\d+)°? ?[)\]]?$/,
  // A link's marker comes before the centre of its view.
  /^(?:HTTP|GEO:).*(?:!3D|[?&](?:Q|LL|QUERY|MLAT)=)(-?\d+\.\d+)(?:!4D|,|%2C|&MLON=)(-?\d+\.\d+)/,
  /^(?:GEO:|HTTP.*(?:@|MAP=\d+\/))(-?\d+\.\d+)[,/](-?\d+\.\d+)/,
];

const toNumber = (text = '0') => Number(text.replace(',', '.'));

function toDegrees(text: string): number {
  const parts = text.length <= MAX_ANGLE_LENGTH && WHOLE_ANGLE.exec(text.trim());
  return parts ? toNumber(parts[1]) + toNumber(parts[2]) / 60 + toNumber(parts[3]) / 3600 : NaN;
}

function readPair(text: string): LatLng | undefined {
  for (const pattern of SIGNED_PAIRS) {
    const pair = pattern.exec(text);
    if (pair) return { lat: toNumber(pair[1]), lng: toNumber(pair[2]) };
  }
  // With neither a fraction nor a degree sign, "50 N 100 W" is an address in Utah.
  const parts = (HEMISPHERE_LAST.exec(text) ?? HEMISPHERE_FIRST.exec(text))?.groups;
  if (!parts || !/[°º]|\d[.,]\d/.test(text)) return undefined;
  return {
    lat: toDegrees(parts.lat!) * (parts.ns === 'S' ? -1 : 1),
    lng: toDegrees(parts.lng!) * (parts.ew === 'W' ? -1 : 1),
  };
}

export function parseCoordinates(text: string): LatLng | undefined {
  const point = readPair(text.trim().toUpperCase().replace(/\s+/g, ' ').replace(/[−–]/g, '-'));
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : undefined;
}
