import { dotted, signed } from '@companion/shared/format';
import { ItemRow } from '@/components/data/ItemRow';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import type { NextStep } from '@/lib/theme/parts';
import { switchOff } from '@/lib/trade/filters';
import type { Found } from '@/lib/trade/search';
import { distanceLabel, minutesLabel, noRoutesWording } from '@/lib/trade/wording';

interface NoRoutesProps {
  found: Found;
  onStart: (terminalId: string) => unknown;
}

/** Names what left the list empty, and offers the way out. */
export function NoRoutes({ found, onStart }: NoRoutesProps) {
  const { reason, nearby, market } = found;
  const action: NextStep | undefined =
    reason?.kind === 'filters'
      ? { label: 'Switch off', onPress: () => switchOff(reason.filters) }
      : undefined;
  return (
    <Column>
      <Notice tone="warn" {...noRoutesWording(found)} action={action} />
      {nearby.length > 0 && (
        <Section title="Start nearby instead">
          {nearby.map(({ terminalId, samePlace, trip, best }) => (
            <ItemRow
              key={terminalId}
              title={market.atlas.name(terminalId)}
              subtitle={
                samePlace
                  ? 'Same place'
                  : dotted(distanceLabel(trip), `about ${minutesLabel(trip.minutes)}`)
              }
              detail={market.atlas.where(terminalId)}
              figure={signed(best.profit)}
              figureTone="good"
              chevron
              onPress={() => onStart(terminalId)}
            />
          ))}
        </Section>
      )}
    </Column>
  );
}
