import type { RefusalCode } from '@driver-alert/contract';

/** Thrown anywhere under a handler: it rolls the write back, and the user reads its message. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const signedOut = () => new Refusal('signed_out', 'Sign in to go on.');
