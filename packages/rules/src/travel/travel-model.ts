import type { Location, TravelTable } from '@companion/shared/market';
import { jumpFinder, type JumpFinder } from './gateways';
import { orbitDistances, TYPICAL_CROSSING_GM, type OrbitDistance } from './orbit-distances';
import { spotFinder, type Spot } from './spots';
import { approachMinutes, cruiseMinutes } from './time';
import type { TravelModel, TravelStep, Trip } from './types';

const NO_TABLE: TravelTable = { distances: [], gateways: [], refuelTerminalIds: [] };

/** Without a table every distance between orbits is a guess, so the app still works offline. */
export function createTravelModel(
  locations: readonly Location[],
  table: TravelTable = NO_TABLE,
): TravelModel {
  const spotOf = spotFinder(locations);
  const distance = orbitDistances(table.distances);
  const systemIds = new Set(locations.map(({ systemId }) => systemId));
  const finderAvoiding = (ids: string[]) => jumpFinder(locations, table.gateways, distance, ids);
  const gatewayOrbitIds = new Set(
    table.gateways.flatMap((pair) => [pair.fromOrbitId, pair.toOrbitId]),
  );
  const chart: Chart = {
    spotOf,
    distance,
    anyJumps: finderAvoiding([]),
    gatewayOrbitIds,
    avoiding,
  };
  const whole = modelOver(chart, chart.anyJumps);
  let latest = { key: '', model: whole };

  function avoiding(ids: readonly string[]): TravelModel {
    const avoided = ids.filter((id) => systemIds.has(id));
    if (avoided.length === 0) return whole;
    const key = avoided.join();
    if (key !== latest.key) latest = { key, model: modelOver(chart, finderAvoiding(avoided)) };
    return latest.model;
  }
  return whole;
}

/** What all the models of one map share. */
interface Chart {
  spotOf: (id: string) => Spot;
  distance: OrbitDistance;
  anyJumps: JumpFinder;
  gatewayOrbitIds: Set<string | null>;
  avoiding: TravelModel['avoiding'];
}

function modelOver(chart: Chart, jumpsBetween: JumpFinder): TravelModel {
  const { spotOf, distance, anyJumps, gatewayOrbitIds, avoiding } = chart;

  function joins(fromId: string, toId: string): boolean {
    if (jumpsBetween === anyJumps) return true;
    const [from, to] = [spotOf(fromId), spotOf(toId)];
    if (from.systemId === to.systemId) return true;
    return jumpsBetween(from, to) !== null || anyJumps(from, to) === null;
  }

  function path(fromId: string, toId: string): TravelStep[] {
    const from = spotOf(fromId);
    const to = spotOf(toId);
    if (from.placeId === to.placeId) return [];
    if (from.systemId === null || to.systemId === null || from.systemId === to.systemId) {
      return [{ kind: 'flight', fromId, toId, ...distance(from.orbitId, to.orbitId) }];
    }
    const jumps = jumpsBetween(from, to)?.jumps;
    if (!jumps) return unchartedPath([fromId, from.systemId, to.systemId, toId]);

    const steps: TravelStep[] = [];
    let at = { placeId: fromId, orbitId: from.orbitId };
    const flyTo = (placeId: string, orbitId: string | null) => {
      if (spotOf(at.placeId).placeId === spotOf(placeId).placeId) return;
      const stretch = distance(at.orbitId, orbitId);
      steps.push({ kind: 'flight', fromId: at.placeId, toId: placeId, ...stretch });
    };
    for (const { entry, exit } of jumps) {
      flyTo(entry.placeId, entry.orbitId);
      const ends = { fromId: entry.placeId, toId: exit.placeId };
      steps.push({ kind: 'jump', ...ends, gm: 0, guessed: false });
      at = exit;
    }
    flyTo(toId, to.orbitId);
    steps[0]!.fromId = fromId;
    steps[steps.length - 1]!.toId = toId;
    return steps;
  }

  function between(fromId: string, toId: string): Trip {
    const steps = path(fromId, toId);
    const trip = { gm: 0, jumps: 0, minutes: 0, guessed: false };
    if (steps.length === 0) return trip;
    for (const { kind, gm, guessed } of steps) {
      trip.gm += gm;
      if (kind === 'jump') trip.jumps++;
      trip.guessed ||= guessed;
    }
    trip.minutes =
      approachMinutes(spotOf(fromId).inSpace) +
      cruiseMinutes(trip.gm, trip.jumps) +
      approachMinutes(spotOf(toId).inSpace);
    return trip;
  }

  function cruiseBetween(from: Spot, to: Spot): number {
    if (from.systemId === null || to.systemId === null || from.systemId === to.systemId) {
      return cruiseMinutes(distance(from.orbitId, to.orbitId).gm, 0);
    }
    return jumpsBetween(from, to)?.minutes ?? cruiseMinutes(2 * TYPICAL_CROSSING_GM, 1);
  }

  function minutesAmong(ids: readonly string[]) {
    const orbits = new Map<string, { number: number; cruises: number[] }>();
    const stops = ids.map(spotOf).map((spot) => {
      // The spots of one orbit share their figures, unless one of them is the gateway itself.
      const key = gatewayOrbitIds.has(spot.orbitId)
        ? spot.placeId
        : `${spot.systemId} ${spot.orbitId}`;
      if (!orbits.has(key)) orbits.set(key, { number: orbits.size, cruises: [] });
      const { number: orbit, cruises } = orbits.get(key)!;
      return { spot, orbit, cruises, approach: approachMinutes(spot.inSpace) };
    });
    return (fromAt: number, toAt: number) => {
      const from = stops[fromAt]!;
      const to = stops[toAt]!;
      if (from.spot.placeId === to.spot.placeId) return 0;
      const cruise = (from.cruises[to.orbit] ??= cruiseBetween(from.spot, to.spot));
      return from.approach + cruise + to.approach;
    };
  }

  return {
    path,
    minutesAmong,
    between,
    avoiding,
    joins,
    nearest: (fromId, candidateIds) =>
      [...candidateIds]
        .filter((id) => joins(fromId, id))
        .map((id) => ({ id, trip: between(fromId, id) }))
        .sort((a, b) => a.trip.minutes - b.trip.minutes),
  };
}

/** Two systems with no known gateway are taken to be one jump apart. */
function unchartedPath([start, entry, exit, end]: [string, string, string, string]): TravelStep[] {
  return [
    { kind: 'flight', fromId: start, toId: entry, gm: TYPICAL_CROSSING_GM, guessed: true },
    { kind: 'jump', fromId: entry, toId: exit, gm: 0, guessed: true },
    { kind: 'flight', fromId: exit, toId: end, gm: TYPICAL_CROSSING_GM, guessed: true },
  ];
}
