import { REFUSAL_STATUS } from '@driver-alert/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

function refusalOf(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;

  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return new Refusal('invalid_request', [field, issue.message].filter(Boolean).join(': '));
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    const rule = 'Set content-type to application/json, or for a photo to multipart/form-data.';
    return new Refusal('invalid_request', rule);
  }
  const { statusCode = REFUSAL_STATUS.internal } = error;
  if (statusCode === REFUSAL_STATUS.too_large) {
    return new Refusal('too_large', 'This is too large to send.');
  }
  return statusCode < REFUSAL_STATUS.internal
    ? new Refusal('invalid_request', error.message)
    : new Refusal('internal', 'Something went wrong on the server.', { cause: error });
}

/** Every failure leaves in the contract's one shape. */
export function sendRefusal(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, cause } = refusalOf(error);
  const status = REFUSAL_STATUS[code];
  if (status >= REFUSAL_STATUS.internal) {
    request.log.error({ err: cause, route: request.routeOptions.url }, message);
  }
  reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ error: { code, message } });
}
