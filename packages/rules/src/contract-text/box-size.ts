/** The letter words it in a dozen ways, but gives no other figure in SCU. Objectives have a slash. */
const BOX_SIZE = /(?<![\d/]|\/ )(1|2|4|8|16|24|32) ?SCU(?! ?(?:of|to) )/gi;

/** The largest box that the contract's letter names, in SCU. Null where it names none, or two. */
export function largestBoxIn(letter: readonly string[]): number | null {
  const sizes = new Set([...letter.join(' ').matchAll(BOX_SIZE)].map(([, size]) => Number(size)));
  return sizes.size === 1 ? [...sizes][0]! : null;
}
