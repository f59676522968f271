import type { Gazetteer } from './gazetteer';
import { merit, readCommodity, readPlace, resembles, spellingOf, type ReadName } from './names';
import { quantityOf, type Quantity } from './quantity';
import type { Sentence } from './sentences';

export interface Objective {
  commodity: ReadName | null;
  place: ReadName | null;
  /** The sentence stops before it comes to its place. */
  cutShort: boolean;
  /** Null on a Collect sentence. */
  quantity: Quantity | null;
}

export interface ReadLoad {
  /** Null where the Deliver line above some Collect lines is missing. */
  delivery: Objective | null;
  collections: Objective[];
}

/** Of the ways that a sentence's lines may join up, takes the first with the best-known names. */
export function objectiveOf(
  gazetteer: Gazetteer,
  { kind, opening, wordings }: Sentence,
): Objective {
  const quantity = kind === 'deliver' ? quantityOf(opening) : null;
  const worth = ({ commodity, place }: Objective) => merit(commodity) + merit(place);
  return wordings
    .map(({ commodity, place }) => ({
      commodity: readCommodity(gazetteer, commodity),
      place: readPlace(gazetteer, place),
      cutShort: place === null,
      quantity,
    }))
    .reduce((best, other) => (worth(other) > worth(best) ? other : best));
}

function sameGoods({ commodity: one }: Objective, { commodity: other }: Objective): boolean {
  if (!one || !other) return true;
  if (one.match?.sure && other.match?.sure) return one.match.known === other.match.known;
  return resembles(spellingOf(one), spellingOf(other));
}

const samePlace = ({ place: one }: Objective, { place: other }: Objective) =>
  one !== null && other !== null && spellingOf(one) === spellingOf(other);

/** A Collect line of other goods, or a second from one place, is under a Deliver line that was lost. */
const takes = ({ delivery, collections }: ReadLoad, collection: Objective) =>
  sameGoods(delivery ?? collections[0]!, collection) &&
  !collections.some((other) => samePlace(other, collection));

/** Some contracts nest the other way: a Collect line, and under it the deliveries that it feeds. */
function collectFirst(objectives: Objective[]): ReadLoad[] | null {
  const loads: ReadLoad[] = [];
  let parent: Objective | undefined;
  for (const [index, objective] of objectives.entries()) {
    if (!objective.quantity) {
      if (!objectives[index + 1]?.quantity) return null;
      parent = objective;
    } else if (parent && sameGoods(parent, objective)) {
      loads.push({ delivery: objective, collections: [parent] });
    } else return null;
  }
  return loads;
}

/** Groups each Deliver sentence with its Collect sentences. */
export function loadsOf(objectives: Objective[]): ReadLoad[] {
  const reversed = collectFirst(objectives);
  if (reversed) return reversed;
  const loads: ReadLoad[] = [];
  for (const objective of objectives) {
    const load = loads.at(-1);
    if (objective.quantity) loads.push({ delivery: objective, collections: [] });
    else if (load && takes(load, objective)) load.collections.push(objective);
    else loads.push({ delivery: null, collections: [objective] });
  }
  return loads;
}
