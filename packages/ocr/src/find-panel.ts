import type { Box } from '@companion/shared/scan';
import {
  HEADING_WIDTH,
  heightOf,
  isObjectivesHeading,
  widthOf,
} from '@companion/shared/scan-layout';
import { detectLines, type FoundStrip } from './detect';
import { offsetFrom, pointFrom, type Grey } from './grey';
import { levelled, mainDirection } from './level';
import { unread, type LineReader, type OpenLine } from './line-reader';
import type { Network } from './models';

/** The detector's input sizes in pixels: a quick look, then one for a screen that is far away. */
const LOOKS = [260_000, 1_300_000];
const MAX_ENLARGEMENT = 1.5;
const HEADING_TRIES = 12;
/** A column's width in the detector's input at which its lines come apart cleanly. */
const COLUMN_PIXELS = 380;
/** The contract's panel around the start of the objectives' heading, in column widths. */
const PANEL = { left: -1.3, right: 1.02, top: -0.38, bottom: 0.95 };

export const slenderness = ({ box }: OpenLine): number => widthOf(box) / heightOf(box);

const isJustAbove = (upper: Box, lower: Box) =>
  upper.left < lower.right &&
  upper.right > lower.left &&
  Math.abs(lower.top - upper.bottom) < heightOf(lower) / 2;

async function headingAmong(lines: OpenLine[], reader: LineReader) {
  // The heading is in the right-most column, high up, and has more room above it than a row has.
  const rank = ({ box }: OpenLine) => box.top - box.left;
  const likeliest = lines
    .filter((line) => slenderness(line) > 7 && slenderness(line) < 18)
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, HEADING_TRIES);
  const isRow = (line: OpenLine) => Number(lines.some((other) => isJustAbove(other.box, line.box)));
  for (const line of likeliest.sort((a, b) => isRow(a) - isRow(b))) {
    await reader.read(line);
    if (isObjectivesHeading(line.text)) return line;
  }
  return null;
}

/** Looks again at the contract's panel alone, level and at a known size, whatever the framing. */
async function closeUp(detector: Network, grey: Grey, heading: OpenLine, seen: FoundStrip[]) {
  const { strip } = heading;
  const span = widthOf(heading.box) / HEADING_WIDTH;
  const along = (span * (PANEL.left + PANEL.right - HEADING_WIDTH)) / 2;
  const frame = {
    ...pointFrom(strip, along, (span * (PANEL.top + PANEL.bottom)) / 2),
    length: span * (PANEL.right - PANEL.left),
    thickness: span * (PANEL.bottom - PANEL.top),
    angle: strip.angle,
  };
  const close = await detectLines(detector, grey, frame, COLUMN_PIXELS / span);
  const beside = (other: FoundStrip) => offsetFrom(frame, other).along < -0.48 * frame.length;
  const strips = [...close.filter((one) => !beside(one)), ...seen.filter(beside)];
  const lines = levelled(strips, strip.angle, grey).map(unread);
  const again = lines.find((line) => {
    const { along, below } = offsetFrom(strip, line.strip);
    return Math.abs(along) < strip.length / 8 && Math.abs(below) < strip.thickness / 2;
  });
  if (!again) return [heading, ...lines];
  again.text = heading.text;
  return lines;
}

/** The lines of a contract's screen or, where its heading is not found, of the whole picture. */
export async function findLines(detector: Network, grey: Grey, reader: LineReader) {
  const { width, height } = grey;
  const whole = { x: width / 2, y: height / 2, length: width, thickness: height, angle: 0 };
  let lines: OpenLine[] = [];
  for (const pixels of LOOKS) {
    const scale = Math.min(MAX_ENLARGEMENT, Math.sqrt(pixels / (width * height)));
    const strips = await detectLines(detector, grey, whole, scale);
    const direction = mainDirection(strips);
    lines = levelled(strips, direction, grey).map(unread);
    // A photo taken with the phone on its side has lines that could run either way.
    const eitherWay = Math.abs(direction) > Math.PI / 4 || pixels === LOOKS.at(-1);
    const reversed = eitherWay ? levelled(strips, direction + Math.PI, grey).map(unread) : [];
    const heading = (await headingAmong(lines, reader)) ?? (await headingAmong(reversed, reader));
    if (heading) return closeUp(detector, grey, heading, strips);
  }
  return lines;
}
