import type { Hull } from '@companion/shared/market';
import { EDITIONS, HULL_TABLE } from './hull-table';

type Figures = Pick<Hull, 'hardpoints' | 'quantumFuel' | 'fuelPerGm' | 'fuelVersion' | 'maxBoxScu'>;

const rows = new Map(HULL_TABLE.map((row) => [row[0], row]));
const hullOfEdition = new Map(EDITIONS.map(([id, , hullId]) => [id, hullId]));

/** The figures that the provider lacks, by its number for the hull. */
export function bundledFigures(providerId: number): Figures {
  const [, , hardpoints = null, maxBoxScu = null, fuel] =
    rows.get(hullOfEdition.get(providerId) ?? providerId) ?? [];
  const [fuelVersion = null, quantumFuel = null, fuelPerGm = null] = fuel ?? [];
  return { hardpoints, quantumFuel, fuelPerGm, fuelVersion, maxBoxScu };
}
