import { z } from 'zod';
import type { Row } from './tables';

/** An unusable file. The message is for the player. */
export class BackupProblem extends Error {}

export const damaged = (how: string) => new BackupProblem(`That backup is damaged: ${how}.`);

/** A list's or a field's name as plain words. */
export const spelled = (name: PropertyKey): string =>
  String(name).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

export const anyRow = z.custom<Row>((row) => typeof row === 'object' && row !== null);

/** No real record comes near it. Zod lists every fault of a larger one, which can take minutes. */
const MAX_ROW_LENGTH = 65_536;

/** One list of a backup, checked a row at a time so that the first fault ends the work. */
export function checkedList<Item>(name: string, list: unknown, schema: z.ZodType<Item>): Item[] {
  // A missing list must not read as an empty one, since a restore would then erase those records.
  if (!Array.isArray(list)) throw damaged(`its ${spelled(name)} are missing`);
  return list.map((row, index) => {
    const entry = () => `entry ${index + 1} of its ${spelled(name)}`;
    if (JSON.stringify(row).length > MAX_ROW_LENGTH) throw damaged(`${entry()} is too long`);
    const { data, error } = schema.safeParse(row);
    if (!error) return data;
    const [field] = error.issues[0]!.path;
    throw damaged(`${entry()} ${field ? `has no usable “${spelled(field)}”` : 'cannot be read'}`);
  });
}
