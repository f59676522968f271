import { groupBy } from '@companion/shared/groups';
import type { Location, TravelTable } from '@companion/shared/market';
import { orbitDistances } from '../travel/orbit-distances';
import { embed } from './embed';
import { ORIGIN, type Point } from './geometry';
import { landmarkAt } from './landmarks';

/** A planet with its moons, a gateway, or a lone station, in gigametres from the star. */
export interface Orbit extends Point {
  id: string;
  name: string;
  kind: 'planet' | 'gateway' | 'station';
}

export interface ChartedSystem {
  id: string;
  name: string;
  orbits: ReadonlyMap<string, Orbit>;
}

/** Where a ship parks. The terminals of one station share it. */
export interface ChartedPlace {
  id: string;
  name: string;
  system: ChartedSystem;
  orbit: Orbit;
}

export interface Chart {
  /** Takes a location of any kind. Null where nothing says where it is. */
  placeOf(locationId: string): ChartedPlace | null;
  /** The location's system, or with none given the one that has the most locations. */
  systemOf(locationId: string | null): ChartedSystem | null;
}

/** As pilots say them: "ARC-L1", "Pyro Gateway", "Shubin SAL-2". */
const mapName = ({ name, terminal }: Location) =>
  (terminal?.shortName ?? name).replace(
    /^(\w+-L\d) .*| \(.*\)$| Mining \w+(?= )| Research Outpost$/,
    '$1',
  );

function middleOf(points: readonly Point[]): Point {
  const mean = (axis: keyof Point) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: mean('x'), y: mean('y') };
}

/** Lays each system out from the provider's distances, when it is first asked for. */
export function createChart(locations: readonly Location[], table: TravelTable): Chart {
  const byId = new Map(locations.map((location) => [location.id, location]));
  const members = groupBy(locations, ({ systemId }) => systemId);
  const largest = [...members].sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
  const gateways = new Set(table.gateways.flatMap((pair) => [pair.fromOrbitId, pair.toOrbitId]));
  const stretch = orbitDistances(table.distances);
  const reported = (a: string, b: string) => {
    const { gm, guessed } = stretch(a, b);
    return guessed ? null : gm;
  };

  function layOut(systemId: string): ChartedSystem {
    const name = byId.get(systemId)?.name ?? '';
    const heads = new Map<string, Location>();
    for (const kind of ['terminal', 'moon', 'station', 'planet']) {
      // The last to be set stands: a planet, or else the first station.
      for (const each of [...members.get(systemId)!].reverse()) {
        if (each.kind === kind && each.orbitId !== null) heads.set(each.orbitId, each);
      }
    }
    const fixed = new Map<string, Point>();
    for (const [id, head] of heads) {
      const at = landmarkAt(name, mapName(head));
      if (at) fixed.set(id, at);
    }
    const points = embed([...heads.keys()], reported, fixed);
    const star = fixed.size > 0 ? ORIGIN : middleOf([...points.values()]);
    const orbits = new Map<string, Orbit>();
    for (const [id, { x, y }] of points) {
      const head = heads.get(id)!;
      const kind = head.kind === 'planet' ? 'planet' : gateways.has(id) ? 'gateway' : 'station';
      orbits.set(id, { id, name: mapName(head), kind, x: x - star.x, y: y - star.y });
    }
    return { id: systemId, name, orbits };
  }

  const systems = new Map<string, ChartedSystem>();
  function systemOf(locationId: string | null): ChartedSystem | null {
    const id = locationId === null ? largest : byId.get(locationId)?.systemId;
    if (id === undefined) return null;
    return systems.get(id) ?? systems.set(id, layOut(id)).get(id)!;
  }

  function placeOf(locationId: string): ChartedPlace | null {
    const location = byId.get(locationId);
    if (!location) return null;
    const parent = byId.get(location.parentId ?? '');
    const place = location.kind === 'terminal' && parent?.kind === 'station' ? parent : location;
    const system = systemOf(place.id)!;
    const orbit = system.orbits.get(place.orbitId ?? location.orbitId ?? '');
    return orbit ? { id: place.id, name: mapName(place), system, orbit } : null;
  }

  return { placeOf, systemOf };
}
