import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** A market as the provider's reply bodies, by resource. Undefined where it has none. */
export type ReplyFiles = (resource: string) => string | undefined;

export type Row = Record<string, string | number | null>;

/** Every list that the adapter reads. One such as `items_prices` is answered from its `_all` list. */
export const RESOURCES = [
  'terminals',
  'moons',
  'space_stations',
  'cities',
  'outposts',
  'commodities',
  'commodities_prices_all',
  'vehicles',
  'orbits_distances',
  'jump_points',
  'fuel_prices_all',
  'items',
  'items_prices_all',
  'vehicles_purchases_prices_all',
  'vehicles_rentals_prices_all',
  'commodities_raw_prices_all',
];

export const replyBody = (data: unknown, status = 'ok', httpCode = 200): string =>
  JSON.stringify({ status, http_code: httpCode, data, message: '' });

export function rowsOf(files: ReplyFiles, resource: string): Row[] {
  try {
    return JSON.parse(files(resource) ?? '{}').data || [];
  } catch (cause) {
    throw new Error(`${resource}.json is not JSON.`, { cause });
  }
}

/** Builds each body once. */
export function remembered(files: ReplyFiles): ReplyFiles {
  const bodies = new Map<string, string | undefined>();
  return (resource) => {
    if (!bodies.has(resource)) bodies.set(resource, files(resource));
    return bodies.get(resource);
  };
}

export const filesIn = (folder: string): ReplyFiles =>
  remembered((resource) => {
    const path = join(folder, `${resource}.json`);
    // TextDecoder drops the byte-order mark that Windows tools put on a saved reply.
    return existsSync(path) ? new TextDecoder().decode(readFileSync(path)) : undefined;
  });

/** Writes a market where `replay --market` can read it. */
export function saveFiles(files: ReplyFiles, folder: string): void {
  mkdirSync(folder, { recursive: true });
  for (const resource of RESOURCES) {
    const body = files(resource);
    if (body !== undefined) writeFileSync(join(folder, `${resource}.json`), body);
  }
}

/** The body that the provider would send for one request: a whole list, or the rows asked for. */
export function answer(
  files: ReplyFiles,
  resource: string,
  params: Record<string, string | number>,
): string | undefined {
  const list = resource.endsWith('_prices') ? `${resource}_all` : resource;
  const wanted = Object.entries(params);
  if (wanted.length === 0 || files(list) === undefined) return files(list);
  const rows = rowsOf(files, list).filter((row) =>
    wanted.every(([field, value]) => String(row[field]) === String(value)),
  );
  return replyBody(rows.length > 0 ? rows : null);
}
