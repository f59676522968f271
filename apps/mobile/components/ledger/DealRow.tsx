import { priceOf } from '@companion/rules/ledger';
import { dotted, scu } from '@companion/shared/format';
import type { Deal, DealSource } from '@companion/shared/ledger';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFleet } from '@/lib/fleet/hooks';
import { DEAL_VERBS, shipLabel, timeLabel } from '@/lib/ledger/wording';
import { priceLabel } from '@/lib/trade/wording';

const SOURCES: Record<DealSource, string> = { planned: 'as planned', typed: '', logged: 'logged' };

interface DealRowProps {
  deal: Deal;
  /** The ship that goes without saying. */
  shipId: string | null;
  onPress: (deal: Deal) => void;
}

/** One deal, under the leg or the line of cargo that names its goods. */
export function DealRow({ deal, shipId, onPress }: DealRowProps) {
  const { ships } = useFleet();
  const price = priceOf(deal);
  return (
    <Touchable onPress={() => onPress(deal)} accessibilityHint="Correct, move or remove this deal">
      <Row>
        <Column grow gap="none">
          <Text variant="label">
            {`${DEAL_VERBS[deal.kind]} ${scu(deal.scu)}${price === null ? '' : ` at ${priceLabel(price)}`}`}
          </Text>
          <Text variant="small" tone="muted">
            {dotted(
              deal.terminalName,
              deal.shipId !== shipId && shipLabel(ships, deal.shipId),
              timeLabel(deal.at),
              SOURCES[deal.source],
            )}
          </Text>
        </Column>
        <Icon name="create-outline" size={18} />
      </Row>
    </Touchable>
  );
}
