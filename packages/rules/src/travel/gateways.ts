import type { Location, TravelTable } from '@companion/shared/market';
import type { OrbitDistance } from './orbit-distances';
import { cruiseMinutes } from './time';

export interface Gateway {
  orbitId: string;
  systemId: string;
  /** The gateway's station, or its system where no station is known. */
  locationId: string;
}

export interface Jump {
  entry: Gateway;
  exit: Gateway;
}

/** The jumps that lead from an orbit to another system's, in order; null if none do. */
export type JumpFinder = (
  from: { systemId: string; orbitId: string | null },
  to: { systemId: string; orbitId: string | null },
) => Jump[] | null;

interface Chain {
  jumps: Jump[];
  minutes: number;
}

function jumpsBySystem(
  locations: readonly Location[],
  pairs: TravelTable['gateways'],
  avoided: readonly string[],
) {
  const gateways = new Map<string, Gateway>();
  for (const { id, kind, orbitId, systemId } of locations) {
    if (orbitId === null) continue;
    const known = gateways.get(orbitId);
    if (!known || (kind === 'station' && known.locationId === systemId)) {
      gateways.set(orbitId, { orbitId, systemId, locationId: kind === 'station' ? id : systemId });
    }
  }
  const jumps = new Map<string, Jump[]>();
  const add = (entry?: Gateway, exit?: Gateway) => {
    if (!entry || !exit || entry.systemId === exit.systemId) return;
    if (avoided.includes(exit.systemId)) return;
    const leaving = jumps.get(entry.systemId) ?? [];
    if (leaving.some((jump) => jump.entry === entry && jump.exit === exit)) return;
    jumps.set(entry.systemId, [...leaving, { entry, exit }]);
  };
  for (const { fromOrbitId, toOrbitId } of pairs) {
    add(gateways.get(fromOrbitId), gateways.get(toOrbitId));
    add(gateways.get(toOrbitId), gateways.get(fromOrbitId));
  }
  return jumps;
}

/** No chain enters an `avoided` system, though one may start there. */
export function jumpFinder(
  locations: readonly Location[],
  pairs: TravelTable['gateways'],
  distance: OrbitDistance,
  avoided: readonly string[],
): JumpFinder {
  const leaving = jumpsBySystem(locations, pairs, avoided);
  const minutesBetween = (from: string | null, to: string | null) =>
    cruiseMinutes(distance(from, to).gm, 0);
  const chainsByFirstJump = new Map<Jump, Map<string, Chain[]>>();

  /** The quickest chain from one jump to every other, by the system that it ends in. */
  function chainsFrom(first: Jump): Map<string, Chain[]> {
    const best = new Map([[first, { jumps: [first], minutes: cruiseMinutes(0, 1) }]]);
    const open = [first];
    for (const last of open) {
      const chain = best.get(last)!;
      for (const next of leaving.get(last.exit.systemId) ?? []) {
        const crossing = minutesBetween(last.exit.orbitId, next.entry.orbitId);
        const minutes = chain.minutes + crossing + cruiseMinutes(0, 1);
        if (minutes >= (best.get(next)?.minutes ?? Infinity)) continue;
        best.set(next, { jumps: [...chain.jumps, next], minutes });
        open.push(next);
      }
    }
    const bySystem = new Map<string, Chain[]>();
    for (const [{ exit }, chain] of best) {
      bySystem.set(exit.systemId, [...(bySystem.get(exit.systemId) ?? []), chain]);
    }
    chainsByFirstJump.set(first, bySystem);
    return bySystem;
  }

  return (from, to) => {
    let quickest: Jump[] | null = null;
    let least = Infinity;
    for (const first of leaving.get(from.systemId) ?? []) {
      const chains = (chainsByFirstJump.get(first) ?? chainsFrom(first)).get(to.systemId) ?? [];
      for (const { jumps, minutes } of chains) {
        const total =
          minutesBetween(from.orbitId, first.entry.orbitId) +
          minutes +
          minutesBetween(jumps[jumps.length - 1]!.exit.orbitId, to.orbitId);
        if (total < least) {
          quickest = jumps;
          least = total;
        }
      }
    }
    return quickest;
  };
}
