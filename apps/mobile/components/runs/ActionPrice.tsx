import type { Action } from '@companion/rules/ledger';
import { sideOf } from '@companion/shared/market';
import { PriceAge } from '@/components/market/PriceAge';
import { PriceButton } from '@/components/sightings/PriceButton';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { SIDE_WORDS } from '@/lib/sightings/words';
import { priceLabel } from '@/lib/trade/wording';

/** The price that an action will meet. It can be corrected while the market has its quote. */
export function ActionPrice({ action }: { action: Action }) {
  const { kind, leg, terminalId, price, observedAt } = action;
  const quote = useQuotesOf()(leg.commodityId).find(
    (each) => each.terminalId === terminalId && each[kind],
  );
  const quoted = quote && sideOf(quote, kind);
  return quoted ? (
    <PriceButton quoted={{ ...quoted, price, observedAt }} />
  ) : (
    <PriceAge price={`${SIDE_WORDS[kind].verb} ${priceLabel(price)}`} observedAt={observedAt} />
  );
}
