import { sketchRoute, type Sketch } from '@companion/rules/map';
import { counted } from '@companion/shared/format';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { WhileInFront } from '@/components/layout/WhileInFront';
import { useCardStyle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMeasured } from '@/lib/hooks/useMeasured';
import { useChart, useLastKnownPlace } from '@/lib/map/hooks';
import { useTravelModel } from '@/lib/market/hooks';
import { space } from '@/lib/theme/tokens';
import { RouteOverlay } from './RouteOverlay';
import { SystemBackdrop } from './SystemBackdrop';

interface SystemMapProps {
  /** Locations of any kind, in flying order. With none, it shows the pilot's system. */
  stopIds: readonly string[];
  /** How many of them lie behind the pilot. */
  reached?: number;
  /** Take the room that is left in the parent, if that is more than `height`. */
  fill?: boolean;
  height?: number;
}

const KEY_HEIGHT = 20;

const described = ({ panels, stops, here }: Sketch) =>
  [
    `Map of ${panels.map(({ name }) => name).join(' and ')}`,
    ...stops.map(({ number, name }) => `Stop ${number}, ${name}`),
    ...(here ? [`Last seen at ${here.name}`] : []),
  ].join('. ');

/** A schematic of the systems on a route, with the last known place. Nothing without distances. */
export function SystemMap({ stopIds, reached = 0, fill, height = 260 }: SystemMapProps) {
  const card = useCardStyle();
  const [size, onLayout] = useMeasured();
  const chart = useChart();
  const travel = useTravelModel();
  const hereId = useDeferredValue(useLastKnownPlace());
  if (!chart || !travel) return null;

  const route = { chart, travel, stopIds, reached, hereId };
  const sketch = size && sketchRoute({ ...route, ...size, height: size.height - KEY_HEIGHT });
  return (
    <View
      onLayout={onLayout}
      style={[card, styles.map, { minHeight: height }, fill && styles.fill]}
    >
      {sketch && (
        <View role="img" aria-label={described(sketch)} style={StyleSheet.absoluteFill}>
          <WhileInFront>
            <Svg {...size} aria-hidden>
              {sketch.panels.map((panel) => (
                <SystemBackdrop key={panel.id} panel={panel} />
              ))}
              <RouteOverlay sketch={sketch} />
            </Svg>
          </WhileInFront>
          <Row gap="xs" style={styles.key}>
            {sketch.here && <Icon name="radio-button-on" size={13} tone="info" />}
            <Text variant="tiny" tone="muted" grow maxFontSizeMultiplier={1}>
              {sketch.here && 'Last seen'}
            </Text>
            {sketch.leftOut > 0 && (
              <Text variant="tiny" tone="muted" maxFontSizeMultiplier={1}>
                {`${counted(sketch.leftOut, 'stop')} not shown`}
              </Text>
            )}
          </Row>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  fill: { flexGrow: 1 },
  key: { position: 'absolute', left: space.md, right: space.md, bottom: space.xs + 2 },
});
