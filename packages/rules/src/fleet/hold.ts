import type { Hold, LeftOutReason, OwnedShip } from '@companion/shared/fleet';
import type { Hull } from '@companion/shared/market';

/** Why a hull cannot fly a route together with others, if it cannot. */
export function leftOutReason(hull: Hull): LeftOutReason | null {
  if (hull.concept) return 'concept';
  if (hull.category === 'ground') return 'ground vehicle';
  if (hull.category === 'addon') return 'add-on';
  return hull.needsLoadingDock ? 'needs a loading dock' : null;
}

/** Cargo comes in whole SCU, so a part of one carries nothing. */
export const holdOfShip = (ship: OwnedShip): Hold => ({
  shipId: ship.id,
  name: ship.name,
  cargoScu: Math.floor(ship.cargoScu),
  maxBoxScu: ship.maxBoxScu,
  needsLoadingDock: ship.hull.needsLoadingDock,
  leftOut: [],
});

export function holdOfFleet(ships: readonly OwnedShip[]): Hold {
  const leftOut = ships.flatMap(({ name, hull }) => {
    const reason = leftOutReason(hull);
    return reason ? [{ name, reason }] : [];
  });
  const holds = ships.filter(({ hull }) => !leftOutReason(hull)).map(holdOfShip);
  // The full total can be loaded only in boxes that every carrier takes.
  const boxes = holds.flatMap((hold) => (hold.cargoScu > 0 ? (hold.maxBoxScu ?? []) : []));
  return {
    shipId: null,
    name: 'Whole fleet',
    cargoScu: holds.reduce((total, hold) => total + hold.cargoScu, 0),
    maxBoxScu: boxes.length > 0 ? Math.min(...boxes) : null,
    needsLoadingDock: false,
    leftOut,
  };
}
