import { z } from 'zod';

const MAX_KEY_LENGTH = 512;

/** Drops what copying brings along: line breaks, invisible marks, quotes and the header's words. */
const tidied = (pasted: string) =>
  pasted
    .replace(/[\u200b-\u200f\u2060"'“”‘’`]/g, '')
    .trim()
    .replace(/^(authorization:\s*)?bearer\s+/i, '')
    .replace(/\s/g, '');

/** A pasted key. What passes is safe to put in a request header. */
export const apiKeyField = z
  .string()
  .transform(tidied)
  .pipe(
    z
      .string()
      .min(1, 'Paste your key first.')
      .max(MAX_KEY_LENGTH, 'That is too long to be a key. Copy only the token.')
      .regex(/^[\x21-\x7e]*$/, 'That has characters that no key has. Copy the token again.'),
  );
