import { auec, figure, scu as inScu } from '@companion/shared/format';
import type { Draft, ShopRequest } from '../game';
import { commodityName } from '../names/commodities';
import { itemCoded } from '../names/ships';
import { lookup } from '../names/words';
import { amountIn, field, type Entry, type Shape } from './shape';

/** A kiosk logs the request, and nothing more unless it refuses, which takes about half a second. */
export const REFUSAL_WINDOW_MS = 3_000;
const SHOP_ANSWER_MS = 15_000;
const MAX_SHOP_REQUESTS = 20;

/** The misspellings are the game's. */
const reasonCoded = lookup({
  InsufficentFunds: 'not enough money',
  InsufficientFunds: 'not enough money',
  InsuffientStock: 'not enough stock',
  InsufficientStock: 'not enough stock',
  InvalidQuantityError: 'the amount was not accepted',
  CargoCreationFailed: 'the cargo could not be loaded',
  TransactionCostMismatch: 'the price changed',
});

function refusal(what: string, entry: Entry): string {
  const reason = reasonCoded(field(entry, 'result') ?? '');
  return `${what} was refused${reason ? `: ${reason}` : ''}`;
}

const goodsOf = (scu: number, commodity: string | null) =>
  `${inScu(scu)} ${commodity ?? 'of an unknown commodity'}`;

const placeNow = ({ game }: Entry) => (game.landed ? game.place : null);

function here(entry: Entry): string {
  const place = placeNow(entry);
  return place ? ` at ${place.name}` : '';
}

function kioskRequest(entry: Entry, side: 'buy' | 'sell', totalField: string): undefined {
  const quantity = field(entry, 'quantity');
  const units = amountIn(quantity);
  const exactTotal = amountIn(field(entry, totalField));
  if (!units || exactTotal === null) return;
  // A buy states hundredths of an SCU, and a sell whole ones.
  const scu = side === 'buy' || quantity?.endsWith('cSCU') ? units / 100 : units;
  const total = Math.round(exactTotal);
  const commodity = commodityName(field(entry, 'resourceGUID') ?? '');
  const verb = side === 'buy' ? 'Bought' : 'Sold';
  entry.hold(side, REFUSAL_WINDOW_MS, {
    kind: 'trade',
    text: `${verb} ${goodsOf(scu, commodity)} for ${auec(total)}${here(entry)}`,
    data: { side, commodity, scu, total, place: placeNow(entry) },
  });
}

/** A refusal names only the side. One with no request just before it says nothing, and is dropped. */
function kioskRefusal(entry: Entry, type: string): undefined {
  entry.overrule(type === 'Buying' ? 'buy' : 'sell', (held) => {
    if (held.kind !== 'trade' || !held.data) return held;
    const goods = goodsOf(held.data.scu, held.data.commodity);
    return { kind: 'trade', text: refusal(`${type} ${goods}`, entry) };
  });
}

const shopRequest = (tag: string, verb: ShopRequest['verb']): Shape => ({
  tag,
  read(entry) {
    const total = amountIn(field(entry, 'client_price'));
    if (total === null) return false;
    const count = amountIn(field(entry, 'quantity')) ?? 1;
    const item = itemCoded(field(entry, 'itemName') ?? '');
    const goods = count > 1 ? `${figure(count)} × ${item}` : item;
    const { shopRequests } = entry.game;
    shopRequests.push({ ts: entry.ts, verb, goods, total: Math.round(total) });
    if (shopRequests.length > MAX_SHOP_REQUESTS) shopRequests.shift();
    return false;
  },
});

/** Shops answer their requests in order. */
function shopAnswer(entry: Entry, result: string): Draft | false {
  const { game, ts } = entry;
  game.shopRequests = game.shopRequests.filter(
    (asked) => Math.abs(ts - asked.ts) <= SHOP_ANSWER_MS,
  );
  const request = game.shopRequests.shift();
  if (!request) return false;
  const { verb, goods, total } = request;
  const side = verb === 'Sold' ? 'sell' : 'buy';
  if (result !== 'Success') {
    const doing = { Bought: 'Buying', Sold: 'Selling', Rented: 'Renting' }[verb];
    return { kind: 'purchase', text: refusal(`${doing} ${goods}`, entry) };
  }
  const text = `${verb} ${goods} for ${auec(total)}${here(entry)}`;
  return { kind: 'purchase', text, data: { side, total } };
}

/** A notice with one sum of money in it, which the pattern gives as `SUM`. */
const sumNotice = (pattern: string, draft: (amount: number) => Draft): Shape => ({
  notice: new RegExp(pattern.replace('SUM', String.raw`(\d{1,3}(?:[,.]\d{3}){1,3}|\d{1,12})`)),
  read: (_, digits) => draft(Number(digits.replace(/\D/g, ''))),
});

const awarded = (amount: number): Draft => ({
  kind: 'payout',
  text: `Awarded ${auec(amount)}`,
  data: { amount },
});

const KIOSK = 'CEntityComponentCommodityUIProvider::';
const SHOP = 'CEntityComponentShopUIProvider::';
const COUNTER = 'CEntityComponentShoppingProvider::';
const RESULT = /\bresult\[(\w+)\]/;

export const MONEY_SHAPES: Shape[] = [
  { tag: `${KIOSK}SendCommodityBuyRequest`, read: (entry) => kioskRequest(entry, 'buy', 'price') },
  {
    tag: `${KIOSK}SendCommoditySellRequest`,
    read: (entry) => kioskRequest(entry, 'sell', 'amount'),
  },
  {
    tag: `${KIOSK}RmToken_CommodityTransactionResponse`,
    pattern: /result\[(?!Success\])\w*\] type\[(Buying|Selling)\]/,
    read: kioskRefusal,
  },

  shopRequest(`${SHOP}SendShopBuyRequest`, 'Bought'),
  shopRequest(`${SHOP}SendShopSellRequest`, 'Sold'),
  shopRequest(`${SHOP}SendRentalRequest`, 'Rented'),
  shopRequest(`${COUNTER}SendStandardItemBuyRequest`, 'Bought'),
  shopRequest(`${COUNTER}SendRentalRequest`, 'Rented'),
  { tag: `${SHOP}RmShopFlowResponse`, pattern: RESULT, read: shopAnswer },
  { tag: `${COUNTER}RmShopFlowResponse`, pattern: RESULT, read: shopAnswer },

  sumNotice('^Awarded SUM aUEC', awarded),
  sumNotice('^SUM aUEC erhalten', awarded),
  sumNotice(String.raw`^\S+ has sent you:\s+SUM aUEC`, (amount) => ({
    kind: 'payout',
    text: `Another player sent you ${auec(amount)}`,
    data: { amount },
  })),
  sumNotice(String.raw`^You sent \S+:\s+SUM aUEC`, (total) => ({
    kind: 'purchase',
    text: `Sent ${auec(total)} to another player`,
    data: { side: 'buy', total },
  })),
  sumNotice('^Fined SUM a?UEC', (fine) => ({
    kind: 'combat',
    text: `Fined ${auec(fine)}`,
    data: { fine },
  })),
  {
    notice: /^Received Blueprint: (.+)/,
    read: ({ game }, name) => ({
      kind: 'purchase',
      text: `Received a blueprint: ${game.withoutHandles(name)}`,
    }),
  },
  {
    notice: /^A Refinery Work Order has been Completed at (.+)/,
    read: ({ game }, place) => ({
      kind: 'purchase',
      text: `A refinery order is ready at ${game.withoutHandles(place)}`,
    }),
  },
];
