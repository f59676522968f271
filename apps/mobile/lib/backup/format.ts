import { z } from 'zod';
import { FORMAT_1_LISTS, upgradedLists } from './format1';
import { anyRow, BackupProblem, checkedList, damaged } from './problem';
import { backedUp, type Records } from './tables';

const APP = 'second-screen';
/** Raise it when a table changes, and have `parseBackup` bring the older rows up to date. */
export const BACKUP_FORMAT = 2;
const MAX_BACKUP_MB = 50;

export interface Backup {
  createdAt: number;
  records: Records;
}

const headerSchema = z.object({ app: z.literal(APP), format: z.int().min(1) });
const bodySchema = z.object({ createdAt: z.iso.datetime(), records: anyRow });

export const backupText = ({ createdAt, records }: Backup): string =>
  JSON.stringify({
    app: APP,
    format: BACKUP_FORMAT,
    createdAt: new Date(createdAt).toISOString(),
    records,
  });

export function checkBackupSize(bytes: number): void {
  if (bytes <= MAX_BACKUP_MB * 1e6) return;
  throw new BackupProblem(`That file is over ${MAX_BACKUP_MB} MB, too large to be a backup.`);
}

export function decodeBackup(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupProblem(
      'That file is not UTF-8 text, so its names cannot be read. If you edited a backup, save it as UTF-8.',
    );
  }
}

function parseJson(text: string): unknown {
  try {
    // trim also drops the byte order mark that Windows editors add.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupProblem('That file is not a backup, or was cut short.');
  }
}

function checkRunsHaveLegs({ runs, legs }: Records): void {
  const withLegs = new Set(legs.map(({ runId }) => runId));
  const bare = runs.findIndex(({ id }) => !withLegs.has(id));
  if (bare >= 0) throw damaged(`entry ${bare + 1} of its runs has no legs`);
}

export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const format = headerSchema.safeParse(json).data?.format;
  if (!format) throw new BackupProblem('That file is not a backup of this app.');
  if (format > BACKUP_FORMAT) {
    throw new BackupProblem('That backup is from a newer version. Update the app to restore it.');
  }
  const body = bodySchema.safeParse(json).data;
  if (!body) throw damaged('its date or its records are missing');
  const known = new Set<string>(format === 1 ? FORMAT_1_LISTS : backedUp.map(([name]) => name));
  if (Object.keys(body.records).some((name) => !known.has(name))) {
    throw damaged('it has a kind of record that this app does not know');
  }
  const lists = format === 1 ? upgradedLists(body.records) : body.records;
  const records = Object.fromEntries(
    backedUp.map(([name, { row }]) => [name, checkedList(name, lists[name], row)]),
  ) as Records;
  checkRunsHaveLegs(records);
  return { createdAt: Date.parse(body.createdAt), records };
}
