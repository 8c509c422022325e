/** Field rules that several resources share. */
import { countCellsIn } from '@driver-alert/core';
import { z } from 'zod';
import { LIMITS } from './limits';

export const idSchema = z.uuid().toLowerCase();
export const idParams = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime({ offset: true });

const latSchema = z.number().min(-90).max(90);
const lngSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latSchema, lng: lngSchema });
export const headingSchema = z.number().min(0).max(360);

/** For an edit, which may leave its point out, but not half of it. */
export const wholePoint = z.refine<{ lat?: number; lng?: number }>(
  ({ lat, lng }) => (lat === undefined) === (lng === undefined),
  'Give both lat and lng',
);

export const photoUrlSchema = z.string().max(300);

/** For the next page of a list, repeat the request with the last reply's `nextCursor` as `cursor`. */
export const pageQuery = z.object({ cursor: z.string().max(200).optional() });
export const pageReply = z.object({ nextCursor: z.string().nullable() });

/** Control characters other than tab and line feed, and halves of surrogate pairs. */
const UNSTORABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;
/** Text of nothing but spaces and characters of no width, which is as blank as none. */
const INVISIBLE = /^[\s\p{Cf}]+$/u;

/** Text of several lines, with its line ends made alike and its ends trimmed. */
export const paragraphs = () =>
  z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '').normalize())
    .overwrite((text) => text.replace(INVISIBLE, ''))
    .trim();

/** Text of one line, with each run of spaces made one. */
export const line = () => paragraphs().overwrite((text) => text.replace(/\s+/g, ' '));

const DECIMAL = /^\s*-?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;

/** A number in a query string. Unlike coercion, it does not read an empty value as 0. */
export const queryNumber = (schema: z.ZodNumber) =>
  z.codec(z.string().regex(DECIMAL, 'Expected a number'), schema, {
    decode: Number,
    encode: String,
  });

export const queryPoint = { lat: queryNumber(latSchema), lng: queryNumber(lngSchema) };

export const boundsSchema = z.object({
  west: lngSchema,
  south: latSchema,
  east: lngSchema,
  north: latSchema,
});

const isFourNumbers = (parts: string[]) =>
  parts.length === 4 && parts.every((part) => DECIMAL.test(part));

export const bboxQuery = z.object({
  bbox: z.codec(
    z.string().refine((text) => isFourNumbers(text.split(',')), 'Expected west,south,east,north'),
    boundsSchema
      .refine(
        (box) => box.west <= box.east && box.south <= box.north,
        'West must not pass east, nor south north',
      )
      .refine((box) => countCellsIn(box) <= LIMITS.bboxCells, 'This area is too large: zoom in'),
    {
      decode(text) {
        const [west = NaN, south = NaN, east = NaN, north = NaN] = text.split(',').map(Number);
        return { west, south, east, north };
      },
      encode: (box) => [box.west, box.south, box.east, box.north].join(','),
    },
  ),
});
