import { endpoints } from '@driver-alert/contract';
import { z } from 'zod';

const NOT_AN_ADDRESS = 'Enter an address such as drive.example.org';
/** Chromium takes even a sentence for a host, with its spaces escaped. */
const HOSTNAME = /^[\w.:[\]-]+$/;

/** A server's address as people type or paste it, cut down to its origin. */
export const serverUrlSchema = z
  .string()
  .trim()
  .toLowerCase()
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, hostname: HOSTNAME, error: NOT_AN_ADDRESS }))
  .transform((url) => new URL(url).origin);

export const hostOf = (serverUrl: string): string => new URL(serverUrl).host;

const linkSchema = endpoints.verifyCode.body.extend({ server: serverUrlSchema.optional() });
export type SignInLink = z.infer<typeof linkSchema>;

/**
 * The mailed link has its fields in the fragment, which no server sees. The app's has them in the
 * query, because on a phone the router drops a link's fragment.
 */
export function readSignInLink(params: Partial<Record<string, string>>): SignInLink | undefined {
  const fields = { ...params, ...Object.fromEntries(new URLSearchParams(params['#'])) };
  // The router decodes a link twice, which turns an address's plus into a space.
  const email = String(fields.email).replaceAll(' ', '+');
  return linkSchema.safeParse({ ...fields, email }).data;
}

export const NO_LINK = { '#': undefined, email: undefined, code: undefined, server: undefined };

export const appLink = (link: Required<SignInLink>): string =>
  `driveralert://sign-in?${new URLSearchParams(link).toString()}`;
