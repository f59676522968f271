import type { Location, TravelTable } from '@companion/shared/market';
import type { OrbitDistance } from './orbit-distances';
import type { Spot } from './spots';
import { cruiseMinutes } from './time';

export interface Gateway {
  orbitId: string;
  systemId: string;
  /** The gateway's station, or its system where no station is known. */
  placeId: string;
}

export interface Jump {
  entry: Gateway;
  exit: Gateway;
}

/** The quickest way from an orbit to another system's; null if no jumps lead there. */
export type JumpFinder = (from: Spot, to: Spot) => Chain | null;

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
    if (!known || (kind === 'station' && known.placeId === systemId)) {
      gateways.set(orbitId, { orbitId, systemId, placeId: kind === 'station' ? id : systemId });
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
  const minutesBetween = (from: Spot | Gateway, to: Spot | Gateway) =>
    from.placeId === to.placeId ? 0 : cruiseMinutes(distance(from.orbitId, to.orbitId).gm, 0);
  const chainsByFirstJump = new Map<Jump, Map<string, Chain[]>>();

  /** The quickest chain from one jump to every other, by the system that it ends in. */
  function chainsFrom(first: Jump): Map<string, Chain[]> {
    const best = new Map([[first, { jumps: [first], minutes: cruiseMinutes(0, 1) }]]);
    const open = [first];
    for (const last of open) {
      const chain = best.get(last)!;
      for (const next of leaving.get(last.exit.systemId) ?? []) {
        const crossing = minutesBetween(last.exit, next.entry);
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

  const arrivalsBySpot = new Map<Spot, Map<string, Chain[]>>();

  /** The quickest chain from a spot to each gateway of a system, with the flight to its first. */
  function arrivals(from: Spot, systemId: string): Chain[] {
    const byLastJump = new Map<Jump, Chain>();
    for (const first of leaving.get(from.systemId ?? '') ?? []) {
      const toGateway = minutesBetween(from, first.entry);
      const chains = (chainsByFirstJump.get(first) ?? chainsFrom(first)).get(systemId) ?? [];
      for (const { jumps, minutes } of chains) {
        const last = jumps[jumps.length - 1]!;
        if (toGateway + minutes >= (byLastJump.get(last)?.minutes ?? Infinity)) continue;
        byLastJump.set(last, { jumps, minutes: toGateway + minutes });
      }
    }
    return [...byLastJump.values()];
  }

  return (from, to) => {
    const { systemId } = to;
    if (systemId === null) return null;
    let known = arrivalsBySpot.get(from);
    if (!known) arrivalsBySpot.set(from, (known = new Map()));
    if (!known.has(systemId)) known.set(systemId, arrivals(from, systemId));
    let quickest: Chain | null = null;
    for (const { jumps, minutes: toGateway } of known.get(systemId)!) {
      const minutes = toGateway + minutesBetween(jumps[jumps.length - 1]!.exit, to);
      if (!quickest || minutes < quickest.minutes) quickest = { jumps, minutes };
    }
    return quickest;
  };
}
