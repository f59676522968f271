import type { StopKind } from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import { fromGrains, toGrains } from './boxes';
import { cargoesOf, grainsAboard, makeStop, roomTakenBy, type Cargo, type HaulStop } from './cargo';
import { leavesWayToFinish, lowestPeak, wayToFinish } from './way-to-finish';

export interface HaulSetting {
  holdScu: number;
  /** Null lets the route begin anywhere. */
  start: string | null;
  /** Where nearness is judged from, if the start is not on the map. */
  lastKnown?: string | null;
  /** Gigametres between two different places, or null where that is not known. */
  distance(from: string, to: string): number | null;
  /** Whether `distance` can measure from this place. */
  isKnown(place: string): boolean;
}

export interface Step<Stop> {
  stop: Stop;
  /** Room in use after this stop, with what is reserved for unknown splits. */
  aboardScu: number;
}

export type StopOrder<Stop> =
  { fits: true; steps: Step<Stop>[] } | { fits: false; exceedsBy: number; load: string };

interface Task<Stop> {
  stop: Stop;
  cargo: Cargo;
  grains: number;
}

/** A place with its stops still to make, drops first. */
interface Site<Stop> {
  place: string;
  tasks: Task<Stop>[];
}

/** Farther than any real trip, so that places of unknown distance come last. */
const UNKNOWN_GM = Number.MAX_VALUE;

const isWaiting = ({ stop, cargo }: Task<HaulStop>) =>
  stop.kind === 'drop' && cargo.pickupsLeft > 0;

/**
 * Orders the stops that are not done: always the nearest next, among those that still leave a way
 * to finish. It finds an order whenever one exists, and otherwise the true shortfall.
 */
export function orderStops<Stop extends HaulStop>(
  stops: readonly Stop[],
  { holdScu, start, lastKnown, distance, isKnown }: HaulSetting,
): StopOrder<Stop> {
  const cargoByLoad = cargoesOf(stops);
  const cargoes = [...cargoByLoad.values()];
  const hold = toGrains(holdScu);
  const lowest = lowestPeak(cargoes);
  if (lowest.peak > hold) {
    return { fits: false, exceedsBy: fromGrains(lowest.peak - hold), load: lowest.load };
  }

  let aboard = grainsAboard(cargoes);
  let way: Cargo[] | null = null;

  function isAllowed({ stop, cargo, grains }: Task<Stop>): boolean {
    if (stop.kind === 'drop') return cargo.pickupsLeft === 0;
    const room = hold - aboard;
    const taken = roomTakenBy(cargo, grains);
    if (taken > room) return false;
    if (taken === 0 || (cargo.toCollect <= room && cargo.toCollect <= cargo.toDeliver)) return true;
    return leavesWayToFinish((way ??= wayToFinish(cargoes)), room, cargo, taken);
  }

  function stepsAt({ tasks }: Site<Stop>): Step<Stop>[] {
    const steps: Step<Stop>[] = [];
    for (let next; (next = tasks.findIndex(isAllowed)) >= 0;) {
      const { stop, cargo, grains } = tasks.splice(next, 1)[0]!;
      aboard += makeStop(cargo, stop.kind, grains);
      way = null;
      steps.push({ stop, aboardScu: fromGrains(aboard) });
    }
    return steps;
  }

  /** Of equally near places it takes one that no waiting drop will force a return to. */
  function nearest(sites: Site<Stop>[], here: string | null, bearing: string | null): Site<Stop> {
    let best: Site<Stop> | undefined;
    let bestGm = Infinity;
    let bestWaits = true;
    for (const site of sites) {
      // Asked first because a distance costs far more to work out.
      if (!site.tasks.some(isAllowed)) continue;
      let gm = UNKNOWN_GM;
      if (site.place === here) gm = -1;
      else if (site.place === bearing) gm = 0;
      else if (bearing !== null) gm = distance(bearing, site.place) ?? UNKNOWN_GM;
      if (gm > bestGm || (gm === bestGm && !bestWaits)) continue;
      const waits = site.tasks.some(isWaiting);
      if (gm === bestGm && waits) continue;
      best = site;
      bestGm = gm;
      bestWaits = waits;
    }
    return best!;
  }

  const sites = sitesOf(stops, cargoByLoad);
  const steps: Step<Stop>[] = [];
  let here = start;
  // From a place that is not on the map, nearness is judged from the last one that was.
  let bearing = start !== null && isKnown(start) ? start : (lastKnown ?? null);
  while (sites.length > 0) {
    const site = nearest(sites, here, bearing);
    const { place } = site;
    steps.push(...stepsAt(site));
    if (site.tasks.length === 0) sites.splice(sites.indexOf(site), 1);
    here = place;
    if (isKnown(place)) bearing = place;
  }
  return { fits: true, steps };
}

/** Done stops count toward the sites' order, so that ticking one never changes how ties fall. */
function sitesOf<Stop extends HaulStop>(
  stops: readonly Stop[],
  cargoByLoad: ReadonlyMap<string, Cargo>,
): Site<Stop>[] {
  const sites = [...groupBy(stops, (stop) => stop.place)].map(([place, here]) => {
    const left = (kind: StopKind) => here.filter((stop) => stop.kind === kind && !stop.done);
    const tasks = [...left('drop'), ...left('pickup')].map((stop) => ({
      stop,
      cargo: cargoByLoad.get(stop.load)!,
      grains: toGrains(stop.scu),
    }));
    return { place, tasks };
  });
  return sites.filter(({ tasks }) => tasks.length > 0);
}
