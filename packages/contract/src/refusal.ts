import { z } from 'zod';

/** Each reason that the server can give, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid_request: 400,
  wrong_code: 400,
  signed_out: 401,
  forbidden: 403,
  own_report: 403,
  blocked: 403,
  suspended: 403,
  not_found: 404,
  conflict: 409,
  already_voted: 409,
  hazard_ended: 409,
  conversation_closed: 409,
  tracking_off: 409,
  limit_reached: 409,
  too_large: 413,
  not_a_photo: 415,
  photo_missing: 422,
  report_too_old: 422,
  type_disabled: 422,
  no_route: 422,
  outside_region: 422,
  report_limit: 429,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** `message` is written for the user. `code` is a plain string: a newer server may know more. */
export const refusalSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
