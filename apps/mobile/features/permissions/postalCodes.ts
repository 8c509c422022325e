import type { LatLng } from '@driver-alert/core';

export interface PostalCode extends LatLng {
  code: string;
}

const plain = (code: string) => code.toUpperCase().replace(/[\s-]/g, '');

/**
 * Finds a code however it is spaced. The town's own codes come first, since many countries use five
 * digits. `loadUsTable` gives lines of `code,lat,lng`.
 */
export async function findPostalCode(
  typed: string,
  townCodes: PostalCode[],
  loadUsTable: () => Promise<string>,
): Promise<PostalCode | undefined> {
  const zip = /^(\d{5})(\d{4})?$/.exec(plain(typed))?.[1];
  const local = townCodes.find(({ code }) => plain(code) === (zip ?? plain(typed)));
  if (local || zip === undefined) return local;
  const row = new RegExp(`^${zip},(.+),(.+)$`, 'm').exec(await loadUsTable());
  return row ? { code: zip, lat: Number(row[1]), lng: Number(row[2]) } : undefined;
}
