import type { ContractDraft, DraftLoad, DraftNotice, ScanText } from '@companion/shared/scan';
import { largestBoxIn } from './box-size';
import type { Gazetteer } from './gazetteer';
import { loadsOf, objectiveOf, type ReadLoad } from './loads';
import { draftName, merit } from './names';
import { payoutOf } from './payout';
import { placeChecker } from './places';
import { UNIT } from './quantity';
import { sectionsOf } from './sections';
import { sentencesOf, type Sentence } from './sentences';
import { titleOf } from './title';
import { settle } from './votes';

/** A screen holds about a dozen. */
const MAX_SENTENCES = 200;

const notHauling = (message: string): DraftNotice[] => [{ kind: 'notHauling', message }];
const cutOff = (message: string): DraftNotice => ({ kind: 'cutOff', message });

function draftLoad(load: ReadLoad, places: ReturnType<typeof placeChecker>): DraftLoad {
  const { delivery, collections } = load;
  // The Deliver line and each Collect line name the goods, so the best reading of them counts.
  const mentions = [delivery, ...collections].flatMap((objective) => objective?.commodity ?? []);
  const [commodity = null] = [...mentions].sort((a, b) => merit(b) - merit(a));
  const pickups = collections.length > 0 ? collections.map(({ place }) => place) : [null];
  return {
    commodity: draftName(commodity, mentions),
    scu: delivery?.quantity?.scu ?? settle([], 0),
    drop: places.draft(delivery?.place ?? null),
    pickups: pickups.map(places.draft),
  };
}

const isUnfinished = ({ delivery, collections }: ReadLoad) =>
  !delivery || collections.length === 0 || [delivery, ...collections].some((one) => one.cutShort);

/** "Deliver 0/18 Hadanite to …", whole but with no unit, as a supply contract words it. */
const countsItems = ({ kind, opening, wordings }: Sentence) =>
  kind === 'deliver' &&
  ![opening.text, ...opening.rereadings].some((text) => UNIT.test(text)) &&
  wordings.some(({ place }) => place !== null);

/** Turns what was read from a contract's screen into a draft for the review form. */
export function draftContract(scan: ScanText, gazetteer: Gazetteer): ContractDraft {
  const sections = sectionsOf(scan);
  if (!sections) {
    const notices = notHauling(
      'No contract was found in this picture. It must show the PRIMARY OBJECTIVES, in English.',
    );
    return { title: titleOf([]), payout: settle([], 0), maxBoxScu: null, loads: [], notices };
  }
  const heading = {
    title: titleOf(sections.title),
    payout: payoutOf(sections),
    maxBoxScu: largestBoxIn(sections.letter),
  };
  const { sentences, strays } = sentencesOf(sections);
  if (sentences.length > MAX_SENTENCES) {
    throw new Error(`This has more than ${MAX_SENTENCES} objectives, too many for one contract.`);
  }
  if (!sentences.some(({ kind }) => kind === 'deliver')) {
    const notices = notHauling(
      'No deliveries were found. This is not a hauling contract, or it is too blurred to read.',
    );
    return { ...heading, loads: [], notices };
  }
  if (sentences.every(countsItems)) {
    const notices = notHauling(
      'This is not a hauling contract: it asks for items that you supply, and has no pickup.',
    );
    return { ...heading, loads: [], notices };
  }

  const objectives = sentences.map((sentence) => objectiveOf(gazetteer, sentence));
  const loads = loadsOf(objectives);
  const named = objectives.flatMap(({ place }) => place ?? []);
  const places = placeChecker(gazetteer, sections.letter, named);
  const unvisited = places.unvisited();

  const notices: DraftNotice[] = [];
  if (loads.some(isUnfinished) || strays.length > 0) {
    notices.push(
      cutOff(
        'Some objectives are cut off or unreadable. Add what is missing, or scan again once all of them show.',
      ),
    );
  } else if (sections.mayContinue) {
    notices.push(cutOff('The objectives may go on beyond this picture. Add any that are missing.'));
  }
  if (unvisited.length > 0) {
    notices.push(
      cutOff(`The details also list ${unvisited.join(' and ')}. A stop may be missing.`),
    );
  }
  if (objectives.some(({ quantity }) => quantity?.delivered)) {
    const message = 'Part of this cargo is already delivered. The amounts here are the full ones.';
    notices.push({ kind: 'partlyDelivered', message });
  }
  return { ...heading, loads: loads.map((load) => draftLoad(load, places)), notices };
}

/** Everything that the review form highlights, each with the field that it is about. */
export function doubtsIn({ title, payout, loads, notices }: ContractDraft): string[] {
  const fields = loads.flatMap(({ commodity, scu, drop, pickups }, index) =>
    [
      ['commodity', commodity] as const,
      ['amount', scu] as const,
      ['drop', drop] as const,
      ...pickups.map((pickup) => ['pickup', pickup] as const),
    ].map(([name, field]) => [`Load ${index + 1} ${name}`, field] as const),
  );
  return [
    ...notices.map(({ message }) => message),
    ...[['Title', title] as const, ['Payout', payout] as const, ...fields].flatMap(
      ([name, { doubt }]) => (doubt ? [`${name}: ${doubt}`] : []),
    ),
  ];
}
