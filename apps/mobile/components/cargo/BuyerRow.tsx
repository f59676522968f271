import type { Atlas } from '@companion/market/atlas';
import type { Buyer } from '@companion/rules/cargo';
import type { Trip } from '@companion/rules/travel';
import { dotted, figure } from '@companion/shared/format';
import { PriceAge } from '@/components/market/PriceAge';
import { Column } from '@/components/ui/Flex';
import { FigureLine } from '@/components/ui/FigureLine';
import { Text } from '@/components/ui/Text';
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
      <FigureLine words={<Text variant="label">{atlas?.name(quote.terminalId)}</Text>}>
        <Text variant="label">{`${priceLabel(price)} each`}</Text>
        <PriceAge observedAt={quote.observedAt} />
      </FigureLine>
      <FigureLine
        words={
          <Text variant="small" tone={takesScu < scu ? 'warn' : 'muted'}>
            {about}
          </Text>
        }
      >
        <Text variant="small" tone="muted">{`pays ${figure(value)}`}</Text>
      </FigureLine>
    </Column>
  );
}
