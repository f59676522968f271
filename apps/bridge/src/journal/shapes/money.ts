import { auec, figure } from '@companion/shared/format';
import type { Draft, ShopRequest } from '../game';
import { itemCoded } from '../names/items';
import { here, refusal } from './counter';
import { amountIn, field, type Entry, type Shape } from './shape';

const SHOP_ANSWER_MS = 15_000;
const MAX_SHOP_REQUESTS = 20;
/** An award has followed its contract's end by up to 138 ms. */
const AWARD_MS = 2_000;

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
const sumNotice = (pattern: string, draft: (amount: number, entry: Entry) => Draft): Shape => ({
  notice: new RegExp(pattern.replace('SUM', String.raw`(\d{1,3}(?:[,.]\d{3}){1,3}|\d{1,12})`)),
  read: (entry, digits) => draft(Number(digits.replace(/\D/g, '')), entry),
});

function awarded(amount: number, { game, ts }: Entry): Draft {
  const contracts = game.completions
    .filter((completion) => Math.abs(ts - completion.ts) <= AWARD_MS)
    .map(({ mission: { key, title } }) => ({ key, title }));
  const data = contracts.length > 0 ? { amount, contracts } : { amount };
  return { kind: 'payout', text: `Awarded ${auec(amount)}`, data };
}

const SHOP = 'CEntityComponentShopUIProvider::';
const COUNTER = 'CEntityComponentShoppingProvider::';
const RESULT = /\bresult\[(\w+)\]/;

export const MONEY_SHAPES: Shape[] = [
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
    notice: /^(A|\d{1,3}) Refinery Work Orders? ha(?:s|ve) been Completed at (.+)/,
    read({ game }, count, place) {
      const orders = Number(count) > 1 ? `${count} refinery orders are` : 'A refinery order is';
      return { kind: 'purchase', text: `${orders} ready at ${game.withoutHandles(place)}` };
    },
  },
];
