import type {
  Contract,
  ContractStatus,
  ContractStop,
  ContractWithStops,
} from '@companion/shared/contracts';

type Ticked = Pick<ContractStop, 'done'>;

export const isOpenContract = ({ status }: Pick<Contract, 'status'>): boolean =>
  status === 'accepted' || status === 'inProgress';

export const stopsDone = (stops: readonly Ticked[]): number =>
  stops.filter((stop) => stop.done).length;

/** The status that a contract's ticks imply. */
export function statusFromStops(stops: readonly Ticked[]): ContractStatus {
  const done = stopsDone(stops);
  if (done === 0) return 'accepted';
  return done === stops.length ? 'done' : 'inProgress';
}

/** The status once the stops have changed. It follows the ticks, unless the player has set it. */
export const statusWith = (
  contract: ContractWithStops,
  stops: readonly Ticked[],
): ContractStatus =>
  isOpenContract(contract) || contract.status === statusFromStops(contract.stops)
    ? statusFromStops(stops)
    : contract.status;

/**
 * One contract's stops after a tick. A drop waits for its pickups, so ticking it ticks them, and
 * unticking a pickup unticks the load's drops.
 */
export function withStopTicked<Stop extends Pick<ContractStop, 'id' | 'load' | 'kind' | 'done'>>(
  stops: readonly Stop[],
  stopId: string,
  done: boolean,
): Stop[] {
  const ticked = stops.find((stop) => stop.id === stopId);
  const follows = (stop: Stop) =>
    stop.load === ticked?.load &&
    stop.kind !== ticked.kind &&
    stop.kind === (done ? 'pickup' : 'drop');
  return stops.map((stop) => (stop === ticked || follows(stop) ? { ...stop, done } : stop));
}

export interface PayoutTotals {
  earned: number;
  pending: number;
}

/** Abandoned contracts count toward neither total. */
export function payoutTotals(contracts: readonly Contract[]): PayoutTotals {
  const sum = (some: Contract[]) => some.reduce((total, { payout }) => total + payout, 0);
  return {
    earned: sum(contracts.filter(({ status }) => status === 'done')),
    pending: sum(contracts.filter(isOpenContract)),
  };
}

export const contractTitle = ({ title }: Pick<Contract, 'title'>): string =>
  title || 'Untitled contract';
