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
 * unticking a pickup unticks the load's drops. New ticks take the turns after `lastTurn`.
 */
export function withStopTicked(
  stops: readonly ContractStop[],
  stopId: string,
  done: boolean,
  lastTurn: number,
): ContractStop[] {
  const ticked = stops.find((stop) => stop.id === stopId);
  const following = stops.filter(
    ({ load, kind }) =>
      load === ticked?.load && kind !== ticked.kind && kind === (done ? 'pickup' : 'drop'),
  );
  const changed = [...following, ticked].filter((stop) => stop?.done !== done);
  return stops.map((stop) => {
    const index = changed.indexOf(stop);
    return index < 0 ? stop : { ...stop, done, turn: done ? lastTurn + 1 + index : null };
  });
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

export const openFirst = <Kept extends Contract>(contracts: readonly Kept[]): Kept[] => [
  ...contracts.filter(isOpenContract),
  ...contracts.filter((contract) => !isOpenContract(contract)),
];

/** Null when every stop is ticked: such a contract is reopened by unticking one. */
export function reopenedStatus({ stops }: ContractWithStops): ContractStatus | null {
  const status = statusFromStops(stops);
  return status === 'done' ? null : status;
}
