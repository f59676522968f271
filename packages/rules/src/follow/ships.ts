import { plainWords } from '@companion/shared/search';
import type { Situation } from './types';

/** The log and the provider order a hull's words differently: "Starlifter C2", "C2 Starlifter". */
const hullKey = (name: string) => plainWords(name).split(' ').sort().join(' ');

/** The fleet's ship of a logged hull: of several, the active one. */
export function ownedShip(
  hull: string,
  { ships, activeShipId }: Pick<Situation, 'ships' | 'activeShipId'>,
): Situation['ships'][number] | undefined {
  const owned = ships.filter((ship) => hullKey(ship.hull.name) === hullKey(hull));
  return owned.find(({ id }) => id === activeShipId) ?? owned[0];
}
