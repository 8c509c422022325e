import type { Fix } from '@driver-alert/core';

/** What expo-location and a browser's geolocation have in common. */
interface Reading {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    speed: number | null;
    heading: number | null;
    accuracy: number | null;
  };
}

/** For what it does not know, iOS gives a negative number and a browser null or NaN. */
const known = (value: number | null) => (value !== null && value >= 0 ? value : null);

export function toFix({ timestamp, coords }: Reading): Fix {
  const speedMps = known(coords.speed);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timeMs: Math.round(timestamp),
    speedMps,
    // Android gives 0 for both where it has neither, which would read as due north.
    headingDeg: speedMps === 0 ? null : known(coords.heading),
    accuracyM: known(coords.accuracy),
  };
}
