import { z } from 'zod';
import type { Row } from './subjects/subject';
import { backedUp, type Records } from './tables';

const APP = 'second-screen';
/** Raise it when a table changes, and have `parseBackup` bring the older rows up to date. */
export const BACKUP_FORMAT = 1;
export const MAX_BACKUP_MB = 50;

export interface Backup {
  createdAt: number;
  records: Records;
}

const headerSchema = z.object({ app: z.literal(APP), format: z.int().min(1) });

// A missing list must not read as an empty one, since a restore would then erase those records.
const backupSchema = z.object({
  createdAt: z.iso.datetime(),
  records: z.strictObject(
    Object.fromEntries(backedUp.map(([name, { row }]) => [name, z.array(row)])),
  ) as z.ZodType<Record<string, Row[]>>,
});

export const backupText = ({ createdAt, records }: Backup): string =>
  JSON.stringify({
    app: APP,
    format: BACKUP_FORMAT,
    createdAt: new Date(createdAt).toISOString(),
    records,
  });

/** An unusable file. The message is for the player. */
export class BackupProblem extends Error {}

export function checkBackupSize(bytes: number): void {
  if (bytes <= MAX_BACKUP_MB * 1e6) return;
  throw new BackupProblem(`That file is over ${MAX_BACKUP_MB} MB, too large to be a backup.`);
}

export function parseBackup(text: string): Backup {
  let json: unknown;
  try {
    // trim also drops the byte order mark that Windows editors add.
    json = JSON.parse(text.trim());
  } catch {
    throw new BackupProblem('That file is not a backup, or was cut short: it is not UTF-8 JSON.');
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupProblem('That file is not a backup of this app.');
  if (header.data.format > BACKUP_FORMAT) {
    throw new BackupProblem('That backup is from a newer version. Update the app to restore it.');
  }
  const { data, error } = backupSchema.safeParse(json);
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new BackupProblem(`That backup is damaged at ${z.core.toDotPath(path)}: ${message}`);
  }
  return { createdAt: Date.parse(data.createdAt), records: data.records as Records };
}
