import { boxedScu } from './boxes';

/** One hull's free room, and the box sizes that it takes of a good. */
interface Bay {
  room: number;
  boxes: number;
}

/** Any two box sizes meet within this, so no hull need hold back more to suit another. */
const MOST_HELD_BACK_SCU = 96;

/** The SCU for each bay, so that together they carry as much of `scu` as whole boxes allow. */
export function splitLoad(scu: number, bays: readonly Bay[]): number[] {
  let left = scu;
  let capacity = 0;
  let anyBoxes = 0;
  const inTurn = bays.map(({ room, boxes }) => {
    const share = boxedScu(Math.min(left, room), boxes);
    left -= share;
    capacity += boxedScu(room, boxes);
    anyBoxes |= boxes;
    return share;
  });
  if (scu - left === boxedScu(Math.min(scu, capacity), anyBoxes)) return inTurn;

  // Where the smallest box does not divide the others, filling each in turn can fall short:
  // two holds of 32 take 40 SCU only as 24 and 16.
  let splits = new Map<number, number[]>([[0, []]]);
  for (const { room, boxes } of bays) {
    const next = new Map<number, number[]>();
    const least =
      Math.min(scu, Math.max(...splits.keys()) + boxedScu(room, boxes)) - MOST_HELD_BACK_SCU;
    for (const [total, shares] of splits) {
      let share = boxedScu(Math.min(scu - total, room), boxes);
      for (; total + share >= least; share = boxedScu(share - 1, boxes)) {
        if (!next.has(total + share)) next.set(total + share, [...shares, share]);
        if (share === 0) break;
      }
    }
    splits = next;
  }
  return splits.get(Math.max(...splits.keys()))!;
}
