import { endpoints } from '@driver-alert/contract';
import { z } from 'zod';

const NOT_AN_ADDRESS = 'Enter an address such as drive.example.org';

/** A server's address as people type or paste it, cut down to its origin. */
export const serverUrlSchema = z
  .string()
  .trim()
  .toLowerCase()
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: NOT_AN_ADDRESS }))
  .transform((url) => new URL(url).origin);

export const hostOf = (serverUrl: string): string => new URL(serverUrl).host;

const linkSchema = endpoints.verifyCode.body.extend({ server: serverUrlSchema.optional() });
export type SignInLink = z.infer<typeof linkSchema>;

/** Reads a link's fragment. The router may have decoded it already, so a `+` is a plus. */
export function readSignInLink(fragment = ''): SignInLink | undefined {
  const fields = new URLSearchParams(fragment.replaceAll('+', '%2B'));
  return linkSchema.safeParse(Object.fromEntries(fields)).data;
}

export const appLink = (link: Required<SignInLink>): string =>
  `driveralert://sign-in#${new URLSearchParams(link).toString()}`;
