import type { LatLng } from '@driver-alert/core';
import type { Entry } from '../schema';
import { contextOf, joinDetail, spellingsOf } from '../spellings';
import type { Locate } from './towns';

const PLAUSIBLE_CODE = /^(?=.*\d)[A-Z\d][A-Z\d -]{1,8}[A-Z\d]$/;

/** A postal code stands in the middle of all that bears it. */
export function collectPostalCodes() {
  const sums = new Map<string, LatLng & { code: string; count: number }>();
  return {
    add({ lat, lng }: LatLng, tag: string) {
      const code = tag.trim().toUpperCase();
      if (!PLAUSIBLE_CODE.test(code)) return;
      const key = code.replace(/[ -]/g, '');
      const sum = sums.get(key) ?? { code, count: 0, lat: 0, lng: 0 };
      sums.set(key, {
        code: sum.code,
        count: sum.count + 1,
        lat: sum.lat + lat,
        lng: sum.lng + lng,
      });
    },

    finish(addEntry: (entry: Entry) => void, locate: Locate): number {
      for (const [key, { code, count, lat, lng }] of sums) {
        const centre = { lat: lat / count, lng: lng / count };
        const { quarter, town } = locate(centre);
        addEntry({
          ...centre,
          name: code,
          detail: joinDetail(quarter, town),
          category: 'postal_code',
          hours: null,
          prominence: 0,
          spellings: spellingsOf([code, key]),
          context: contextOf([quarter, town]),
        });
      }
      return sums.size;
    },
  };
}
