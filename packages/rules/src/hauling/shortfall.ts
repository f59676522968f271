import type { ContractWithStops } from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import { fromGrains, toGrains } from './boxes';
import { cargoesOf, grainsAboard, type Cargo } from './cargo';
import { asBallast, entriesOf, scuAboard, type Entry } from './entries';
import { orderStops, type HaulSetting } from './order-stops';
import { withLoadsSplit } from './split-load';
import { lowestPeak } from './way-to-finish';

/** Loads to cut into trips of at most `holdScu`. */
export interface Split {
  holdScu: number;
  contracts: { id: string; loads: number[] }[];
}

export interface Shortfall {
  /** The lowest peak of any order, less the hold. */
  exceedsBy: number;
  cause: ContractWithStops;
  /** It has a load bigger than the hold, or its cargo is in the way while on or off the route. */
  reason: 'tooBig' | 'aboard' | 'leftOut';
  /** False where it would free no room, because the cargo is aboard. */
  canLeaveOut: boolean;
  /** Null where no cut would help. */
  split: Split | null;
}

const cargoList = (entries: readonly Entry[]) => [...cargoesOf(entries).values()];
const peakOf = (entries: readonly Entry[]) => lowestPeak(cargoList(entries)).peak;
const sizeOf = ({ aboard, toCollect }: Cargo) => aboard + toCollect;
const leftoverOf = (cargo: Cargo) => sizeOf(cargo) - cargo.toDeliver;

const mostOf = (cargoes: readonly Cargo[], amount: (cargo: Cargo) => number) =>
  cargoes.reduce((most, cargo) => (amount(cargo) > amount(most) ? cargo : most));

/** The loads that have to wait, with what they have aboard, for the others to fit in `limit`. */
function loadsInExcess(entries: readonly Entry[], limit: number): Set<string> {
  const cargoes = cargoesOf(entries);
  const waiting = new Set<string>();
  for (;;) {
    const { peak, load } = lowestPeak([...cargoes.values()]);
    if (peak <= limit) return waiting;
    waiting.add(load);
    Object.assign(cargoes.get(load)!, { toCollect: 0, toDeliver: 0 });
  }
}

/** Every stop that is left when no order fits: first all that can be flown, then the rest. */
export function orderDespiteShortfall(entries: readonly Entry[], setting: HaulSetting): Entry[] {
  function ordered(some: readonly Entry[], start: string | null): Entry[] {
    const holdScu = Math.max(setting.holdScu, fromGrains(peakOf(some)));
    const order = orderStops(some, { ...setting, holdScu, start });
    return order.fits ? order.steps.map(({ stop }) => stop) : [];
  }
  const waiting = loadsInExcess(entries, toGrains(Math.max(setting.holdScu, scuAboard(entries))));
  const loads = [...groupBy(entries, ({ load }) => load)];
  const flyable = loads.flatMap(([load, own]) => (waiting.has(load) ? asBallast(own) : own));
  const first = ordered(flyable, setting.start);
  const rest = entries.filter(({ load }) => waiting.has(load));
  return [...first, ...ordered(rest, first.at(-1)?.place ?? setting.start)];
}

function splitFor(entries: readonly Entry[], hold: number): Split | null {
  const cargoes = cargoesOf(entries);
  const room = [...cargoes.values()].reduce((left, cargo) => left - leftoverOf(cargo), hold);
  const holdScu = fromGrains(room);
  const waiting = loadsInExcess(entries, Math.max(hold, grainsAboard([...cargoes.values()])));
  const needsCut = ({ load, leftOut }: Entry) =>
    !leftOut && (waiting.has(load) || sizeOf(cargoes.get(load)!) > room);

  const contracts = [...groupBy(entries.filter(needsCut), ({ contract }) => contract)].flatMap(
    ([contract, own]) => {
      const loads = [...new Set(own.map(({ record }) => record.load))];
      const stops = withLoadsSplit(contract, loads, holdScu, () => '');
      const helps = stops && peakOf(entriesOf({ ...contract, stops }, () => '')) <= hold;
      return helps ? { id: contract.id, loads } : [];
    },
  );
  return contracts.length > 0 ? { holdScu, contracts } : null;
}

/** Why no order fits, and what would help. */
export function shortfallOf(entries: readonly Entry[], holdScu: number): Shortfall {
  const cargoes = cargoList(entries);
  const hold = toGrains(holdScu);
  const biggest = mostOf(cargoes, sizeOf);
  const isTooBig = sizeOf(biggest) > hold;
  // The load at the peak may be blameless: it would fit, but for cargo that cannot be got rid of.
  const staying = mostOf(cargoes, leftoverOf);
  const inTheWay = leftoverOf(staying) > 0 ? staying : mostOf(cargoes, ({ aboard }) => aboard);
  const blamed = isTooBig ? biggest : inTheWay;
  const { contract, leftOut } = entries.find(({ load }) => load === blamed.load)!;
  return {
    exceedsBy: fromGrains(lowestPeak(cargoes).peak - hold),
    cause: contract,
    reason: leftOut ? 'leftOut' : isTooBig ? 'tooBig' : 'aboard',
    canLeaveOut: scuAboard(entries.filter((entry) => entry.contract === contract)) === 0,
    split: splitFor(entries, hold),
  };
}
