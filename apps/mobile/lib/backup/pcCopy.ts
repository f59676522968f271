// A browser ties records to the PC's address and may erase them, so a page that the bridge served
// keeps its backup on that PC. The installed app sends none.
import type { BackupCopy } from '@companion/link/file-messages';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { bridgeClient } from '@/lib/bridge/client';
import { pairingPreference } from '@/lib/bridge/pairing';
import { servedBy } from '@/lib/bridge/served';
import { useDatabases } from '@/lib/db/databases';
import { preferenceValue } from '@/lib/db/preferences';
import { explainFailure } from '@/lib/db/problems';
import { RECORDS_KEY, type Resource } from '@/lib/db/records';
import { preferences } from '@/lib/db/tables/preferences';
import { ask } from '@/lib/feedback/question';
import { announce } from '@/lib/feedback/toast';
import { queries } from '@/lib/queries';
import { planRestoreFrom, type RestorePlan } from './actions';
import { backupText } from './format';
import { readRecords } from './records';
import { BACKED_UP_SETTINGS } from './tables';

/** Gathers a burst of changes into one copy. */
const GATHER_MS = 1500;
/** Of the records last copied, so that an unchanged app sends nothing. */
const DIGEST_KEY = 'pcCopyDigest';

const COPIES = queryOptions({
  queryKey: ['pcCopies'],
  queryFn: () => bridgeClient.backups.list(),
  networkMode: 'always',
  retry: false,
});

/** Every pairing's copies, newest first. Call it only while connected. */
export const usePcCopies = () => useQuery(COPIES);

export const planRestoreFromPc = async (copy: BackupCopy): Promise<RestorePlan> =>
  planRestoreFrom(new TextDecoder().decode(await bridgeClient.backups.fetch(copy)));

const isConnected = () => bridgeClient.getState().status === 'connected';

const settingsNow = () =>
  BACKED_UP_SETTINGS.map((key) => useDatabases.getState().player?.saved[key]).join();

let erased = false;
let turn: Promise<unknown> = Promise.resolve();

async function copyIfChanged(): Promise<void> {
  if (erased || !isConnected()) return;
  const records = await readRecords();
  const digest = bytesToHex(sha256(utf8ToBytes(JSON.stringify(records))));
  const { settings: _settings, ...lists } = records;
  const needless = (await queries.fetchQuery(COPIES)).some(({ own }) => own)
    ? digest === (await AsyncStorage.getItem(DIGEST_KEY))
    : // A new pairing's empty copy would be offered ahead of the one with the records in it.
      Object.values(lists).every((rows) => rows.length === 0);
  if (needless) return;
  await bridgeClient.backups.store(utf8ToBytes(backupText({ createdAt: Date.now(), records })));
  await AsyncStorage.setItem(DIGEST_KEY, digest);
  await queries.invalidateQueries(COPIES);
}

/** Copies the records soon after each change and on each connection. Returns its own undo. */
export function keepCopyOnPc(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let connected = isConnected();
  let failing = false;
  let settings = settingsNow();

  function failed(error: unknown): void {
    // A lost link is shown already, and the next connection makes the copy.
    if (failing || !isConnected()) return;
    failing = true;
    announce(`Not backed up to the PC. ${explainFailure(error)}`, { failure: true });
  }
  function copyNow(): void {
    clearTimeout(timer);
    timer = undefined;
    turn = turn.then(copyIfChanged).then(() => (failing = false), failed);
  }

  const leaveChanges = queries.getMutationCache().subscribe((event) => {
    const done = event.type === 'updated' && event.action.type === 'success';
    if (!done || event.mutation.options.mutationKey?.[0] !== RECORDS_KEY) return;
    // Most writes only remember a form, which is not worth reading every record for.
    const tables = event.mutation.meta?.tables as Resource['tables'] | undefined;
    if (tables?.every((table) => table === preferences) && settings === settingsNow()) return;
    settings = settingsNow();
    timer ??= setTimeout(copyNow, GATHER_MS);
  });
  const leaveLink = bridgeClient.subscribe(() => {
    if (!connected && isConnected()) copyNow();
    connected = isConnected();
  });
  // A hidden page's timer may never run.
  const hiding = AppState.addEventListener('change', () => timer && copyNow());

  return () => {
    clearTimeout(timer);
    leaveChanges();
    leaveLink();
    hiding.remove();
  };
}

/** Deletes this pairing's copies, ahead of its records. False if the player would rather wait. */
export async function erasePcCopies(): Promise<boolean> {
  if (!servedBy || !preferenceValue(pairingPreference)) return true;
  erased = true;
  await turn;
  erased = await bridgeClient.backups.deleteOwn().then(
    () => true,
    () =>
      ask({
        title: 'Leave the backups on the PC?',
        message:
          'The bridge did not delete them. Start it and try again, or erase this device only.',
        yes: 'Erase here only',
        destructive: true,
      }),
  );
  if (erased) await AsyncStorage.removeItem(DIGEST_KEY);
  return erased;
}
