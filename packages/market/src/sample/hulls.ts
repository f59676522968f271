import type { Hull } from '@companion/shared/market';
import { bundledFigures } from '../hull-figures';

type SampleHull = [
  providerId: number,
  name: string,
  maker: string,
  cargoScu: number,
  crewMin: number,
  crewMax: number,
  traits?: Partial<Hull>,
];

const RSI = 'Roberts Space Industries';
const MISC = 'Musashi Industrial and Starflight Concern';

const HULLS: SampleHull[] = [
  [21, 'Aurora Mk I CL', RSI, 6, 1, 1],
  [27, 'Avenger Titan', 'Aegis Dynamics', 8, 1, 1],
  [179, 'C1 Spirit', 'Crusader Industries', 64, 1, 2],
  [35, 'C2 Hercules Starlifter', 'Crusader Industries', 696, 1, 2],
  [41, 'Caterpillar', 'Drake Interplanetary', 576, 2, 4],
  [45, 'Constellation Andromeda', RSI, 96, 3, 4],
  [49, 'Constellation Taurus', RSI, 174, 1, 4],
  [52, 'Cutlass Black', 'Drake Interplanetary', 46, 1, 3],
  [60, 'Cyclone', 'Tumbril Land Systems', 1, 1, 2, { category: 'ground' }],
  [82, 'Freelancer MAX', MISC, 120, 1, 4],
  [93, 'Gladius', 'Aegis Dynamics', 0, 1, 1],
  [102, 'Hull A', MISC, 64, 1, 1],
  [104, 'Hull C', MISC, 4608, 2, 4, { needsLoadingDock: true }],
  [120, 'Merchantman', 'Banu', 2880, 4, 8, { concept: true }],
  [136, 'Nomad', 'Consolidated Outland', 24, 1, 1],
  [151, 'RAFT', 'Argo Astronautics', 192, 1, 2],
];

export const sampleHulls = (): Hull[] =>
  HULLS.map(([providerId, name, maker, cargoScu, crewMin, crewMax, traits]) => ({
    id: String(providerId),
    name,
    maker,
    cargoScu,
    crewMin,
    crewMax,
    ...bundledFigures(providerId),
    category: 'ship',
    concept: false,
    needsLoadingDock: false,
    ...traits,
  }));
