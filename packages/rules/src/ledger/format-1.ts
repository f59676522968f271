import { LEG_STATUSES, type Deal, type LegRecord, type RunRecord } from '@companion/shared/ledger';
import { z } from 'zod';
import type { Books } from './books';
import { roundScu } from './sums';

/** The first stored format, in which a leg held one purchase and one sale. It never changes. */

const [text, time] = [z.string(), z.int()];
const [amount, figure] = [z.number().positive(), z.number().nonnegative()];

export const format1Leg = z.object({
  id: text,
  runId: text,
  order: z.int().min(1),
  fromTerminalId: text,
  fromName: text,
  toTerminalId: text,
  toName: text,
  commodityId: text,
  commodityName: text,
  illegal: z.boolean(),
  status: z.enum(LEG_STATUSES),
  scu: amount,
  buyPrice: figure,
  sellPrice: figure,
  soldScu: figure,
  notedScu: figure,
  plannedScu: amount,
  plannedBuyPrice: figure,
  plannedSellPrice: figure,
  buyObservedAt: time,
  sellObservedAt: time,
  boughtAt: time.nullable(),
  soldAt: time.nullable(),
});

export const format1Note = z.object({
  id: text,
  commodityId: text,
  commodityName: text,
  scu: amount,
  updatedAt: time,
});

type OldLeg = z.infer<typeof format1Leg>;
type OldRun = RunRecord & { status: string };

export interface Format1 {
  runs: readonly OldRun[];
  legs: readonly OldLeg[];
  cargoNotes: readonly z.infer<typeof format1Note>[];
}

/** The id of the deal that unloads what format 1 had moved from a leg to a note. */
export const notedCargoId = (legId: string): string => `${legId}:noted`;

const NO_CASH = { terminalId: null, terminalName: null, total: null };
const TYPED = { source: 'typed', eventId: null } as const;

const planOf = (leg: OldLeg): LegRecord => ({
  id: leg.id,
  runId: leg.runId,
  order: leg.order,
  fromTerminalId: leg.fromTerminalId,
  fromName: leg.fromName,
  toTerminalId: leg.toTerminalId,
  toName: leg.toName,
  commodityId: leg.commodityId,
  commodityName: leg.commodityName,
  illegal: leg.illegal,
  scu: leg.plannedScu,
  buyPrice: leg.plannedBuyPrice,
  sellPrice: leg.plannedSellPrice,
  buyObservedAt: leg.buyObservedAt,
  sellObservedAt: leg.sellObservedAt,
  shares: [],
  detours: [],
  deferred: leg.status === 'deferred',
});

function dealsOf(leg: OldLeg, run: OldRun | undefined): Deal[] {
  const { id, commodityId, commodityName, boughtAt } = leg;
  if (boughtAt === null) return [];
  const at = leg.soldAt ?? boughtAt;
  const shipId = run?.shipId ?? null;
  const common = {
    ...TYPED,
    ...NO_CASH,
    commodityId,
    commodityName,
    shipId,
    legId: id,
    lotId: id,
    at,
  };
  const unsold = roundScu(leg.scu - leg.soldScu);
  const noted = Math.min(leg.notedScu, unsold);
  // A done run's leftovers took no room in format 1, and are long gone from the ship.
  const left = run?.status === 'done' ? roundScu(unsold - noted) : 0;
  const deals: Deal[] = [
    {
      ...common,
      id: `${id}:bought`,
      kind: 'buy',
      terminalId: leg.fromTerminalId,
      terminalName: leg.fromName,
      scu: leg.scu,
      total: leg.scu * leg.buyPrice,
      at: boughtAt,
    },
    {
      ...common,
      id: `${id}:sold`,
      kind: 'sell',
      terminalId: leg.toTerminalId,
      terminalName: leg.toName,
      scu: leg.soldScu,
      total: leg.soldScu * leg.sellPrice,
    },
    { ...common, id: notedCargoId(id), kind: 'unload', scu: noted },
    { ...common, id: `${id}:left`, kind: 'unload', scu: left },
  ];
  return deals.filter(({ scu }) => scu > 0);
}

/**
 * Format 1 counted noted cargo in both its leg and its note. So the leg unloads it, and the note
 * opens as cargo with no ship and an unknown cost.
 */
export function fromFormat1({ runs, legs, cargoNotes }: Format1): Pick<Books, 'legs' | 'deals'> {
  const runsById = new Map(runs.map((run) => [run.id, run]));
  const notes = cargoNotes.map(({ updatedAt: at, ...note }): Deal => ({
    ...note,
    ...TYPED,
    ...NO_CASH,
    kind: 'note',
    shipId: null,
    legId: null,
    lotId: note.id,
    at,
  }));
  return {
    legs: legs.map(planOf),
    deals: [...legs.flatMap((leg) => dealsOf(leg, runsById.get(leg.runId))), ...notes],
  };
}
