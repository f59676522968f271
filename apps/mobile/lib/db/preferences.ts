import { useMemo, useSyncExternalStore } from 'react';
import type { z } from 'zod';
import { create } from 'zustand';
import type { Sql } from './connection';
import { openedIn, useDatabases, type Databases, type Scope } from './databases';
import { saveRecords } from './records';
import { preferences } from './tables/preferences';

/** A setting, or the last values of a form. Never a secret: those go in `lib/storage/secrets`. */
export interface Preference<Value> {
  key: string;
  scope: Scope;
  /** The same text always gives the same object, so a value can be a hook's dependency. */
  decode(json: string | undefined): Value;
}

export function definePreference<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
  scope: Scope = 'device',
): Preference<Value> {
  let last: { json?: string; value: Value } = { value: initial };
  return {
    key,
    scope,
    decode(json) {
      if (json !== last.json) {
        const parsed = json === undefined ? undefined : schema.safeParse(JSON.parse(json));
        last = { json, value: parsed?.success ? parsed.data : initial };
      }
      return last.value;
    },
  };
}

/** Values on their way to disk, shown meanwhile so that a control answers at once. */
const useUnsaved = create<Record<string, string | undefined>>(() => ({}));

const savedJson = (state: Databases, { key, scope }: Preference<unknown>) =>
  openedIn(state, scope)?.saved[key];

export const preferenceValue = <Value>(preference: Preference<Value>): Value =>
  preference.decode(
    useUnsaved.getState()[preference.key] ?? savedJson(useDatabases.getState(), preference),
  );

/** Sets a preference as part of a larger transaction on the database of its scope. */
export async function writePreference<Value>(
  sql: Sql,
  { key }: Preference<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  const row = { key, value: JSON.stringify(value) };
  await sql
    .insert(preferences)
    .values(row)
    .onConflictDoUpdate({ target: preferences.key, set: row });
}

/** Resolves to false if it could not be saved, which the player has then been told. */
export async function setPreference<Value>(
  preference: Preference<Value>,
  value: NoInfer<Value>,
): Promise<boolean> {
  const { key, scope } = preference;
  const json = JSON.stringify(value);
  useUnsaved.setState({ [key]: json });
  const { ok } = await saveRecords((sql) => writePreference(sql, preference, value), scope);
  if (useUnsaved.getState()[key] === json) useUnsaved.setState({ [key]: undefined });
  return ok;
}

/** The value on disk, for a change that must not show before it is safe. */
export const useSavedPreference = <Value>(preference: Preference<Value>): Value =>
  preference.decode(useDatabases((state) => savedJson(state, preference)));

function onAnyPreference(listener: () => void): () => void {
  const undos = [useUnsaved.subscribe(listener), useDatabases.subscribe(listener)];
  return () => undos.forEach((undo) => undo());
}

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => Promise<boolean>] {
  const [get, set] = useMemo(
    () => [() => preferenceValue(preference), (value: Value) => setPreference(preference, value)],
    [preference],
  );
  return [useSyncExternalStore(onAnyPreference, get), set];
}
