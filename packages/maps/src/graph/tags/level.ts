import type { Tags } from '../../osm/elements';

export type Level = 'surface' | 'bridge' | 'tunnel';

export function readLevel({ tunnel = 'no', bridge = 'no' }: Tags): Level {
  if (tunnel !== 'no' && tunnel !== 'building_passage') return 'tunnel';
  return bridge === 'no' ? 'surface' : 'bridge';
}
