import type { Location, TerminalFacts } from '@companion/shared/market';
import { z } from 'zod';
import { amount, flag, id, name, optionalName } from './fields';
import { idIn } from './ids';
import { flawed, type RowReader } from './reader';

const locatedRow = z.object({
  id,
  name,
  is_available_live: flag,
  id_star_system: amount,
  star_system_name: optionalName,
  id_planet: amount,
  planet_name: optionalName,
  id_moon: amount,
  moon_name: optionalName,
  id_orbit: amount,
});

const terminalRow = locatedRow.extend({
  id_star_system: id,
  nickname: optionalName,
  type: optionalName,
  max_container_size: amount,
  has_loading_dock: flag,
  has_freight_elevator: flag,
  is_auto_load: flag,
  id_space_station: amount,
  space_station_name: optionalName,
  id_city: amount,
  city_name: optionalName,
  id_outpost: amount,
  outpost_name: optionalName,
});

type LocatedRow = z.infer<typeof locatedRow>;
type TerminalRow = z.infer<typeof terminalRow>;
type Site = NonNullable<Location['site']>;

const SERVICES = new Map<string | null, TerminalFacts['service']>([
  ['commodity', 'commodity'],
  ['fuel', 'fuel'],
  ['vehicle_buy', 'shipSale'],
  ['vehicle_rent', 'shipRental'],
  ['commodity_raw', 'ore'],
  ['refinery', 'refinery'],
]);

const PLACE_LISTS = [
  ['space_stations', 'space'],
  ['cities', 'city'],
  ['outposts', 'outpost'],
] as const;

/** The first row to name a location decides where it hangs, since later ones can disagree. */
class LocationTree {
  readonly byId = new Map<string, Location>();

  /** The row's moon, or failing that its planet or its system. */
  body(row: LocatedRow): Location {
    const systemId = idIn('system', row.id_star_system);
    let body = this.byId.get(systemId);
    if (!body) {
      const name = row.star_system_name ?? 'Unnamed system';
      body = { id: systemId, kind: 'system', name, parentId: null, systemId, orbitId: null };
      this.byId.set(systemId, body);
    }
    if (row.id_planet && row.planet_name) {
      // A planet's own orbit shares its number; the row's may be one of its Lagrange points.
      const orbit = row.id_planet;
      body = this.under(body, idIn('planet', row.id_planet), 'planet', row.planet_name, orbit);
    }
    if (row.id_moon && row.moon_name) {
      body = this.under(body, idIn('moon', row.id_moon), 'moon', row.moon_name, row.id_orbit);
    }
    return body;
  }

  place(row: LocatedRow, site: Site, number: number, name: string): Location {
    const id = idIn(site === 'space' ? 'station' : site, number);
    const place = this.under(this.body(row), id, 'station', name, row.id_orbit);
    place.site = site;
    return place;
  }

  terminal(row: TerminalRow): void {
    const id = idIn('terminal', row.id);
    this.under(this.homeOf(row), id, 'terminal', row.name, row.id_orbit).terminal = {
      shortName: row.nickname ?? row.name,
      service: SERVICES.get(row.type) ?? 'item',
      maxBoxScu: row.max_container_size || null,
      hasLoadingDock: row.has_loading_dock,
      hasLoadingService: row.is_auto_load,
      hasFreightElevator: row.has_freight_elevator,
    };
  }

  /** A station above a city names both, and the terminal is on the station. */
  private homeOf(row: TerminalRow): Location {
    if (row.id_space_station && row.space_station_name) {
      return this.place(row, 'space', row.id_space_station, row.space_station_name);
    }
    if (row.id_city && row.city_name) return this.place(row, 'city', row.id_city, row.city_name);
    if (row.id_outpost && row.outpost_name) {
      return this.place(row, 'outpost', row.id_outpost, row.outpost_name);
    }
    return this.body(row);
  }

  private under(parent: Location, id: string, kind: Location['kind'], name: string, orbit: number) {
    let location = this.byId.get(id);
    if (!location) {
      const orbitId = orbit ? idIn('orbit', orbit) : parent.orbitId;
      location = { id, kind, name, parentId: parent.id, systemId: parent.systemId, orbitId };
      this.byId.set(id, location);
    }
    return location;
  }
}

export async function readLocations(reader: RowReader): Promise<Location[]> {
  const [terminals, moons, ...places] = await Promise.all([
    reader.rows('terminals', terminalRow),
    reader.rows('moons', locatedRow, { optional: true }),
    ...PLACE_LISTS.map(([resource]) => reader.rows(resource, locatedRow, { optional: true })),
  ]);
  const tree = new LocationTree();
  const live = terminals.filter((row) => row.is_available_live);
  if (live.length === 0) throw flawed('empty', 'terminals');
  // Trade terminals go first because their rows are the best kept.
  for (const row of live) if (row.type === 'commodity') tree.terminal(row);
  for (const row of live) if (row.type !== 'commodity') tree.terminal(row);

  // Contracts also lead to moons and places that have no terminal.
  const inGame = (row: LocatedRow) =>
    row.is_available_live && tree.byId.has(idIn('system', row.id_star_system));
  for (const row of moons.filter(inGame)) {
    tree.body({ ...row, id_moon: row.id, moon_name: row.name });
  }
  PLACE_LISTS.forEach(([, site], list) => {
    for (const row of places[list]!.filter(inGame)) tree.place(row, site, row.id, row.name);
  });
  return [...tree.byId.values()];
}

export const terminalIdsIn = (locations: readonly Location[]): Set<string> =>
  new Set(locations.filter(({ kind }) => kind === 'terminal').map(({ id }) => id));
