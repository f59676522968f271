import type {
  Contract,
  ContractStatus,
  ContractStop,
  ContractWithStops,
} from '@companion/shared/contracts';

type Ticked = Pick<ContractStop, 'done'>;

export const isOpenContract = ({ status }: Pick<Contract, 'status'>): boolean =>
  status === 'accepted' || status === 'inProgress';

/** An abandoned contract has no cargo and no place on the route. */
export const isHauled = ({ status }: Pick<Contract, 'status'>): boolean => status !== 'abandoned';

export const stopsDone = (stops: readonly Ticked[]): number =>
  stops.filter((stop) => stop.done).length;

/** The status that a contract's ticks imply. */
export function statusFromStops(stops: readonly Ticked[]): ContractStatus {
  const done = stopsDone(stops);
  if (done === 0) return 'accepted';
  return done === stops.length ? 'done' : 'inProgress';
}

/** A contract with these stops. Its status follows their ticks, unless it is `abandoned`. */
export function withStops(
  contract: Contract,
  stops: readonly ContractStop[],
  now: number,
  abandoned = false,
): ContractWithStops {
  const ticked = statusFromStops(stops);
  const status = abandoned && ticked !== 'done' ? 'abandoned' : ticked;
  const finishedAt = contract.status === 'done' ? contract.finishedAt : now;
  return { ...contract, stops, status, finishedAt: status === 'done' ? finishedAt : null };
}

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

/** Takes back the ticks of the stops that were once `earlier`, and keeps others made since. */
export function withTicksRestored(
  stops: readonly ContractStop[],
  earlier: readonly ContractStop[],
): ContractStop[] {
  const turns = new Map(earlier.map(({ id, turn }) => [id, turn]));
  return earlier
    .reduce((all, { id, done, turn }) => withStopTicked(all, id, done, (turn ?? 0) - 1), stops)
    .map((stop) => (turns.has(stop.id) ? { ...stop, turn: turns.get(stop.id) ?? null } : stop));
}

/** The stop that was ticked last on the present haul. */
export const lastTicked = (contracts: readonly ContractWithStops[]): ContractStop | null =>
  contracts
    .flatMap(({ stops }) => stops)
    .reduce<ContractStop | null>(
      (last, stop) => ((stop.turn ?? -1) > (last?.turn ?? -1) ? stop : last),
      null,
    );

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
