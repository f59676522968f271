import { lightFormat } from 'date-fns/lightFormat';
import { handOverFile, pickFileText } from './files';
import { backupText, parseBackup, type Backup } from './format';
import { checkRecords, readRecords } from './records';
import type { Records } from './tables';

export async function saveBackup(): Promise<void> {
  const createdAt = Date.now();
  const name = `second-screen-${lightFormat(createdAt, 'yyyy-MM-dd')}.json`;
  await handOverFile(name, backupText({ createdAt, records: await readRecords() }));
}

/** A backup that has passed every check, and the records that it would replace. */
export interface RestorePlan {
  backup: Backup;
  present: Records;
}

/** Checks all of a backup. Nothing is changed. */
export async function planRestoreFrom(text: string): Promise<RestorePlan> {
  const backup = parseBackup(text);
  await checkRecords(backup.records);
  return { backup, present: await readRecords() };
}

/** The same for a file that the player picks. Null if they cancel. */
export async function planRestore(): Promise<RestorePlan | null> {
  const text = await pickFileText();
  return text === null ? null : planRestoreFrom(text);
}
