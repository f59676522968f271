import { sum } from '@companion/rules/ledger';
import { compact, signed } from '@companion/shared/format';
import { format } from 'date-fns/format';
import { useState } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { FIRST_PERIOD, useProfitBars } from '@/lib/runs/hooks';
import { gainTone } from '@/lib/runs/wording';
import { useScheme } from '@/lib/theme/useScheme';

const HEIGHT = 72;

const PERIODS = [
  { value: 'day', label: '24 hours', tick: 'HH:mm', bar: 'hour' },
  { value: 'week', label: '7 days', tick: 'EEE d', bar: 'day' },
  { value: 'month', label: '30 days', tick: 'd MMM', bar: 'day' },
] as const;

/** Real profit by the hour or the day in which it was made. Losses hang below the line. */
export function ProfitChart() {
  const { colors, tones } = useScheme();
  const [period, setPeriod] = useState(FIRST_PERIOD);
  const { label, tick, bar } = PERIODS.find(({ value }) => value === period)!;
  const { starts, bars } = useProfitBars(period);
  const profits = bars.map(({ profit }) => profit);
  const total = sum(bars, ({ profit }) => profit);
  const [top, bottom] = [Math.max(0, ...profits), Math.min(0, ...profits)];
  const scale = top > bottom ? (HEIGHT - 1) / (top - bottom) : 0;
  const zero = HEIGHT - 0.5 + bottom * scale;
  const share = 100 / bars.length;

  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="heading" tone={gainTone(total)}>{`${signed(total)} in ${label}`}</Text>
          {top > 0 && <Text variant="tiny" tone="muted">{`Best ${bar} ${compact(top)}`}</Text>}
        </Row>
        <Svg width="100%" height={HEIGHT} role="img" aria-label={`Profit by the ${bar}`}>
          <Line x1="0" x2="100%" y1={zero} y2={zero} stroke={colors.outline} />
          {profits.map((profit, at) => (
            <Rect
              key={at}
              x={`${(at + 0.2) * share}%`}
              width={`${0.6 * share}%`}
              y={zero - Math.max(0, profit) * scale}
              height={Math.abs(profit) * scale}
              rx={3}
              fill={tones[gainTone(profit)].solid}
            />
          ))}
        </Svg>
        <Row justify="space-between">
          {[0, starts.length >> 1, starts.length - 1].map((at) => (
            <Text key={at} variant="tiny" tone="muted">
              {format(starts[at]!, tick)}
            </Text>
          ))}
        </Row>
        <Choices label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      </Column>
    </Card>
  );
}
