import { openPlaces } from '../../src';
import { drawMap } from '../support/drawMap';
import type { Sketch } from '../support/sketch';

export async function drawPlaces(sketch: Sketch) {
  const { dir, at, manifest } = await drawMap(sketch);
  return { places: openPlaces(dir, manifest.locality), at };
}
