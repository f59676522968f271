import { RECORDED_AT, recording } from './needs';
import {
  filesIn,
  remembered,
  replyBody,
  rowsOf,
  type ReplyFiles,
  type Row,
} from './provider-files';

const link = (from: Row, to: Row): Row => ({
  id_star_system_origin: from.id_star_system!,
  id_star_system_destination: to.id_star_system!,
  id_orbit_origin: from.id_orbit!,
  id_orbit_destination: to.id_orbit!,
});

function withMissing(recorded: Row[], derived: Row[]): Row[] {
  const key = (row: Row) => `${row.id_orbit_origin} ${row.id_orbit_destination}`;
  // Where both have a pair, the later entry wins: the recorded one.
  return [...new Map([...derived, ...recorded].map((row) => [key(row), row])).values()];
}

function distancesFrom(pairs: Record<string, number>, terminals: Row[]): Row[] {
  const byId = new Map(terminals.map((row) => [String(row.id), row]));
  return Object.entries(pairs).flatMap(([pair, gm]) => {
    const [a, b] = pair.split('_').map((id) => byId.get(id));
    if (!a?.id_orbit || !b?.id_orbit || a.id_orbit === b.id_orbit) return [];
    if (a.id_star_system !== b.id_star_system) return [];
    return [link(a, b), link(b, a)].map((row) => ({ ...row, distance: String(gm) }));
  });
}

/** A gateway is named after the system it leads to: "Pyro Gateway (Stanton system)". */
function jumpsAmong(terminals: Row[]): Row[] {
  const orbits = new Map(terminals.map((row) => [String(row.orbit_name), row]));
  return [...orbits].flatMap(([name, near]) => {
    const [, there, here] = /^(.+) Gateway \((.+) system\)$/.exec(name) ?? [];
    const far = orbits.get(`${here} Gateway (${there} system)`);
    return far ? [link(near, far)] : [];
  });
}

/**
 * The replies saved in a folder. Where it has `derived/`, the lists that nobody recorded whole
 * (distances outside Stanton, three jump points, ship prices) are completed from there.
 */
export function recordedFiles(folder = recording('market')): ReplyFiles {
  const saved = filesIn(folder);
  return remembered((resource) => {
    const shipPrices = resource === 'vehicles_purchases_prices_all' && saved('derived/ship_prices');
    if (shipPrices && !saved(resource)) {
      const date_modified = RECORDED_AT / 1000;
      return replyBody(JSON.parse(shipPrices).map((row: Row) => ({ ...row, date_modified })));
    }
    const isTravel = resource === 'orbits_distances' || resource === 'jump_points';
    const pairs = isTravel && saved('derived/terminal_pair_distances');
    if (!pairs) return saved(resource);
    const terminals = rowsOf(saved, 'terminals');
    const derived =
      resource === 'jump_points'
        ? jumpsAmong(terminals)
        : distancesFrom(JSON.parse(pairs), terminals);
    return replyBody(withMissing(rowsOf(saved, resource), derived));
  });
}
