import { betterBuyers, type Buyer } from '@companion/rules/cargo';
import { withBuyer } from '@companion/rules/runs';
import type { Leg } from '@companion/shared/runs';
import { BuyerRow } from '@/components/cargo/BuyerRow';
import { Sheet } from '@/components/layout/Sheet';
import { MarketGate } from '@/components/market/MarketGate';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { usePreference } from '@/lib/db/preferences';
import { useAtlas, useLocations, usePrices, useTravelModel } from '@/lib/market/hooks';
import { changeLeg } from '@/lib/runs/actions';
import { loadLabel } from '@/lib/runs/wording';
import { routeOptionsPreference } from '@/lib/trade/preferences';

interface BuyersSheetProps {
  leg: Leg;
  needsLoadingDock: boolean;
  onClose: () => void;
}

/** Terminals that pay more for a leg's cargo than its own buyer does now, outside avoided places. */
export function BuyersSheet({ leg, needsLoadingDock, onClose }: BuyersSheetProps) {
  const lists = [usePrices(), useLocations()];
  const atlas = useAtlas();
  const [{ avoidLocationIds }] = usePreference(routeOptionsPreference);
  const travel = useTravelModel()?.avoiding(avoidLocationIds);
  const avoided = (id: string) =>
    atlas?.path(id).some((each) => avoidLocationIds.includes(each.id));
  const reachable = useQuotesOf()(leg.commodityId).filter(
    ({ terminalId: id }) =>
      (!needsLoadingDock || atlas?.byId(id)?.terminal?.hasLoadingDock) &&
      (id === leg.toTerminalId || !avoided(id)),
  );
  const buyers = betterBuyers(reachable, leg.scu, leg.toTerminalId);

  async function choose({ quote: { terminalId, observedAt }, price }: Buyer) {
    const name = atlas!.name(terminalId);
    const change = (stored: Leg) => withBuyer(stored, { terminalId, name, price, observedAt });
    if (await changeLeg(leg, `Now bound for ${name}`, change)) onClose();
  }

  return (
    <Sheet title={`Buyers for ${loadLabel(leg)}`} onClose={onClose}>
      <MarketGate lists={lists}>
        <Text tone="muted">
          {buyers.length === 0
            ? `Nobody pays more for this load than ${leg.toName}${avoidLocationIds.length > 0 ? ', outside the places that you avoid' : ''}.`
            : `Pick one that pays more than ${leg.toName}. Distances are from ${leg.fromName}.`}
        </Text>
        <Column>
          {buyers.map((buyer) => (
            <Touchable key={buyer.quote.terminalId} onPress={() => choose(buyer)}>
              <Row>
                <Column grow>
                  <BuyerRow
                    buyer={buyer}
                    scu={leg.scu}
                    atlas={atlas}
                    trip={travel?.between(leg.fromTerminalId, buyer.quote.terminalId)}
                  />
                </Column>
                <Icon name="chevron-forward" size={18} />
              </Row>
            </Touchable>
          ))}
        </Column>
      </MarketGate>
    </Sheet>
  );
}
