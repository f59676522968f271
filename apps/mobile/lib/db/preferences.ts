import type { z } from 'zod';
import type { Sql } from './sql';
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

const savedJson = (state: Databases, { key, scope }: Preference<unknown>) =>
  openedIn(state, scope)?.saved[key];

const shownJson = (state: Databases, preference: Preference<unknown>) =>
  state.unsaved?.[preference.key] ?? savedJson(state, preference);

export const preferenceValue = <Value>(preference: Preference<Value>): Value =>
  preference.decode(shownJson(useDatabases.getState(), preference));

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

/** Shows only once it is on disk. False if it could not be saved, which the player has then been told. */
export async function savePreference<Value>(
  preference: Preference<Value>,
  value: NoInfer<Value>,
): Promise<boolean> {
  const resource = { tables: [preferences], scope: preference.scope };
  return (await saveRecords(resource, (sql) => writePreference(sql, preference, value))).ok;
}

/** Shows at once, and goes back if it cannot be saved. */
export async function setPreference<Value>(
  preference: Preference<Value>,
  value: NoInfer<Value>,
): Promise<boolean> {
  const { key } = preference;
  const json = JSON.stringify(value);
  const show = (text?: string) =>
    useDatabases.setState(({ unsaved }) => ({ unsaved: { ...unsaved, [key]: text } }));
  show(json);
  const ok = await savePreference(preference, value);
  if (useDatabases.getState().unsaved?.[key] === json) show();
  return ok;
}

/** The value on disk, for a change that must not show before it is safe. */
export const useSavedPreference = <Value>(preference: Preference<Value>): Value =>
  preference.decode(useDatabases((state) => savedJson(state, preference)));

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => Promise<boolean>] {
  const json = useDatabases((state) => shownJson(state, preference));
  return [preference.decode(json), (value) => setPreference(preference, value)];
}
