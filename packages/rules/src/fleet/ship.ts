import type { OwnedShip, ShipCorrections, ShipFigures, ShipRecord } from '@companion/shared/fleet';
import type { Hull } from '@companion/shared/market';

export const hullFigures = (hull: Hull): ShipFigures => ({
  cargoScu: hull.cargoScu,
  crewMin: hull.crewMin,
  crewMax: hull.crewMax,
  hardpoints: hull.hardpoints,
  fuelQuantumCapacity: hull.quantumFuel,
  fuelPerGm: hull.fuelPerGm,
  maxBoxScu: hull.maxBoxScu,
});

export const ownedShip = (record: ShipRecord): OwnedShip => ({
  ...record,
  ...hullFigures(record.hull),
  ...record.corrections,
  name: record.nickname || record.hull.name,
});

/** Keeps the typed figures that differ from the hull's. A blank one goes back to the hull's. */
export function correctionsFrom(
  hull: Hull,
  typed: Record<keyof ShipFigures, number | null>,
): ShipCorrections {
  const corrections: ShipCorrections = {};
  const figures = hullFigures(hull);
  for (const figure of Object.keys(figures) as (keyof ShipFigures)[]) {
    const value = typed[figure];
    if (value !== null && value !== figures[figure]) corrections[figure] = value;
  }
  return corrections;
}

/** A fleet always has an active ship: the chosen one, or else the first that can carry cargo. */
export const activeShipIn = (
  ships: readonly OwnedShip[],
  chosenId: string | null,
): OwnedShip | null =>
  ships.find(({ id }) => id === chosenId) ??
  ships.find(({ cargoScu, hull }) => cargoScu >= 1 && hull.category === 'ship' && !hull.concept) ??
  ships[0] ??
  null;
