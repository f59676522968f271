import type { OwnedShip } from '@companion/shared/fleet';
import { scu } from '@companion/shared/format';
import type { DealKind } from '@companion/shared/ledger';
import { format } from 'date-fns/format';

export const DEAL_VERBS: Record<DealKind, string> = {
  buy: 'Bought',
  sell: 'Sold',
  note: 'Noted',
  unload: 'Unloaded',
  writeOff: 'Wrote off',
};

type Cargo = { scu: number; commodityName: string };

export const cargoLabel = (cargo: Cargo): string => `${scu(cargo.scu)} ${cargo.commodityName}`;

export const dealLabel = (deal: Cargo & { kind: DealKind }): string =>
  `${DEAL_VERBS[deal.kind]} ${cargoLabel(deal)}`;

export const shipLabel = (ships: readonly OwnedShip[], shipId: string | null): string =>
  shipId === null ? 'No ship' : (ships.find(({ id }) => id === shipId)?.name ?? 'A deleted ship');

export const timeLabel = (at: number): string => format(at, 'd MMM HH:mm');
