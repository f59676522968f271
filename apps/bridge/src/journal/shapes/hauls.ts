import { counted, scu } from '@companion/shared/format';
import type { LoggedDelivery, LoggedStop } from '@companion/shared/journal';
import type { Draft } from '../game';
import type { Mission } from '../mission';
import { contractCoded } from '../names/contracts';
import { contractEvent, missionOf } from './missions';
import { field, NOTICE_WAIT_MS, type Entry, type Shape } from './shape';

const STOP_ID = /^(pickup|dropoff)_([\w-]+)$/;
/** Any other Deliver line counts items, and belongs to a supply contract. */
const DELIVER = String.raw`\s*(Deliver [\d,]+/([1-9][\d,]{0,8}) (SCU|Cargo Boxes)(?: of (.{1,120}?))? to ([^]+?))\.?$`;

const marker = (tag: string): Shape => ({
  tag,
  read(entry) {
    const mission = missionOf(entry, field(entry, 'missionId'));
    const [generator, contract] = [field(entry, 'generator name'), field(entry, 'contract')];
    if (!mission || !generator) return false;
    mission.codes ??= contractCoded(generator, contract ?? '');
    const [, kind, leg = ''] = STOP_ID.exec(field(entry, 'objectiveId') ?? '') ?? [];
    if (kind === 'pickup') mission.addPickup(leg);
    if (kind === 'dropoff') mission.addDrop(leg);
    return false;
  },
});

function cargoOf({ amount, unit, commodity }: LoggedDelivery): string {
  if (amount === null) return commodity ?? 'cargo';
  return unit === 'scu'
    ? `${scu(amount)} ${commodity ?? 'of cargo'}`
    : `${counted(amount, 'box', 'boxes')} of ${commodity ?? 'cargo'}`;
}

function stopMade({ game }: Entry, mission: Mission, kind: LoggedStop['kind'], leg: string): Draft {
  const stop = { ...mission.deliveryOn(leg), kind, place: game.place };
  const [verb, towards] = kind === 'pickup' ? ['Picked up', 'for'] : ['Delivered', 'to'];
  const text = `${verb} ${cargoOf(stop)}${stop.destination ? ` ${towards} ${stop.destination}` : ''}`;
  return contractEvent(mission, text, { state: 'objective', stop });
}

/** A line and a notice both report a delivery, and a login can report it again. */
const isFirstReport = ({ game, ts }: Entry, stop: string) => game.isNews(stop, 'made', ts);

const stopKey = (mission: Mission, kind: string, leg: string) => `${mission.key} ${kind} ${leg}`;

/** A notice with a Deliver line, which its contract learns from before `report` words the event. */
const deliverNotice = (
  label: string,
  report: (entry: Entry, mission: Mission | null, leg: string, line: string) => Draft | false,
): Shape => ({
  notice: new RegExp(`^${label}:${DELIVER}`),
  read(entry, line, amount, unit, goods, place) {
    const { game } = entry;
    const mission = missionOf(entry);
    const leg = STOP_ID.exec(field(entry, 'ObjectiveId') ?? '')?.[2] ?? `${goods} ${place}`;
    mission?.addDrop(leg, {
      commodity: goods ? game.withoutHandles(goods) : null,
      destination: game.withoutHandles(place),
      amount: Number(amount.replace(/,/g, '')),
      unit: unit === 'SCU' ? 'scu' : 'boxes',
    });
    return report(entry, mission, leg, game.withoutHandles(line));
  },
});

export const HAUL_SHAPES: Shape[] = [
  marker('CLocalMissionPhaseMarker::CreateMarker'),
  marker('SMarkerHandler_Base::CreateMissionObjectiveMarker'),
  deliverNotice('New Objective', ({ game, ts }, mission, leg, line) => {
    const data = { state: 'objective', haul: mission?.haul } as const;
    const isNews = game.isNews(`${mission?.key} ${leg}`, line, ts);
    return isNews && contractEvent(mission, `New objective: ${line}`, data);
  }),
  deliverNotice('Objective Complete', (entry, mission, leg, line) => {
    if (!mission) return contractEvent(null, `Objective complete: ${line}`, { state: 'objective' });
    const [key, draft] = [stopKey(mission, 'drop', leg), stopMade(entry, mission, 'drop', leg)];
    return !entry.overrule(key, () => draft) && isFirstReport(entry, key) && draft;
  }),
  {
    tag: 'ObjectiveUpserted',
    pattern:
      /mission_id ([\w-]{1,60}) - objective_id (pickup|dropoff)_([\w-]{1,100}) - state \w+_COMPLETED/,
    read(entry, id, code, leg) {
      const mission = missionOf(entry, id);
      if (!mission) return false;
      const kind = code === 'pickup' ? 'pickup' : 'drop';
      const [key, draft] = [stopKey(mission, kind, leg), stopMade(entry, mission, kind, leg)];
      if (!isFirstReport(entry, key)) return false;
      if (kind === 'pickup') return draft;
      // The notice that follows may say what was delivered, and where.
      entry.hold(key, NOTICE_WAIT_MS, draft);
      return false;
    },
  },
];
