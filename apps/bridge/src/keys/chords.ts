import {
  DANGEROUS_ACTIONS,
  hasHeldKey,
  isModifier,
  sameKeys,
  systemEffect,
  type Binding,
  type KeyName,
} from '@companion/shared/controls';

type Keys = readonly KeyName[];

export interface DangerousChord {
  keys: Keys;
  effect: string;
}

/** The defaults stay in the list, in case the bindings were read from another install. */
export const dangerousChords = (bindings: readonly Binding[]): DangerousChord[] =>
  DANGEROUS_ACTIONS.flatMap(({ action, keys, effect }) => {
    const own = bindings.find((binding) => binding.action === action)?.keys ?? [];
    return own.length > 0
      ? [
          { keys, effect },
          { keys: own, effect },
        ]
      : [{ keys, effect }];
  });

const within = (part: Keys, whole: Keys): boolean => part.every((key) => whole.includes(key));

/** The harm that `keys` would do together with those `down`, and that neither does alone. */
export function dangerOf(keys: Keys, down: Keys, chords: readonly DangerousChord[]) {
  const others = down.filter((key) => !keys.includes(key));
  const all = [...keys, ...others];
  const chord = chords.find(
    (chord) => within(chord.keys, all) && !within(chord.keys, keys) && !within(chord.keys, others),
  );
  if (chord)
    return { effect: chord.effect, held: others.filter((key) => chord.keys.includes(key)) };
  const effect = systemEffect(all);
  return effect ? { effect, held: others } : null;
}

const isLoneShift = (keys: Keys): boolean => keys.length === 1 && keys[0]!.endsWith('shift');

/**
 * Whether two tiles may not be down together. Shift by itself is boost, which pilots hold while they
 * press other keys, so it counts as a modifier only where it would make the keys of a third tile.
 */
export function wouldMix(a: Keys, b: Keys, tiles: readonly { keys: Keys }[]): boolean {
  if (a.some((key) => b.includes(key))) return true;
  if ([a, b].some((keys) => hasHeldKey(keys) || (keys.some(isModifier) && !isLoneShift(keys))))
    return true;
  return tiles.some((tile) => sameKeys(tile.keys, [...a, ...b]));
}
