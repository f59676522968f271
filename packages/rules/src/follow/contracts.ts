import type { ContractWithStops } from '@companion/shared/contracts';
import type { LoggedContract, LoggedPayout } from '@companion/shared/journal';
import { plainWords } from '@companion/shared/search';
import { contractsAwarded, contractsMeant, stopsMeant } from '../hauling';
import type { ContractEdit, KeptEvent, Situation, Suggestion } from './types';

type Named = Pick<LoggedContract, 'key' | 'title'>;

interface Reading {
  choices: ContractEdit[];
  certain: boolean;
}

/** Language packs add tags such as "[Solo]", which a saved title need not have. */
const titleKey = (title: string | null) => plainWords(title?.replace(/\[[^\]]*\]/g, ' ') ?? '');

const isNamed = (contract: ContractWithStops, { key, title }: Named) =>
  key && contract.mission
    ? contract.mission === key
    : titleKey(title) !== '' && titleKey(contract.title) === titleKey(title);

const isOpen = ({ status }: ContractWithStops) => status === 'accepted' || status === 'inProgress';

/** Most endings and awards are of contracts that are no haul, so these take a key or a title. */
function namedBy(contracts: readonly ContractWithStops[], logged: Named): ContractWithStops[] {
  const named = contracts.filter((contract) => isNamed(contract, logged));
  return contractsMeant(named, { key: logged.key, title: null });
}

function ending(contracts: readonly ContractWithStops[], logged: LoggedContract): Reading {
  const status = logged.state === 'completed' ? 'done' : 'abandoned';
  const meant = namedBy(contracts, logged);
  return {
    choices: meant
      .filter(isOpen)
      .map((contract) => ({ contract, key: logged.key ?? null, status })),
    certain: meant.length === 1,
  };
}

const untouched = (contract: ContractWithStops) => ({
  ...contract,
  stops: contract.stops.map((stop) => ({ ...stop, done: false })),
});

function stopMade(contracts: readonly ContractWithStops[], logged: LoggedContract): Reading {
  // One that the player has ticked already may be the one meant, so it still counts as a rival.
  const rivals = stopsMeant(contracts.map(untouched), logged);
  return {
    choices: stopsMeant(contracts, logged)
      .filter(({ contract }) => isOpen(contract))
      .map((meant) => ({ ...meant, key: logged.key ?? null })),
    certain: rivals.length === 1 && isNamed(rivals[0]!.contract, logged),
  };
}

/** Of contracts that ended together, the award is taken for the one whose payout is nearest. */
function award(contracts: readonly ContractWithStops[], logged: LoggedPayout): Reading {
  const { amount: payout, contracts: ended = [] } = logged;
  const named = ended.flatMap((each) => namedBy(contracts, each));
  const [contract] = contractsAwarded(named, logged);
  return {
    choices: contract ? [{ contract, key: null, payout }] : [],
    certain: ended.length === 1 && named.length === 1,
  };
}

function read({ event, at }: KeptEvent, all: readonly ContractWithStops[], now: number): Reading {
  // A like-named contract saved since is another one. A time still to come is a clock put back.
  const contracts = all.filter(
    ({ mission, createdAt }) => mission || createdAt <= at || createdAt > now,
  );
  if (event.kind === 'payout') return award(contracts, event.data);
  if (event.kind !== 'contract') return { choices: [], certain: false };
  const { data } = event;
  return data.stop ? stopMade(contracts, data) : ending(contracts, data);
}

const stopKindOf = ({ event }: KeptEvent) => event.kind === 'contract' && event.data.stop?.kind;

function withTicks(contracts: readonly ContractWithStops[], edit: ContractEdit) {
  const ticked = new Set('stops' in edit ? edit.stops : []);
  const stops = edit.contract.stops.map((stop) =>
    ticked.has(stop) ? { ...stop, done: true } : stop,
  );
  return contracts.map((contract) =>
    contract === edit.contract ? { ...contract, stops } : contract,
  );
}

/** For the first of `queue`. One visit completes many pickups or drops, which are offered as one. */
export function suggestForContract(
  [first, ...rest]: readonly KeptEvent[],
  situation: Situation,
): Suggestion | null {
  let { contracts } = situation;
  const events = [first!];
  const { choices: edits, certain } = read(first!, contracts, situation.now);
  if (edits.length === 0) return null;
  if (edits.length > 1) {
    return { change: { kind: 'whichContract', choices: edits }, events, certain: false };
  }
  const kind = certain && stopKindOf(first!);
  for (const next of rest) {
    if (!kind || stopKindOf(next) !== kind) break;
    contracts = withTicks(contracts, edits.at(-1)!);
    const reading = read(next, contracts, situation.now);
    if (reading.choices.length === 0) continue;
    if (!reading.certain) break;
    events.push(next);
    edits.push(...reading.choices);
  }
  return { change: { kind: 'contract', edits }, events, certain };
}
