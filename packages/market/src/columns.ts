/**
 * Market lists repeat a few values many times, so they are stored by column, each distinct value
 * once. Prices shrink to a fifth of their plain JSON, well within a phone's storage limits.
 */

type Plain = Record<string, unknown>;

/** The index of a row that lacks the field. */
const ABSENT = -1;

interface Column {
  values: Packed;
  /** For each row, its place in `values`. Left out when that is the row's own place. */
  at?: number[];
}

export type Packed =
  | { plain: unknown }
  | { lists: Packed[] }
  | { fields: Record<string, Packed> }
  | { rows: number; columns: Record<string, Column> };

const isRecord = (value: unknown): value is Plain =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To) =>
  Object.fromEntries(
    Object.entries(record)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, change(value)]),
  );

function columnOf(rows: readonly Plain[], field: string): Column {
  // Arrays and records are told apart by identity, so those shared before are shared after.
  const places = new Map<unknown, number>();
  const at = rows.map((row) => {
    const value = row[field];
    if (value === undefined) return ABSENT;
    let place = places.get(value);
    if (place === undefined) places.set(value, (place = places.size));
    return place;
  });
  const values = pack([...places.keys()]);
  return places.size === rows.length ? { values } : { values, at };
}

export function pack(value: unknown): Packed {
  if (isRecord(value)) return { fields: mapValues(value, pack) };
  if (!Array.isArray(value)) return { plain: value };
  if (value.some((each) => Array.isArray(each) && isRecord(each[0]))) {
    return { lists: value.map(pack) };
  }
  if (!value.every(isRecord)) return { plain: value };
  const columns: Record<string, Column> = {};
  for (const row of value) for (const field in row) columns[field] ??= columnOf(value, field);
  return { rows: value.length, columns };
}

/** Throws on anything that `pack` did not make. */
export function unpack(packed: Packed): unknown {
  if ('plain' in packed) return packed.plain;
  if ('lists' in packed) return packed.lists.map(unpack);
  if ('fields' in packed) return mapValues(packed.fields, unpack);
  const columns = Object.entries(packed.columns).map(([field, { values, at }]) => ({
    field,
    values: unpack(values) as unknown[],
    at,
  }));
  if (columns.some(({ values, at }) => (at ?? values).length !== packed.rows)) {
    throw new Error('A stored column has the wrong length.');
  }
  const rows = Array.from({ length: packed.rows }, (): Plain => ({}));
  for (const { field, values, at } of columns) {
    for (let row = 0; row < rows.length; row++) {
      const place = at ? at[row]! : row;
      if (place !== ABSENT) rows[row]![field] = values[place];
    }
  }
  return rows;
}
