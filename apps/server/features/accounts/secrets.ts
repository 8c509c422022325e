import { hash, randomBytes, randomInt } from 'node:crypto';

/** Without the characters that are read as one another: 0 and O, and 1, I and L. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const TOKEN_BYTES = 32;

export const newCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

export const newToken = (): string => randomBytes(TOKEN_BYTES).toString('base64url');

export const hashOf = (text: string): string => hash('sha256', text, 'base64url');

/** Letter case, spaces and dashes make no difference. */
export const hashOfCode = (email: string, code: string): string =>
  hashOf(`${email} ${code.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase()}`);
