export interface Rarity {
  /** From 0 to 100; null when no terminal of this kind is known, so that nothing can be said. */
  index: number | null;
  stocking: number;
  known: number;
}

/** 1 − stocking ÷ known, as 0 to 100. Only what nobody stocks reaches 100. */
export function rarityOf(stocking: number, known: number): Rarity {
  const index = Math.min(stocking > 0 ? 99 : 100, Math.round((100 * (known - stocking)) / known));
  return { index: known === 0 ? null : index, stocking, known };
}
