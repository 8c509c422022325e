/** GeoNames' US table as lines of `code,lat,lng`. `scripts/metroConfig.js` writes it. */
export const US_POSTAL_CODES: string;
