import { z } from 'zod';

/** One request and its reply. The server's routes, the client and the OpenAPI page all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** The least that a caller must be. */
  access: 'guest' | 'user' | 'moderator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The multipart field that carries the file, on an endpoint that takes one. */
  upload?: string;
  reply: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/**
 * What a caller hands in. A query is given as values, which the client spells out as text; a
 * body may leave out what has a default.
 */
export type RequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: P extends 'query' ? z.output<E[P]> : z.input<E[P]>;
} & (E extends { upload: string } ? { form: FormData } : unknown);

/** What a handler receives: checked, trimmed and with defaults filled in. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

export const doneSchema = z.object({ ok: z.literal(true) });
