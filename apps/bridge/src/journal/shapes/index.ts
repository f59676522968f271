import type { Draft } from '../game';
import { COMBAT_SHAPES } from './combat';
import { CONTRACT_SHAPES } from './contracts';
import { HAUL_SHAPES } from './hauls';
import { KIOSK_SHAPES } from './kiosk';
import { MONEY_SHAPES } from './money';
import { SESSION_SHAPES } from './session';
import type { Entry, Shape } from './shape';
import { TRAVEL_SHAPES } from './travel';

export const SHAPES: readonly Shape[] = [
  ...SESSION_SHAPES,
  ...TRAVEL_SHAPES,
  ...KIOSK_SHAPES,
  ...MONEY_SHAPES,
  ...HAUL_SHAPES,
  ...CONTRACT_SHAPES,
  ...COMBAT_SHAPES,
];

const BY_TAG = new Map<string, Shape[]>();
for (const shape of SHAPES) {
  if ('tag' in shape) BY_TAG.set(shape.tag, [...(BY_TAG.get(shape.tag) ?? []), shape]);
}
const BY_PART_OF_TAG = SHAPES.filter((shape) => 'tagWith' in shape);
const UNTAGGED = SHAPES.filter((shape) => 'startsWith' in shape);

export const NOTICE_SHAPES = SHAPES.filter((shape) => 'notice' in shape);

export function shapesTagged(tag: string): Shape[] | undefined {
  const named = BY_TAG.get(tag);
  if (named) return named;
  for (const shape of BY_PART_OF_TAG) if (tag.includes(shape.tagWith)) return [shape];
  return undefined;
}

export function shapesStarting(line: string, at: number): Shape[] | undefined {
  for (const shape of UNTAGGED) if (line.startsWith(shape.startsWith, at)) return [shape];
  return undefined;
}

/** Reads `text` by the first of the shapes that fits it. */
export function readBy(shapes: readonly Shape[], text: string, entry: Entry): Draft | undefined {
  for (const shape of shapes) {
    const pattern = 'notice' in shape ? shape.notice : shape.pattern;
    const groups = pattern ? pattern.exec(text)?.slice(1) : [];
    if (groups) return shape.read(entry, ...groups) || undefined;
  }
  return undefined;
}
