/** Drives on a flat field, in metres east and north of its corner. */
import {
  bearingBetweenDeg,
  createDriveState,
  DEFAULT_ALERT_PREFS,
  distanceBetweenM,
  encodePolyline,
  guidanceOf,
  movePoint,
  speakingTimeMs,
  step,
} from '../../src';

const CORNER = { lat: 48, lng: 11 };
const START_MS = Date.UTC(2027, 0, 8, 12);
const PLANNED_MPS = 14;

export const at = (eastM, northM) => movePoint(movePoint(CORNER, northM, 0), eastM, 90);

export const hazardAt = (point, fields = {}) => ({
  id: 'hazard',
  type: 'police',
  ...point,
  headingDeg: null,
  state: 'active',
  expiresAt: '2100-01-01T00:00:00Z',
  confirmCount: 0,
  otherSightings: [],
  ...fields,
});

export const itemAt = (point, fields = {}) => ({
  id: 'item',
  sellerId: 'seller',
  title: 'Oak table',
  priceCents: 2500,
  currency: 'USD',
  state: 'active',
  ...point,
  ...fields,
});

const lengthOf = (points) =>
  points.slice(1).reduce((sumM, point, index) => sumM + distanceBetweenM(points[index], point), 0);

/** `turns` names the maneuvers by their point: `{ 1: ['left', 'Turn left'] }`. Else it has no steps. */
export function planThrough(points, turns, fields = {}) {
  const last = points.length - 1;
  const maneuvers = Object.entries(
    turns ? { 0: ['depart', 'Head off'], [last]: ['arrive', 'You have arrived'], ...turns } : {},
  );
  const steps = maneuvers.map(([pointIndex, [maneuver, instruction]], index) => {
    const distanceM = lengthOf(points.slice(+pointIndex, +(maneuvers[index + 1]?.[0] ?? last) + 1));
    const durationS = distanceM / PLANNED_MPS;
    return { maneuver, instruction, pointIndex: +pointIndex, distanceM, durationS, roadName: '' };
  });
  const route = {
    id: 'route',
    name: '',
    polyline: encodePolyline(points),
    distanceM: lengthOf(points),
    durationS: lengthOf(points) / PLANNED_MPS,
    delayS: 0,
    hasTolls: false,
    hasHighways: false,
    hasFerry: false,
    steps,
    speedLimits: [],
    ...fields,
  };
  const destination = { ...points[last], name: 'the Depot' };
  return { route, destination, avoidTolls: false, avoidHighways: false };
}

/** The readings, one a second, of a car that keeps to a line. The last is at its end. */
export function readingsAlong(points, speedMps = PLANNED_MPS) {
  const readings = [];
  let intoM = 0;
  for (const [index, to] of points.slice(1).entries()) {
    const from = points[index];
    const [lengthM, headingDeg] = [distanceBetweenM(from, to), bearingBetweenDeg(from, to)];
    for (; intoM < lengthM; intoM += speedMps) {
      readings.push({ ...movePoint(from, intoM, headingDeg), speedMps, headingDeg });
    }
    intoM -= lengthM;
  }
  return [...readings, { ...readings.at(-1), ...points.at(-1) }];
}

/** An engine with a clock, and a voice that takes its time. `log` has each effect with its fix. */
export function startDrive({ plan, hazards = [], warnings = [], items = [], prefs = {} } = {}) {
  let spokenAtMs = 0;
  const drive = {
    nowMs: START_MS,
    log: [],
    state: createDriveState({
      alertPrefs: DEFAULT_ALERT_PREFS,
      units: 'metric',
      voice: 'all',
      roadWarnings: true,
      driveByAlerts: true,
      userId: 'driver',
      ...prefs,
    }),
    send(input) {
      const { state, effects } = step(drive.state, { ...input, nowMs: drive.nowMs });
      drive.state = state;
      for (const effect of effects) {
        drive.log.push({ ...effect, atMs: drive.nowMs, car: state.car });
        if (effect.kind === 'speak') spokenAtMs = drive.nowMs + speakingTimeMs(effect.text);
        if (effect.kind === 'listen') spokenAtMs = Infinity;
      }
      return drive;
    },
    nextSecond(input) {
      drive.nowMs += 1000;
      drive.send(input);
      const ticket = drive.state.speech.current?.ticket;
      return ticket && drive.nowMs >= spokenAtMs
        ? drive.send({ kind: 'voiceDone', ticket })
        : drive;
    },
    fix(reading) {
      const unsaid = { speedMps: null, headingDeg: null, accuracyM: null };
      const fix = { ...unsaid, timeMs: drive.nowMs + 1000, ...reading };
      return drive.nextSecond({ kind: 'fix', fix });
    },
    along(points, speedMps, fields = {}) {
      for (const reading of readingsAlong(points, speedMps)) drive.fix({ ...reading, ...fields });
      return drive;
    },
    stand(seconds) {
      const { lat, lng } = drive.state.car;
      for (let second = 0; second < seconds; second++) drive.fix({ lat, lng, speedMps: 0 });
      return drive;
    },
    withoutFixes(seconds) {
      for (let second = 0; second < seconds; second++) drive.nextSecond({ kind: 'tick' });
      return drive;
    },
    effects: (kind) => drive.log.filter((effect) => effect.kind === kind),
    alerted: () => drive.effects('hazardAlert').map(({ id }) => id),
    said: () => drive.effects('speak').map(({ text }) => text),
    guidance: () => guidanceOf(drive.state),
  };
  drive.send({ kind: 'hazards', hazards });
  drive.send({ kind: 'warnings', warnings });
  drive.send({ kind: 'items', items });
  return plan ? drive.send({ kind: 'startTrip', plan }) : drive;
}
