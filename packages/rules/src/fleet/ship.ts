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

/** A fleet, in the records' order. Ships that would share a name are numbered: RAFT, RAFT 2. */
export function ownedShips(records: readonly ShipRecord[]): OwnedShip[] {
  const ships = records.map(ownedShip);
  const given = new Set(ships.map(({ name }) => name));
  const lastNumbers = new Map<string, number>();
  return ships.map((ship) => {
    let number = (lastNumbers.get(ship.name) ?? 0) + 1;
    while (number > 1 && given.has(`${ship.name} ${number}`)) number++;
    lastNumbers.set(ship.name, number);
    return number === 1 ? ship : { ...ship, name: `${ship.name} ${number}` };
  });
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
