/** A grid fine enough to tell two streets of one name apart. A square is 435 m tall. */
import type { LatLng } from '@driver-alert/core';

const SQUARES_PER_DEGREE = 256;
const COLUMNS = 360 * SQUARES_PER_DEGREE;

export const squareOf = ({ lat, lng }: LatLng): number =>
  Math.floor(lat * SQUARES_PER_DEGREE) * COLUMNS + Math.floor(lng * SQUARES_PER_DEGREE);

export const squaresAround = (square: number): number[] =>
  [square - COLUMNS, square, square + COLUMNS].flatMap((middle) => [
    middle - 1,
    middle,
    middle + 1,
  ]);

export const between = (from: LatLng, to: LatLng, share: number): LatLng => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});

/** A line's stretch in each square. A long straight is cut too, so that the squares all touch. */
export function cutBySquares(points: LatLng[]): { square: number; line: LatLng[] }[] {
  const stretches: { square: number; line: LatLng[] }[] = [];
  for (let at = 1; at < points.length; at++) {
    const [from, to] = [points[at - 1]!, points[at]!];
    const steps = Math.ceil(Math.hypot(to.lat - from.lat, to.lng - from.lng) * SQUARES_PER_DEGREE);
    for (let step = 0; step < steps; step++) {
      const square = squareOf(between(from, to, (step + 0.5) / steps));
      if (square !== stretches.at(-1)?.square)
        stretches.push({ square, line: [between(from, to, step / steps)] });
      stretches.at(-1)!.line.push(between(from, to, (step + 1) / steps));
    }
  }
  return stretches;
}
