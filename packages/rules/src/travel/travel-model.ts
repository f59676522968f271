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
  const chart: Chart = { spotOf, distance, anyJumps: finderAvoiding([]), avoiding };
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
  avoiding: TravelModel['avoiding'];
}

function modelOver(chart: Chart, jumpsBetween: JumpFinder): TravelModel {
  const { spotOf, distance, anyJumps, avoiding } = chart;

  function joins(fromId: string, toId: string): boolean {
    if (jumpsBetween === anyJumps) return true;
    const [from, to] = [spotOf(fromId).systemId, spotOf(toId).systemId];
    if (from === null || to === null || from === to) return true;
    const start = { systemId: from, orbitId: null };
    const end = { systemId: to, orbitId: null };
    return jumpsBetween(start, end) !== null || anyJumps(start, end) === null;
  }

  function path(fromId: string, toId: string): TravelStep[] {
    const from = spotOf(fromId);
    const to = spotOf(toId);
    if (from.placeId === to.placeId) return [];
    if (from.systemId === null || to.systemId === null || from.systemId === to.systemId) {
      return [{ kind: 'flight', fromId, toId, ...distance(from.orbitId, to.orbitId) }];
    }
    const jumps = jumpsBetween(
      { systemId: from.systemId, orbitId: from.orbitId },
      { systemId: to.systemId, orbitId: to.orbitId },
    );
    if (!jumps) return unchartedPath([fromId, from.systemId, to.systemId, toId]);

    const steps: TravelStep[] = [];
    let at = { locationId: fromId, orbitId: from.orbitId };
    const flyTo = (locationId: string, orbitId: string | null) => {
      if (spotOf(at.locationId).placeId === spotOf(locationId).placeId) return;
      const stretch = distance(at.orbitId, orbitId);
      steps.push({ kind: 'flight', fromId: at.locationId, toId: locationId, ...stretch });
    };
    for (const { entry, exit } of jumps) {
      flyTo(entry.locationId, entry.orbitId);
      const ends = { fromId: entry.locationId, toId: exit.locationId };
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

  return {
    path,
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
