import { amountText, parseAmount } from '@companion/shared/amount';
import type {
  ContractEntry,
  ContractForm,
  ContractStop,
  ContractWithStops,
  Doubt,
  LoadForm,
  StopForm,
  StopKind,
} from '@companion/shared/contracts';
import { figure } from '@companion/shared/format';
import { groupBy } from '@companion/shared/groups';
import type { ContractDraft, DraftLoad, DraftPlace } from '@companion/shared/scan';
import { boxesFor, MOST_SCU, pickupShares, type BoxCount } from './boxes';

export const blankStop = (kind: StopKind): StopForm => ({
  stopId: null,
  kind,
  locationId: null,
  locationName: '',
  bodyName: null,
  locationDoubt: null,
  boxes: '',
  boxesDoubt: null,
  scuPerBox: '1',
  proposed: true,
});

export const blankLoad = (): LoadForm => ({
  commodityId: null,
  commodityName: '',
  commodityDoubt: null,
  stops: [blankStop('pickup'), blankStop('drop')],
});

export const blankContract = (): ContractForm => ({
  title: '',
  titleDoubt: null,
  payout: '',
  payoutDoubt: null,
  maxBoxScu: '',
  loads: [blankLoad()],
});

const doubtAbout = (read: string, reason: string | null): Doubt =>
  reason === null ? null : { read, reason };

/** The reason to highlight a field, until the user has changed it. */
export const standingDoubt = (doubt: Doubt | undefined, text: string): string | undefined =>
  doubt?.read === text ? doubt.reason : undefined;

export const countText = ({ boxes, scuPerBox }: BoxCount) => ({
  boxes: amountText(boxes),
  scuPerBox: amountText(scuPerBox),
});

function stopsAt(kind: StopKind, place: DraftPlace, scu: number | null): StopForm[] {
  const stop = {
    ...blankStop(kind),
    locationId: place.id,
    locationName: place.value ?? '',
    bodyName: place.body,
    locationDoubt: doubtAbout(place.value ?? '', place.doubt),
  };
  return scu && scu <= MOST_SCU
    ? boxesFor(scu).map((count) => ({ ...stop, ...countText(count) }))
    : [stop];
}

function loadFromDraft({ commodity, scu, drop, pickups }: DraftLoad): LoadForm {
  const shares = scu.value ? pickupShares(scu.value, pickups.length) : [];
  return {
    commodityId: commodity.id,
    commodityName: commodity.value ?? '',
    commodityDoubt: doubtAbout(commodity.value ?? '', commodity.doubt),
    stops: [
      ...pickups.flatMap((place, index) => stopsAt('pickup', place, shares[index] ?? null)),
      ...stopsAt('drop', drop, scu.value).map((stop, index) =>
        index === 0 ? { ...stop, boxesDoubt: doubtAbout(stop.boxes, scu.doubt) } : stop,
      ),
    ],
  };
}

/** Grouped as in the game, so that it is easy to check against the picture. */
const payoutText = (payout: number | null): string => (payout === null ? '' : figure(payout));

export function formFromDraft({ title, payout, maxBoxScu, loads }: ContractDraft): ContractForm {
  return {
    title: title.value ?? '',
    titleDoubt: doubtAbout(title.value ?? '', title.doubt),
    payout: payoutText(payout.value),
    payoutDoubt: doubtAbout(payoutText(payout.value), payout.doubt),
    maxBoxScu: amountText(maxBoxScu),
    loads: loads.length > 0 ? loads.map(loadFromDraft) : [blankLoad()],
  };
}

/** Amounts can change once a contract is accepted, and one correction should then be enough. */
const mirrorsItsDrop = (stop: ContractStop, load: readonly ContractStop[]) =>
  !stop.done &&
  load.length === 2 &&
  load.some(
    ({ kind, boxes, scuPerBox }) =>
      kind === 'drop' && boxes === stop.boxes && scuPerBox === stop.scuPerBox,
  );

export function formFromContract(contract: ContractWithStops): ContractForm {
  const { title, payout, maxBoxScu, stops } = contract;
  const loads = [...groupBy(stops, (stop) => stop.load).values()].map((members) => ({
    commodityId: members[0]!.commodityId,
    commodityName: members[0]!.commodityName,
    commodityDoubt: null,
    stops: members.map((stop) => ({
      ...blankStop(stop.kind),
      ...countText(stop),
      stopId: stop.id,
      locationId: stop.locationId,
      locationName: stop.locationName,
      bodyName: stop.bodyName,
      proposed: stop.estimated || mirrorsItsDrop(stop, members),
    })),
  }));
  return {
    ...blankContract(),
    title,
    payout: payoutText(payout),
    maxBoxScu: amountText(maxBoxScu),
    loads,
  };
}

type Share = Pick<StopForm, 'kind' | 'proposed' | 'locationName'>;

const isProposed = ({ kind, proposed }: Share): boolean => proposed && kind === 'pickup';

/** A load's proposed pickups by place. One place has two where its share takes two box sizes. */
export const proposedByPlace = <Stop extends Share>(load: readonly Stop[]): Stop[][] => [
  ...groupBy(load.filter(isProposed), (stop) => stop.locationName || stop).values(),
];

/** A lone proposed pickup is no estimate: it brings exactly what the others do not. */
export const isEstimate = (stop: Share, load: readonly Share[]): boolean =>
  isProposed(stop) && proposedByPlace(load).length > 1;

/** The stops that a valid form saves. Those that were saved before keep their ids and ticks. */
export function stopsFromEntry(
  { loads }: ContractEntry,
  contractId: string,
  saved: readonly ContractStop[],
  newId: () => string,
): ContractStop[] {
  let order = 0;
  return loads.flatMap(({ commodityId, commodityName, stops }, load) =>
    stops.map((stop) => {
      const { stopId, kind, locationId, locationName, bodyName, boxes, scuPerBox } = stop;
      const before = saved.find((old) => old.id === stopId && old.kind === kind);
      return {
        id: stopId ?? newId(),
        contractId,
        load,
        order: order++,
        kind,
        locationId,
        locationName,
        bodyName,
        commodityId,
        commodityName,
        boxes,
        scuPerBox,
        estimated: isEstimate(stop, stops),
        done: before?.done ?? false,
        turn: before?.turn ?? null,
      };
    }),
  );
}

/** How many fields are still highlighted. */
export const standingDoubts = (form: ContractForm): number =>
  [
    standingDoubt(form.titleDoubt, form.title),
    standingDoubt(form.payoutDoubt, form.payout),
    ...form.loads.flatMap((load) => [
      standingDoubt(load.commodityDoubt, load.commodityName),
      ...load.stops.flatMap((stop) => [
        standingDoubt(stop.locationDoubt, stop.locationName),
        standingDoubt(stop.boxesDoubt, stop.boxes),
      ]),
    ]),
  ].filter(Boolean).length;

/** A stop's amount as typed so far, or null while it is not one. */
export function typedCount(stop: Pick<StopForm, 'boxes' | 'scuPerBox'>): BoxCount | null {
  const boxes = parseAmount(stop.boxes, { whole: true });
  const size = parseAmount(stop.scuPerBox, { whole: false });
  if (!boxes.ok || !size.ok || boxes.value <= 0 || size.value <= 0) return null;
  return { boxes: boxes.value, scuPerBox: size.value };
}
