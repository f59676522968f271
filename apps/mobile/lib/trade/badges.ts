import type { Atlas } from '@companion/market/atlas';
import type { RouteHop, RouteLeg } from '@companion/rules/trade';
import { isLawless, type Location } from '@companion/shared/market';
import type { PillProps } from '@/lib/theme/parts';

export const ILLEGAL_PILL: PillProps = { label: 'Illegal', tone: 'bad' };
export const LAWLESS_PILL: PillProps = { label: 'Lawless', tone: 'bad' };
const HIGH_STAKE_PILL: PillProps = { label: 'Over 80% of cash', tone: 'warn' };

export const riskPills = (leg: RouteLeg, hop: RouteHop): PillProps[] =>
  [
    leg.illegal && ILLEGAL_PILL,
    hop.lawless && LAWLESS_PILL,
    hop.highStake && HIGH_STAKE_PILL,
  ].filter((pill) => pill !== false);

/** How cargo gets aboard at a terminal, where that is worth a word. */
export const loadingPills = (location: Location | undefined): PillProps[] => [
  ...(location?.terminal?.hasLoadingService
    ? [{ label: 'Loading service', tone: 'info' } as const]
    : []),
  ...(location?.terminal?.hasFreightElevator === false
    ? [{ label: 'No freight elevator', tone: 'warn' } as const]
    : []),
];

export const terminalPills = (atlas: Atlas, terminalId: string): PillProps[] => [
  ...(atlas.path(terminalId).slice(0, 1).some(isLawless) ? [LAWLESS_PILL] : []),
  ...loadingPills(atlas.byId(terminalId)),
];
