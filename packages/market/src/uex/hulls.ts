import type { Hull } from '@companion/shared/market';
import { z } from 'zod';
import { bundledFigures } from '../hull-figures';
import { amount, flag, id, looseText, name, numbersIn, optionalName } from './fields';
import type { RowReader } from './reader';

const vehicleRow = z.object({
  id,
  name,
  company_name: optionalName,
  scu: amount,
  crew: looseText,
  container_sizes: looseText,
  is_addon: flag,
  is_ground_vehicle: flag,
  is_concept: flag,
  is_loading_dock: flag,
});

function hullOf(row: z.infer<typeof vehicleRow>): Hull {
  const crew = numbersIn(row.crew);
  const { maxBoxScu, ...figures } = bundledFigures(row.id);
  return {
    id: String(row.id),
    name: row.name,
    maker: row.company_name ?? 'Unknown maker',
    cargoScu: row.scu,
    crewMin: crew[0] ?? null,
    crewMax: crew.at(-1) ?? null,
    ...figures,
    maxBoxScu: numbersIn(row.container_sizes).at(-1) ?? maxBoxScu,
    category: row.is_addon ? 'addon' : row.is_ground_vehicle ? 'ground' : 'ship',
    concept: row.is_concept,
    needsLoadingDock: row.is_loading_dock,
  };
}

export async function readHulls(reader: RowReader): Promise<Hull[]> {
  const rows = await reader.rows('vehicles', vehicleRow);
  return [...new Map(rows.map((row) => [row.id, hullOf(row)])).values()];
}
