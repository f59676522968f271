import type { TravelTable } from '@companion/shared/market';

/** The provider has no figures below the orbit: planet to moon, or station to outpost. */
export const INSIDE_ORBIT_GM = 0.15;
/** A typical crossing of a system, for one whose table is missing altogether. */
export const TYPICAL_CROSSING_GM = 40;

export interface Stretch {
  gm: number;
  guessed: boolean;
}

export type OrbitDistance = (fromOrbitId: string | null, toOrbitId: string | null) => Stretch;

const NO_ROW: ReadonlyMap<string, number> = new Map();

/** Distances between two orbits of one system, with the gaps in the table filled. */
export function orbitDistances(distances: TravelTable['distances']): OrbitDistance {
  const rows = new Map<string, Map<string, number>>();
  const rowOf = (orbitId: string) =>
    rows.get(orbitId) ?? rows.set(orbitId, new Map()).get(orbitId)!;
  for (const { fromOrbitId, toOrbitId, gm } of distances) {
    // A zero between two different orbits is the provider's way of not knowing.
    if (!(gm > 0) || fromOrbitId === toOrbitId) continue;
    rowOf(fromOrbitId).set(toOrbitId, gm);
    const reverse = rowOf(toOrbitId);
    if (!reverse.has(fromOrbitId)) reverse.set(fromOrbitId, gm);
  }

  return (fromOrbitId, toOrbitId) => {
    if (fromOrbitId !== null && fromOrbitId === toOrbitId) {
      return { gm: INSIDE_ORBIT_GM, guessed: false };
    }
    const from = rows.get(fromOrbitId ?? '') ?? NO_ROW;
    const gm = from.get(toOrbitId ?? '');
    if (gm !== undefined) return { gm, guessed: false };
    return { gm: guessGm(from, rows.get(toOrbitId ?? '') ?? NO_ROW), guessed: true };
  };
}

/** The shortest way round through a third orbit, which errs long: the safe side for fuel. */
function guessGm(from: ReadonlyMap<string, number>, to: ReadonlyMap<string, number>): number {
  let detour = Infinity;
  for (const [orbitId, gm] of from) detour = Math.min(detour, gm + (to.get(orbitId) ?? Infinity));
  if (detour < Infinity) return detour;
  const known = [...from.values(), ...to.values()];
  if (known.length === 0) return TYPICAL_CROSSING_GM;
  return Math.ceil(known.reduce((sum, gm) => sum + gm) / known.length);
}
