import type { Planning } from '@companion/rules/ledger';
import type { SaleStop } from '@companion/rules/trade';
import { scu } from '@companion/shared/format';
import { FigureLine } from '@/components/ui/FigureLine';
import { Column } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Step } from '@/components/ui/Step';
import { Text } from '@/components/ui/Text';
import { LAWLESS_PILL } from '@/lib/trade/badges';
import { distanceLabel } from '@/lib/trade/wording';
import { BuyerRow } from './BuyerRow';

export function SaleStops({ stops, names }: { stops: readonly SaleStop[]; names: Planning }) {
  return (
    <Column gap="none">
      {stops.map(({ terminalId, trip, lawless, sales }, at) => (
        <Step key={terminalId} state="ahead" number={at + 1} last={at === stops.length - 1}>
          <FigureLine words={<Text variant="strong">{names.terminalName(terminalId)}</Text>}>
            {lawless && <Pill {...LAWLESS_PILL} />}
            {trip && <Text tone="muted">{distanceLabel(trip)}</Text>}
          </FigureLine>
          <Column role="list" gap="xs">
            {sales.map((sale) => (
              <BuyerRow
                key={sale.commodityId}
                buyer={{ ...sale, takesScu: sale.scu, value: sale.total }}
                title={`${scu(sale.scu)} ${names.commodityName(sale.commodityId)}`}
                scu={sale.scu}
              />
            ))}
          </Column>
        </Step>
      ))}
    </Column>
  );
}
