import { PLANET_RADIUS, STAR_RADIUS, type Orbit, type SystemPanel } from '@companion/rules/map';
import { Circle, Ellipse, Path, Text } from 'react-native-svg';
import { space, typeface } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';

const disc = (radius: number) => (at: Orbit) =>
  `M${at.x - radius} ${at.y}a${radius} ${radius} 0 1 0 0 -0.01Z`;
const diamond = ({ x, y }: Orbit) => `M${x} ${y - 6}l6 6l-6 6l-6 -6Z`;

/** A system's star, planets, gateways and stations. Each kind is one path, to keep the map light. */
export function SystemBackdrop({ panel }: { panel: SystemPanel }) {
  const { colors, tones } = useScheme();
  const { name, frame, star, rings, orbits } = panel;
  const all = (kind: Orbit['kind'], shape: (orbit: Orbit) => string) =>
    orbits
      .filter((orbit) => orbit.kind === kind)
      .map(shape)
      .join('');
  const centre = { cx: star.x, cy: star.y };
  const green = tones.good.solid;
  return (
    <>
      {rings.map((ring, at) => (
        <Ellipse
          key={at}
          {...centre}
          {...ring}
          fill={green}
          fillOpacity={0.04}
          stroke={green}
          strokeOpacity={0.3}
        />
      ))}
      <Circle {...centre} r={STAR_RADIUS * 2} fill={tones.warn.solid} opacity={0.18} />
      <Circle {...centre} r={STAR_RADIUS} fill={tones.warn.solid} />
      <Path d={all('station', disc(1.5))} fill={colors.outline} opacity={0.7} />
      <Path
        d={all('planet', disc(PLANET_RADIUS))}
        fill={colors.outline}
        stroke={colors.card}
        strokeWidth={2}
      />
      <Path
        d={all('gateway', diamond)}
        fill={colors.card}
        stroke={tones.info.ink}
        strokeWidth={1.5}
      />
      <Text
        x={frame.x + space.md}
        y={frame.y + space.xl}
        fontFamily={typeface.semibold}
        fontSize={11}
        letterSpacing={0.6}
        fill={colors.muted}
      >
        {name.toUpperCase()}
      </Text>
    </>
  );
}
