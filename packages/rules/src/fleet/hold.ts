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
  const hulls = ships
    .filter(({ hull, cargoScu }) => !leftOutReason(hull) && cargoScu >= 1)
    .map(({ id, name, cargoScu, maxBoxScu }) => ({
      shipId: id,
      name,
      cargoScu: Math.floor(cargoScu),
      maxBoxScu,
    }));
  const largestBox = Math.max(...hulls.map(({ maxBoxScu }) => maxBoxScu ?? Infinity));
  return {
    shipId: null,
    name: 'Whole fleet',
    cargoScu: hulls.reduce((total, hull) => total + hull.cargoScu, 0),
    maxBoxScu: Number.isFinite(largestBox) ? largestBox : null,
    needsLoadingDock: false,
    hulls,
    leftOut,
  };
}
