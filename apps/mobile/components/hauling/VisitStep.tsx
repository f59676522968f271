import type { PlannedStop, PlannedVisit, Refuelling } from '@companion/rules/hauling';
import type { ContractStop } from '@companion/shared/contracts';
import { figure, scu } from '@companion/shared/format';
import { Box, Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Step } from '@/components/ui/Step';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { legLine, purposeLine, stopLine, stowageLines } from '@/lib/hauling/words';
import { useSinglePress } from '@/lib/hooks/useSinglePress';
import { useAtlas } from '@/lib/market/hooks';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { DestinationMark } from './DestinationMark';
import { TickRow } from './TickRow';

interface StopRowProps {
  row: PlannedStop;
  /** Infinite with no ship. */
  holdScu: number;
  onToggle: (stop: ContractStop) => unknown;
}

function StopRow({ row, holdScu, onToggle }: StopRowProps) {
  const { stop, aboardScu, destinations } = row;
  return (
    <TickRow
      title={stopLine(stop)}
      subtitle={stowageLines(row)}
      detail={purposeLine(row)}
      ticked={stop.done}
      faded={stop.done}
      onPress={() => onToggle(stop)}
      aside={
        <Column gap="xs" align="flex-end">
          {destinations.map(({ mark }) => (
            <DestinationMark key={mark} mark={mark} />
          ))}
          <Text variant="label" tone={aboardScu > holdScu ? 'bad' : 'muted'}>
            {holdScu === Infinity
              ? scu(aboardScu)
              : `${figure(aboardScu, 2)} / ${figure(holdScu, 2)}`}
          </Text>
        </Column>
      }
    />
  );
}

function FuelLine({ stopIds }: Refuelling) {
  const atlas = useAtlas();
  const tone = stopIds.length > 0 ? 'warn' : 'bad';
  const places = stopIds.map((id) => atlas?.name(id)).join(', then ');
  return (
    <Row gap="xs">
      <Icon name="water-outline" size={16} tone={tone} />
      <Text variant="label" tone={tone}>
        {places ? `Refuel first, at ${places}` : 'Beyond the tank’s range, even with refuel stops'}
      </Text>
    </Row>
  );
}

interface VisitStepProps extends Omit<StopRowProps, 'row'> {
  visit: PlannedVisit;
  number: number;
  state: 'done' | 'current' | 'ahead';
  first: boolean;
  last: boolean;
  onDone: (name: string, stops: ContractStop[]) => unknown;
}

/** One step of the route's stepper, on its slice of the card. */
export function VisitStep({
  visit,
  number,
  state,
  first,
  last,
  onDone,
  ...shared
}: VisitStepProps) {
  const styles = useStyles();
  const { name, stops, refuelling } = visit;
  const done = state === 'done';
  const records = stops.map(({ stop }) => stop);
  const finish = useSinglePress(() => onDone(name, records));
  return (
    <Box style={[styles.slice, first && styles.first, last && styles.last]}>
      <Step state={state} number={number} last={last}>
        <Row align="flex-start">
          <Column grow gap="none">
            <Text variant="heading" role="heading" aria-level={3} tone={done ? 'muted' : undefined}>
              {name}
            </Text>
            <Text variant="small" tone="muted">
              {legLine(visit)}
            </Text>
          </Column>
          <Touchable
            aria-label={`Done at ${name}`}
            disabled={done}
            onPress={finish}
            style={styles.button}
          >
            <Text variant="strong" tone="good">
              Done
            </Text>
          </Touchable>
        </Row>
        {refuelling && <FuelLine {...refuelling} />}
        {stops.map((row) => (
          <StopRow key={row.stop.id} row={row} {...shared} />
        ))}
      </Step>
    </Box>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  slice: { paddingHorizontal: space.md, backgroundColor: colors.card },
  first: { paddingTop: space.md, borderTopLeftRadius: corner.lg, borderTopRightRadius: corner.lg },
  last: {
    paddingBottom: space.md,
    borderBottomLeftRadius: corner.lg,
    borderBottomRightRadius: corner.lg,
  },
  button: {
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    backgroundColor: tones.good.wash,
  },
}));
