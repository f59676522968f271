import { pointOn, STOP_RADIUS, type MapHop, type MapStop, type Sketch } from '@companion/rules/map';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { typeface } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';

/** A shorter hop is all but hidden by the stops at its ends. */
const ARROW_FROM = 4 * STOP_RADIUS;

const movedTo = ({ x, y }: { x: number; y: number }) => `translate(${x} ${y})`;

function Hop({ hop }: { hop: MapHop }) {
  const { colors, tones } = useScheme();
  const { kind, flown, from, bend, to } = hop;
  const ink = flown ? colors.outline : kind === 'jump' ? tones.info.ink : colors.primary;
  const [across, down] = [to.x - from.x, to.y - from.y];
  const heading = (Math.atan2(down, across) * 180) / Math.PI;
  return (
    <>
      <Path
        d={`M${from.x} ${from.y}Q${bend.x} ${bend.y} ${to.x} ${to.y}`}
        fill="none"
        stroke={ink}
        strokeWidth={flown ? 1.5 : 2.5}
        strokeLinecap="round"
        strokeDasharray={kind === 'jump' ? '1 6' : undefined}
      />
      {!flown && Math.hypot(across, down) > ARROW_FROM && (
        <Path
          d="M6 0L-5 5.5L-2.5 0L-5 -5.5Z"
          fill={ink}
          transform={`${movedTo(pointOn(hop, 0.5))} rotate(${heading})`}
        />
      )}
    </>
  );
}

function Stop({ stop }: { stop: MapStop }) {
  const { colors, tones } = useScheme();
  const [fill, edge, ink] = stop.reached
    ? [tones.neutral.wash, colors.outline, tones.neutral.ink]
    : [colors.primary, colors.card, colors.onPrimary];
  return (
    <G transform={movedTo(stop)}>
      <Circle r={STOP_RADIUS} fill={fill} stroke={edge} strokeWidth={1.5} />
      <Text y={4.5} fontFamily={typeface.semibold} fontSize={stop.number > 99 ? 11 : 13} fill={ink}>
        {stop.number}
      </Text>
    </G>
  );
}

/** The route, its numbered stops, the last known place and every name. */
export function RouteOverlay({ sketch: { hops, stops, here, labels } }: { sketch: Sketch }) {
  const { colors, tones } = useScheme();
  const blue = tones.info.solid;
  return (
    <G textAnchor="middle">
      {hops.map((hop, at) => (
        <Hop key={at} hop={hop} />
      ))}
      {here && (
        <G transform={movedTo(here)} fill={blue}>
          <Circle r={STOP_RADIUS + 4} fillOpacity={0.25} stroke={blue} strokeWidth={2} />
          <Circle r={6} />
        </G>
      )}
      {stops.map((stop) => (
        <Stop key={stop.id} stop={stop} />
      ))}
      {labels.map(({ text, box, fontSize, strong }, at) => (
        <G key={at}>
          {strong && <Rect {...box} rx={6} fill={colors.card} opacity={0.75} />}
          <Text
            x={box.x + box.width / 2}
            y={box.y + fontSize}
            fontFamily={strong ? typeface.semibold : typeface.medium}
            fontSize={fontSize}
            fill={strong ? colors.text : colors.muted}
          >
            {text}
          </Text>
        </G>
      ))}
    </G>
  );
}
