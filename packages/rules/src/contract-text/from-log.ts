import type { LoggedDelivery, LoggedHaul } from '@companion/shared/journal';
import type { ContractDraft, DraftField, DraftName, DraftPlace } from '@companion/shared/scan';
import type { Gazetteer } from './gazetteer';
import { readCommodity, readPlace, type ReadName } from './names';
import { placeChecker } from './places';
import { COUNTS_BOXES } from './quantity';

const NOT_LOGGED = { value: null, doubt: 'The game’s log does not give this.' };
/** A screen holds no more Collect lines. */
const MAX_PICKUPS = 12;
/** Text mods end a title with its places: "… | from A", "… | to B" or "… | A > B". */
const PLACES_IN_TITLE = /\| (?:from ([^|]+)|to ([^|]+)|([^|]+) > ([^|]+))$/;

/** The log's spelling is the game's own, so a name is never taken for one that is merely like it. */
const asLogged = (name: ReadName | null): ReadName | null =>
  name && { ...name, match: name.match?.sure ? name.match : null, exact: true };

function commodityOf(gazetteer: Gazetteer, text: string | null): DraftName {
  const known = asLogged(readCommodity(gazetteer, text))?.match?.known;
  if (text === null) return { ...NOT_LOGGED, id: null };
  return { value: known?.name ?? text, id: known?.ids[0] ?? null, doubt: null };
}

const amountOf = ({ amount, unit }: LoggedDelivery): DraftField<number> =>
  amount === null
    ? NOT_LOGGED
    : { value: Math.ceil(amount), doubt: unit === 'boxes' ? COUNTS_BOXES : null };

/** A draft with all that the game's log tells of an accepted haul, and the rest blank. */
export function draftFromLog(
  title: string | null,
  haul: LoggedHaul,
  gazetteer: Gazetteer,
): ContractDraft {
  const [, from, to, origin = from, end = to] = PLACES_IN_TITLE.exec(title ?? '') ?? [];
  const placeOf = (text: string | undefined) => asLogged(readPlace(gazetteer, text ?? null));
  const unknown: LoggedDelivery = { commodity: null, destination: null, amount: null, unit: 'scu' };
  const deliveries = haul.deliveries.length > 0 ? haul.deliveries : [unknown];
  const pickup = placeOf(origin);
  const drops = deliveries.map(({ destination }) => placeOf(destination ?? end));
  const named = [pickup, ...drops].filter((place) => place !== null);
  const { draft } = placeChecker(gazetteer, [], named);
  const drafted = (place: ReadName | null): DraftPlace =>
    place ? draft(place) : { ...NOT_LOGGED, id: null, body: null };
  const pickupsEach = Math.min(Math.floor(haul.pickups / deliveries.length) || 1, MAX_PICKUPS);

  return {
    title: title === null ? NOT_LOGGED : { value: title, doubt: null },
    payout: NOT_LOGGED,
    maxBoxScu: null,
    loads: deliveries.map((delivery, index) => ({
      commodity: commodityOf(gazetteer, delivery.commodity),
      scu: amountOf(delivery),
      drop: drafted(drops[index]!),
      pickups: Array.from({ length: pickupsEach }, (_, at) => drafted(at === 0 ? pickup : null)),
    })),
    notices: [],
  };
}
