import type { Deal, Leg, LegStatus } from '@companion/shared/runs';
import { roundScu } from '../cargo';

/** A leg that still has to be flown. */
export const isOpen = (leg: Leg): boolean => leg.status === 'planned' || leg.status === 'bought';

/** Bought, and neither sold nor handed over to Cargo Notes. */
export const aboardScu = (leg: Leg): number =>
  leg.boughtAt === null ? 0 : Math.max(0, roundScu(leg.scu - leg.soldScu - leg.notedScu));

export const plannedProfit = (leg: Leg): number =>
  leg.plannedScu * (leg.plannedSellPrice - leg.plannedBuyPrice);

/** What the leg earns if all of it sells at its present sell price. */
export const expectedProfit = (leg: Leg): number => leg.scu * (leg.sellPrice - leg.buyPrice);

/** Only what was sold counts. Cargo that is left over is still worth what it cost. */
export const realProfit = (leg: Leg): number => leg.soldScu * (leg.sellPrice - leg.buyPrice);

/** What a purchase form starts from: the real figures if there are any, else the plan. */
export const purchaseOf = (leg: Leg): Deal => ({ scu: leg.scu, price: leg.buyPrice });

export const saleOf = (leg: Leg): Deal => ({ scu: leg.soldScu || leg.scu, price: leg.sellPrice });

const unsold = (leg: Leg): Leg => ({
  ...leg,
  sellPrice: leg.plannedSellPrice,
  soldScu: 0,
  soldAt: null,
});

/** Records the whole purchase, replacing any earlier one. */
export const withPurchase = (leg: Leg, { scu, price }: Deal, at: number): Leg => ({
  ...unsold(leg),
  status: 'bought',
  scu,
  buyPrice: price,
  notedScu: 0,
  boughtAt: leg.boughtAt ?? at,
});

/** Cargo Notes can hold no more of a leg than is left unsold. */
const withNoteCapped = (leg: Leg): Leg => ({
  ...leg,
  notedScu: Math.min(leg.notedScu, roundScu(leg.scu - leg.soldScu)),
});

/** Records the whole sale, replacing any earlier one. What was sold must have been bought. */
export const withSale = (leg: Leg, { scu, price }: Deal, at: number): Leg =>
  withNoteCapped({
    ...leg,
    status: 'sold',
    scu: leg.boughtAt === null ? scu : Math.max(leg.scu, scu),
    sellPrice: price,
    soldScu: scu,
    boughtAt: leg.boughtAt ?? at,
    soldAt: leg.soldAt ?? at,
  });

/** Corrects what was paid, and keeps the leg's status and its sale. */
export const withCorrectedPurchase = (leg: Leg, { scu, price }: Deal): Leg =>
  withNoteCapped({ ...leg, scu, buyPrice: price, soldScu: Math.min(leg.soldScu, scu) });

function combined(first: Deal, second: Deal): Deal {
  const scu = roundScu(first.scu + second.scu);
  return { scu, price: (first.scu * first.price + second.scu * second.price) / scu };
}

/** The kiosk sells one box size at a time, so one leg is often several purchases. */
export const addPurchase = (leg: Leg, deal: Deal, at: number): Leg => ({
  ...withPurchase(leg, leg.boughtAt === null ? deal : combined(purchaseOf(leg), deal), at),
  boughtAt: at,
});

export const addSale = (leg: Leg, deal: Deal, at: number): Leg => ({
  ...withSale(leg, leg.soldAt === null ? deal : combined(saleOf(leg), deal), at),
  soldAt: at,
});

/** Any status can follow any other. Bought and sold take the figures that the leg has now. */
export function withStatus(leg: Leg, status: LegStatus, at: number): Leg {
  if (status === leg.status) return leg;
  switch (status) {
    case 'planned':
      return {
        ...unsold(leg),
        status,
        scu: leg.plannedScu,
        buyPrice: leg.plannedBuyPrice,
        notedScu: 0,
        boughtAt: null,
      };
    case 'bought':
      return withPurchase(leg, purchaseOf(leg), at);
    case 'sold':
      return withSale(leg, saleOf(leg), at);
    case 'deferred':
      return { ...unsold(leg), status };
  }
}

/** Takes a deferred leg up where it was left. */
export const resumed = (leg: Leg, at: number): Leg =>
  withStatus(leg, leg.boughtAt === null ? 'planned' : 'bought', at);

export const withCargoNoted = (leg: Leg): Leg => ({
  ...leg,
  notedScu: roundScu(leg.notedScu + aboardScu(leg)),
});

export interface NewBuyer {
  terminalId: string;
  name: string;
  price: number;
  observedAt: number;
}

/** Sends an unsold leg's cargo to another buyer, whose price becomes the plan. */
export const withBuyer = (leg: Leg, buyer: NewBuyer): Leg => ({
  ...leg,
  toTerminalId: buyer.terminalId,
  toName: buyer.name,
  sellPrice: buyer.price,
  plannedSellPrice: buyer.price,
  sellObservedAt: buyer.observedAt,
});
