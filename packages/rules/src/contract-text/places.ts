import type { DraftName, DraftPlace } from '@companion/shared/scan';
import { identityOf, type Gazetteer } from './gazetteer';
import { draftName, readPlace, repairedFrom, resembles, spellingOf, type ReadName } from './names';

/** A row of the letter's list, "- Freight elevator at …". Its prose has the words in lower case. */
const LIST_ROW = /^.{0,3}Fr\w{4,5} ?e\w{6,7} ?at ?(.{4,})/;
const MAX_LISTED = 20;

/** Checks the places that a contract's objectives name against each other and the letter's list. */
export function placeChecker(gazetteer: Gazetteer, letter: string[], named: ReadName[]) {
  const listed = letter
    .flatMap((line) => LIST_ROW.exec(line)?.[1] ?? [])
    .slice(0, MAX_LISTED)
    .flatMap((text) => readPlace(gazetteer, text) ?? []);
  const systems = new Set(
    named.flatMap(({ match }) =>
      match?.known.ids.length === 1 ? [gazetteer.systemOf.get(match.known.ids[0]!)] : [],
    ),
  );

  /** A gateway's name recurs in two systems. The contract's other stops tell which is meant. */
  function inItsSystem(draft: DraftName, ids: string[]): DraftName {
    if (new Set(ids.map((id) => gazetteer.systemOf.get(id))).size < 2) return draft;
    const near = ids.filter((id) => systems.has(gazetteer.systemOf.get(id)));
    if (near.length === 1) return { ...draft, id: near[0]! };
    return { ...draft, id: null, doubt: 'Two systems have a place of this name. Choose which.' };
  }

  function nameOf(place: ReadName | null): DraftName {
    const asRead = draftName(place, [...named, ...listed]);
    const repair = place && !place.match && asRead.doubt && repairedFrom(listed, place);
    if (!repair) return inItsSystem(asRead, place?.match?.known.ids ?? []);
    const doubt = `This reads as “${place.text}”, and is filled in from the details. Check it.`;
    return inItsSystem({ ...draftName(repair, []), doubt }, repair.match?.known.ids ?? []);
  }

  /** A pickup never says where it is, but the letter's list or a drop at the same place does. */
  function draft(place: ReadName | null): DraftPlace {
    const name = nameOf(place);
    const mentions = [...named, ...listed].filter((other) => spellingOf(other) === name.value);
    const body = mentions[0]?.match?.known.body ?? mentions.find((other) => other.body)?.body;
    return { ...name, body: (name.id === null && body) || null };
  }

  return {
    draft,
    /** Places in the letter's list that no objective names: a sign of a missed line. */
    unvisited(): string[] {
      const visited = named.map((place) => draft(place).value ?? '');
      const certain = new Set(
        named.flatMap(({ match }) => (match?.sure ? identityOf(match.known) : [])),
      );
      const unsure = visited.filter((_, index) => !named[index]!.match?.sure);
      return listed
        .filter(({ text, match }) =>
          match?.sure
            ? !certain.has(identityOf(match.known)) && !unsure.some((name) => resembles(name, text))
            : !visited.some((name) => resembles(name, text)),
        )
        .map(spellingOf);
    },
  };
}
