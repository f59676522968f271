/** A little over Poppins' widths, as a share of the font's size. */
const LETTER_WIDTHS = new Map(
  Object.entries({
    ' ': 0.26,
    "ijlI.,:'": 0.3,
    frt1: 0.42,
    mwMW: 1.06,
    ceksvxyzEFLPST: 0.62,
  }).flatMap(([letters, width]) => [...letters].map((letter) => [letter, width] as const)),
);

const letterWidth = (letter: string) => LETTER_WIDTHS.get(letter) ?? 0.7;

/**
 * Estimates how text will wrap, erring towards more lines. Phones and browsers can only tell after
 * drawing it, which would show the wrong size for a frame.
 */
export function wrapText(text: string, fontSize: number, width: number) {
  const widthOf = (part: string) =>
    fontSize * [...part].reduce((sum, letter) => sum + letterWidth(letter), 0);
  let [lines, used, splitsWord] = [1, 0, false];
  for (const word of text.match(/[^ -]*[ -]|[^ -]+/g) ?? []) {
    const length = widthOf(word.trimEnd());
    if (used > 0 && used + length > width) [lines, used] = [lines + 1, 0];
    lines += Math.floor(length / width);
    splitsWord ||= length > width;
    used += widthOf(word);
  }
  return { lines, splitsWord };
}
