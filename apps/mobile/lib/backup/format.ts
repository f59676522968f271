import { z } from 'zod';
import { BackupProblem, checkedList, damaged } from './problem';
import { checkRunsHaveLegs } from './subjects/runs';
import type { Row } from './subjects/subject';
import { backedUp, type Records } from './tables';

const APP = 'second-screen';
/** Raise it when a table changes, and have `parseBackup` bring the older rows up to date. */
export const BACKUP_FORMAT = 2;
export const MAX_BACKUP_MB = 50;

const FORMAT_1_LISTS = [
  'ships',
  'runs',
  'legs',
  'cargoNotes',
  'contracts',
  'contractStops',
  'loadouts',
  'tiles',
  'settings',
];

export interface Backup {
  createdAt: number;
  records: Records;
}

const headerSchema = z.object({ app: z.literal(APP), format: z.int().min(1) });
const anyRow = z.custom<Row>((row) => typeof row === 'object' && row !== null);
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

function upgraded(given: Row): Row {
  const lists = Object.fromEntries(
    FORMAT_1_LISTS.map((name) => [name, checkedList(name, given[name], anyRow)]),
  );
  return Object.fromEntries(
    backedUp.map(([name, { fromFormat1 }]) => [name, fromFormat1?.(lists) ?? lists[name] ?? []]),
  );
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
  const known: string[] = format === 1 ? FORMAT_1_LISTS : backedUp.map(([name]) => name);
  if (Object.keys(body.records).some((name) => !known.includes(name))) {
    throw damaged('it has a kind of record that this app does not know');
  }
  const lists = format === 1 ? upgraded(body.records) : body.records;
  const records = Object.fromEntries(
    backedUp.map(([name, { row }]) => [name, checkedList(name, lists[name], row)]),
  ) as Records;
  checkRunsHaveLegs(records);
  return { createdAt: Date.parse(body.createdAt), records };
}
