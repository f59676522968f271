import type { OwnedShip, ShipFigures, ShipRecord } from '@companion/shared/fleet';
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

/** A fleet always has an active ship: the chosen one, or else the first that can carry cargo. */
export const activeShipIn = (
  ships: readonly OwnedShip[],
  chosenId: string | null,
): OwnedShip | null =>
  ships.find(({ id }) => id === chosenId) ??
  ships.find(({ cargoScu, hull }) => cargoScu >= 1 && hull.category === 'ship' && !hull.concept) ??
  ships[0] ??
  null;
