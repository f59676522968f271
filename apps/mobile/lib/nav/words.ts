import type { OwnedShip } from '@companion/shared/fleet';
import { figure } from '@companion/shared/format';
import type { Location } from '@companion/shared/market';

const SERVICES = {
  commodity: 'Trade terminal',
  item: 'Shop',
  fuel: 'Fuel',
  shipSale: 'Ship dealer',
  shipRental: 'Ship rental',
  ore: 'Ore buyer',
  refinery: 'Refinery',
};
const SITES = { space: 'Station', city: 'City', outpost: 'Outpost' };
const KINDS = {
  system: 'System',
  planet: 'Planet',
  moon: 'Moon',
  station: 'Place',
  terminal: 'Terminal',
};

export const kindLabel = ({ kind, site, terminal }: Location): string =>
  terminal ? SERVICES[terminal.service] : site ? SITES[site] : KINDS[kind];

export const fuel = (scu: number): string => `${figure(scu, scu < 0.1 ? 3 : 2)} SCU`;

/** Where a ship's tank size and fuel rate come from. */
export function driveSource({ hull, corrections }: OwnedShip): string {
  const ownTank = corrections.fuelQuantumCapacity !== undefined;
  const ownRate = corrections.fuelPerGm !== undefined;
  if (ownTank && ownRate) return 'Tank and rate are your own figures.';
  if (!ownTank && !ownRate) return `Tank and stock drive as in game ${hull.fuelVersion}.`;
  const [own, stock] = ownTank ? ['tank', 'rate'] : ['rate', 'tank'];
  return `The ${own} is your own figure; the ${stock} is from game ${hull.fuelVersion}.`;
}
