import { expect, test } from 'vitest';
import { openTiles } from '../../src/tiles/tiles';
import { drawMap } from '../support/drawMap';
import { isWet } from '../support/readTiles';

const ROAD = { highway: 'residential' };
const COAST = { natural: 'coastline' };
const lake = (members) => ({ tags: { type: 'multipolygon', natural: 'water' }, members });

/** In each drawing the odd digits lie in water, and the even ones on land. */
test.each([
  {
    rule: 'the sea lies beyond a coast of several ways, and an island in it is dry',
    drawing: `
      R-----------S
         2   T
      A--B     C--D
          1  E
        F---G
        | 4 |   3
        I---H`,
    ways: { RTS: ROAD, BEC: COAST, CD: COAST, AB: COAST, FIHGF: COAST },
  },
  {
    rule: 'a region that is all island has the sea around it',
    drawing: `
      1 A-------B
        | R---S |
        |   2   | 3
        D-------C`,
    ways: { RS: ROAD, ADC: COAST, CBA: COAST },
  },
  {
    rule: 'land between two cut-off coasts has the sea on both sides',
    drawing: `
        A  R  D
        |  |  |
      1 | 2|  | 3
        |  |  |
        B  S  C`,
    ways: { RS: ROAD, xABy: COAST, zCD: COAST },
  },
  {
    rule: 'a tidal river that leaves the region does not flood the land beyond',
    drawing: `
                 6

                C D
      R-------S | | T-------U
      |         | |         |
      |   2     |1|    4    |
      |         | |         |
      |         | |         |
      V         | |         W
      A---------B E---------F
                 3`,
    ways: { VRS: ROAD, TUW: ROAD, ABC: COAST, DEF: COAST },
  },
  {
    rule: 'a stray island does not put an inland town under water',
    drawing: `
      R--S  A--B
       2    |  |
            D--C`,
    ways: { RS: ROAD, ADCBA: COAST },
  },
  {
    rule: 'a lake of ways in any direction has its island, and the island its pond',
    drawing: `
      R A-----------B
      | | E-------F |
      S |1| I---J | |
        | |2| 3 | | | 4
        | | L---K | |
        | H-------G |
        D-----------C`,
    ways: { RS: ROAD, ABC: {}, ADC: {}, EFGHE: {}, IJKLI: {} },
    relations: [lake({ outer: ['ABC', 'IJKLI', 'ADC'], inner: 'EFGHE' })],
  },
  {
    rule: 'a great lake of which only the near shore is in the extract is still water',
    drawing: `
      R---------S
      | 2 B-----C
      |   |
      |   |   1
      T   A`,
    ways: { TRS: ROAD, ABC: {} },
    relations: [lake({ outer: ['ABC', 'far shore'] })],
  },
])('at every zoom, $rule', async (sketch) => {
  const { dir, at } = await drawMap({ ...sketch, gridM: 500 });
  const tiles = openTiles(dir);
  const probes = sketch.drawing.match(/\d/g);
  for (let zoom = 8; zoom <= 14; zoom++) {
    const wet = probes.filter((probe) => isWet(tiles, at(probe), zoom));
    expect(wet, `zoom ${zoom}`).toEqual(probes.filter((probe) => probe % 2 === 1));
  }
  tiles.close();
});
