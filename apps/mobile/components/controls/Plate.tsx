import type { Size } from '@companion/rules/controls';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

/** How far a tile's face stands above its base, and sinks when pressed. */
export const TRAVEL = 4;
const EDGE = 1.5;
const STRIPE = 7;

interface PlateProps extends Size {
  face: string;
  edge: string;
  lamp: string;
  /** Hazard stripes in place of the lamp. */
  hazard: boolean;
  sunk: boolean;
}

/** A rectangle with two corners cut deep and two cut shallow, as on a cockpit panel. */
function outline({ width, height }: Size, top: number): string {
  const deep = Math.min(18, Math.min(width, height) / 7);
  const [left, right, y, bottom] = [EDGE, width - EDGE, top + EDGE, top + height - TRAVEL - EDGE];
  return [
    `M${left + deep} ${y}H${right - 4}l4 4V${bottom - deep}`,
    `l${-deep} ${deep}H${left + 4}l-4 -4V${y + deep}Z`,
  ].join('');
}

function lampShape(width: number, top: number, hazard: boolean): string {
  const y = top + EDGE;
  if (!hazard) return `M${width * 0.32} ${y}H${width * 0.68}l-4 4H${width * 0.32 + 4}Z`;
  const count = Math.floor((width - 36) / (2 * STRIPE));
  const from = (width - count * 2 * STRIPE) / 2 + STRIPE + 3;
  const stripe = (at: number) => `M${from + at * 2 * STRIPE} ${y}h${STRIPE}l-7 7h${-STRIPE}Z`;
  return Array.from({ length: count }, (_, at) => stripe(at)).join('');
}

/** The drawn body of a tile. */
export function Plate({ face, edge, lamp, hazard, sunk, width, height }: PlateProps) {
  const size = { width, height };
  const top = sunk ? TRAVEL : 0;
  const shape = outline(size, top);
  const glow = useId().replace(/\W/g, '');
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={outline(size, TRAVEL)} fill={edge} opacity={0.4} />
      <Path d={shape} fill={face} stroke={edge} strokeWidth={EDGE} strokeLinejoin="round" />
      <Defs>
        <LinearGradient id={glow} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={lamp} stopOpacity={0.2} />
          <Stop offset="0.6" stopColor={lamp} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={shape} fill={`url(#${glow})`} />
      <Path d={lampShape(width, top, hazard)} fill={lamp} />
    </Svg>
  );
}

/** Where a tile could be. */
export function Socket({ edge, ...size }: Size & { edge: string }) {
  return (
    <Svg {...size} aria-hidden>
      <Path d={outline(size, 0)} fill="none" stroke={edge} strokeWidth={EDGE} strokeDasharray="5" />
    </Svg>
  );
}
