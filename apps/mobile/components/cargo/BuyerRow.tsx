import type { Atlas } from '@companion/market/atlas';
import type { Buyer } from '@companion/rules/cargo';
import type { Trip } from '@companion/rules/travel';
import { dotted, figure } from '@companion/shared/format';
import { PriceAge } from '@/components/market/PriceAge';
import { Column } from '@/components/ui/Flex';
import { Line } from '@/components/ui/Line';
import { Txt } from '@/components/ui/Txt';
import { demandLabel, distanceLabel, priceLabel } from '@/lib/trade/wording';

interface BuyerRowProps {
  buyer: Buyer;
  /** The cargo on offer, which the buyer may not take all of. */
  scu: number;
  atlas: Atlas | undefined;
  /** Given where the row is a button that changes a leg's buyer. */
  trip?: Trip;
}

export function BuyerRow({
  buyer: { quote, price, takesScu, value },
  scu,
  atlas,
  trip,
}: BuyerRowProps) {
  const about = dotted(
    atlas?.path(quote.terminalId)[0]?.name,
    trip && distanceLabel(trip),
    demandLabel(quote),
  );
  return (
    <Column gap="none" role={trip ? undefined : 'listitem'}>
      <Line words={<Txt kind="label">{atlas?.name(quote.terminalId)}</Txt>}>
        <Txt kind="label">{`${priceLabel(price)} each`}</Txt>
        <PriceAge observedAt={quote.observedAt} />
      </Line>
      <Line
        words={
          <Txt kind="small" tone={takesScu < scu ? 'warn' : 'muted'}>
            {about}
          </Txt>
        }
      >
        <Txt kind="small" tone="muted">{`pays ${figure(value)}`}</Txt>
      </Line>
    </Column>
  );
}
