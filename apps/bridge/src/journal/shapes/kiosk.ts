import { auec, figure, scu as inScu } from '@companion/shared/format';
import type { Draft, KioskRequest } from '../game';
import { commodityName } from '../names/commodities';
import { here, placeNow, refusal } from './counter';
import { amountIn, field, type Entry, type Shape } from './shape';

/** A kiosk logs the request, and nothing more unless it refuses, which takes about half a second. */
export const REFUSAL_WINDOW_MS = 3_000;
/** A request that hangs has blocked later ones for up to 19 minutes. */
const LONGEST_HANG_MS = 20 * 60_000;
const REQUESTS_KEPT = 8;

const KIOSK = 'CEntityComponentCommodityUIProvider::';
const BOX_GROUP = /boxSize\[([^\]]*)\] \| unitAmount\[([^\]]*)\]/g;

type Side = KioskRequest['side'];
/** Loose goods, such as hand-mined gems, are counted in items. */
type Amount = { scu: number } | { items: number };

function amountBought(entry: Entry): Amount | null {
  const hundredths = amountIn(field(entry, 'quantity'));
  return hundredths ? { scu: hundredths / 100 } : null;
}

/** `quantity` is all that the player holds. What is sold is the boxes, where any are listed. */
function amountSold(entry: Entry): Amount | null {
  const listed = /Cargo Box Data:(.*?)(?:\[Team_|$)/.exec(entry.message)?.[1] ?? '';
  if (/\d/.test(listed)) {
    const groups = [...listed.matchAll(BOX_GROUP)];
    const scu = groups.reduce(
      (sum, [, size, count]) => sum + (amountIn(size) ?? NaN) * (amountIn(count) ?? NaN),
      0,
    );
    return scu > 0 && !/\d/.test(listed.replace(BOX_GROUP, '')) ? { scu } : null;
  }
  const quantity = field(entry, 'quantity');
  const units = amountIn(quantity);
  if (!units) return null;
  if (field(entry, 'transactionMode') === 'Entities') return { items: units };
  return { scu: quantity?.endsWith('cSCU') ? units / 100 : units };
}

function unreadable({ game }: Entry): Draft {
  game.kiosk.unread = true;
  return { kind: 'trade', text: 'A trade at a kiosk could not be read. Enter it by hand.' };
}

/** Nothing logs a departure, so another shop with no new place is the only sign of one. */
function enterShop(entry: Entry): void {
  const { game } = entry;
  const shopId = field(entry, 'shopId');
  if (game.kiosk.shopId !== null && game.kiosk.shopId !== shopId) game.landed = false;
  game.kiosk.shopId = shopId;
}

function requested(entry: Entry, side: Side): Draft | undefined {
  const { game, offset, ts } = entry;
  const amount = side === 'buy' ? amountBought(entry) : amountSold(entry);
  const exactTotal = amountIn(field(entry, side === 'buy' ? 'price' : 'amount'));
  if (!amount || exactTotal === null) {
    game.kiosk.requests = [];
    return unreadable(entry);
  }
  enterShop(entry);
  const total = Math.round(exactTotal);
  const commodity = commodityName(field(entry, 'resourceGUID') ?? '');
  const goods =
    'scu' in amount
      ? `${inScu(amount.scu)} ${commodity ?? 'of an unknown commodity'}`
      : `${figure(amount.items)} × ${commodity ?? 'an unknown commodity'}`;
  const text = `${side === 'buy' ? 'Bought' : 'Sold'} ${goods} for ${auec(total)}${here(entry)}`;
  const request = { offset, ts, side, total, commodity, goods };
  game.kiosk.read = true;
  game.kiosk.requests = [...game.kiosk.requests, request].slice(-REQUESTS_KEPT);
  entry.hold(
    side,
    REFUSAL_WINDOW_MS,
    'scu' in amount
      ? { kind: 'trade', text, data: { side, commodity, ...amount, total, place: placeNow(entry) } }
      : { kind: 'purchase', text, data: { side, total } },
  );
  return undefined;
}

/** The kiosk is still waiting on the last request that it did not refuse, so that one has hung. */
function withdrawal({ game, ts }: Entry, blocked?: KioskRequest): Draft | undefined {
  const hung = game.kiosk.requests.at(-1);
  // A double tap is refused in the same words, while the first request is merely under way.
  if (!hung || ts - hung.ts <= REFUSAL_WINDOW_MS) return undefined;
  game.kiosk.requests = [];
  const { goods, commodity, ...withdraws } = hung;
  const isAboard =
    hung.side === 'buy' && blocked?.side === 'sell' && blocked.commodity === commodity;
  if (isAboard || ts - hung.ts > LONGEST_HANG_MS) return undefined;
  const deal = hung.side === 'buy' ? 'purchase' : 'sale';
  return { kind: 'trade', text: `The ${deal} of ${goods} hung at the kiosk`, withdraws };
}

/** A refusal names only the side. One with no request just before it cancels nothing. */
function refused(entry: Entry, result: string, type: string): Draft | undefined {
  const { kiosk } = entry.game;
  const side = type === 'Buying' ? 'buy' : 'sell';
  const latest = kiosk.requests.filter((request) => request.side === side).at(-1);
  const told = (): Draft => ({ kind: 'trade', text: refusal(`${type} ${latest?.goods}`, entry) });
  const blocked = latest && entry.overrule(side, told) ? latest : undefined;
  kiosk.requests = kiosk.requests.filter((request) => request !== blocked);
  if (result === 'WaitingForPendingResult') return withdrawal(entry, blocked);
  // The kiosk has answered, so nothing from before the window can be hanging.
  kiosk.requests = kiosk.requests.filter(({ ts }) => entry.ts - ts <= REFUSAL_WINDOW_MS);
  return undefined;
}

export const KIOSK_SHAPES: Shape[] = [
  { tag: `${KIOSK}SendCommodityBuyRequest`, read: (entry) => requested(entry, 'buy') },
  { tag: `${KIOSK}SendCommoditySellRequest`, read: (entry) => requested(entry, 'sell') },
  {
    tag: `${KIOSK}RmToken_CommodityTransactionResponse`,
    pattern: /result\[(?!Success\])(\w*)\] type\[(Buying|Selling)\]/,
    read: refused,
  },
  {
    // A patch may rename the tag. While the known ones are read, this is some other line.
    tagWith: 'Commodity',
    pattern: /(?:Buy|Sell|Purchase|Trade)\w{0,20}Request|\bresourceGUID\[.*\bquantity\[/,
    read: (entry) => !entry.game.kiosk.read && unreadable(entry),
  },
];
