import { createHash } from 'node:crypto';
import { MAX_EVENT_NAME } from '@companion/shared/journal';

/** Entity numbers, player ids and network addresses, none of which may leave the bridge. */
const IDENTIFIERS = /\d{9,}|\b\d{1,3}(?:\.\d{1,3}){3}\b/g;
const UNPRINTABLE = /[\p{C}\ufffd]/gu;

/** Tells one thing from another without giving it away. */
export const digestOf = (text: string): string =>
  createHash('sha256').update(text, 'latin1').digest('hex').slice(0, 12);

export const clipped = (text: string, length: number): string =>
  text.length <= length ? text : `${text.slice(0, length - 1).trimEnd()}…`;

/** A name from the log, made safe to send and short enough to show. */
export const tidy = (text: string): string =>
  clipped(
    text
      .replace(/\s/g, ' ')
      .replace(UNPRINTABLE, '')
      .replace(IDENTIFIERS, '')
      .replace(/ +/g, ' ')
      .trim(),
    MAX_EVENT_NAME,
  );

/** `DupreeIndustrial_Area045` as "Dupree Industrial Area 045". */
export const spacedOut = (code: string): string =>
  tidy(
    code
      .replace(/_/g, ' ')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/([a-z]{2})(\d)/g, '$1 $2'),
  );

/** A table whose keys come from the log, where an object would also answer to "constructor". */
export const lookup = <Value>(
  table: Record<string, Value>,
): ((key: string) => Value | undefined) => {
  const entries = new Map(Object.entries(table).map(([key, value]) => [key.toLowerCase(), value]));
  return (key) => entries.get(key.toLowerCase());
};
