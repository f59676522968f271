import type { Contract, ContractStop, ContractWithStops } from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import type { LoggedContract, LoggedPayout, LoggedStop } from '@companion/shared/journal';
import { plainWords } from '@companion/shared/search';
import { totalScu } from './boxes';

/** Either may have more words, as "Everus Harbor above Hurston" has. */
function isNamed({ locationName }: ContractStop, name: string): boolean {
  const [ours, theirs] = [` ${plainWords(locationName)} `, ` ${plainWords(name)} `];
  return ours.includes(theirs) || theirs.includes(ours);
}

const orElse = <Item>(some: Item[], others: Item[]) => (some.length > 0 ? some : others);

/** The contracts that a log line may be about: by its key, or else by its title if it has one. */
export function contractsMeant<Kept extends Contract>(
  contracts: readonly Kept[],
  { key, title }: Pick<LoggedContract, 'key' | 'title'>,
): Kept[] {
  const keyed = contracts.filter(({ mission }) => mission === key);
  const possible = contracts.filter(({ mission }) => !key || !mission);
  const titled = possible.filter((each) => title && plainWords(each.title) === plainWords(title));
  return orElse(keyed, title ? titled : possible);
}

/** The contracts whose payout an award would correct, the nearest first. None if one has it right. */
export function contractsAwarded<Kept extends Contract>(
  contracts: readonly Kept[],
  { amount, contracts: completed = [] }: LoggedPayout,
): Kept[] {
  const gap = ({ payout }: Kept) => Math.abs(payout - amount);
  const meant = [...new Set(completed.flatMap((logged) => contractsMeant(contracts, logged)))];
  return meant.some((contract) => gap(contract) === 0) ? [] : meant.sort((a, b) => gap(a) - gap(b));
}

/** The game's Deliver lines, each with its stops. A load that was split into trips is still one. */
function objectivesOf({ stops }: ContractWithStops): ContractStop[][] {
  const loads = [...groupBy(stops, ({ load }) => load).values()];
  const alike = groupBy(loads, (own) => `${own[0]!.commodityName}|${own.at(-1)!.locationName}`);
  return [...alike.values()].map((same) => same.flat());
}

const dropsIn = (stops: ContractStop[]) => stops.filter(({ kind }) => kind === 'drop');

/** Two Deliver lines can differ by their amount alone. */
function narrowedByAmount(stops: ContractStop[], scu: number | null): ContractStop[][] {
  const loads = [...groupBy(stops, ({ load }) => load).values()];
  return orElse(
    loads.filter((own) => totalScu(dropsIn(own)) === scu),
    [stops],
  );
}

/**
 * The undone stops that a logged pickup or delivery ticks; none if it could be at several places.
 * The log has a line for each load, so where nothing tells the loads at one place apart, each line
 * ticks one more.
 */
function stopsIn(
  contract: ContractWithStops,
  { kind, place, commodity, destination, amount, unit }: LoggedStop,
): ContractStop[] {
  const carries = ({ commodityName }: ContractStop) =>
    !commodity || !commodityName || plainWords(commodityName) === plainWords(commodity);
  const possible = objectivesOf(contract)
    .filter((stops) => stops.every(carries))
    .filter((stops) => !destination || dropsIn(stops).some((drop) => isNamed(drop, destination)))
    .flatMap((stops) => narrowedByAmount(stops, unit === 'scu' ? amount : null))
    .map((stops) => stops.filter((stop) => stop.kind === kind));

  const here = possible.flat().filter((stop) => place && isNamed(stop, place.name));
  const meant = orElse(here, possible.flat());
  if (new Set(meant.map(({ locationName }) => plainWords(locationName))).size > 1) return [];

  const left = possible.map((own) => own.filter((stop) => meant.includes(stop) && !stop.done));
  return left.find((own) => own.length > 0) ?? [];
}

/**
 * For each contract that a logged pickup or delivery may belong to, the stops that it ticks. A text
 * mod rewrites titles, so where no key or title tells, a Deliver line that matches will do.
 */
export function stopsMeant(contracts: readonly ContractWithStops[], logged: LoggedContract) {
  const { key, stop } = logged;
  if (!stop) return [];
  const untitled = stop.destination ? contractsMeant(contracts, { key, title: null }) : [];
  return orElse(contractsMeant(contracts, logged), untitled)
    .map((contract) => ({ contract, stops: stopsIn(contract, stop) }))
    .filter(({ stops }) => stops.length > 0);
}
