import type { Cargo } from './cargo';

/** How the hold's load changes between now and the end of this cargo's last stop. */
const netOf = (cargo: Cargo) => cargo.toCollect - cargo.toDeliver;

/**
 * The loads in the order that keeps the peak lowest when each is finished before the next begins.
 * No interleaving does better: a load is wholly aboard at its last pickup, so putting off its
 * other pickups until then, and making its drops straight after, never adds to any other moment.
 *
 * Loads that free room go first, the least still to collect first. Then come those that change
 * nothing, and last those that leave cargo behind, the biggest delivery first.
 */
export function wayToFinish(cargoes: readonly Cargo[]): Cargo[] {
  const freeing: Cargo[] = [];
  const neutral: Cargo[] = [];
  const filling: Cargo[] = [];
  for (const cargo of cargoes) {
    const net = cargo.toCollect - cargo.toDeliver;
    if (net < 0) freeing.push(cargo);
    else if (net > 0) filling.push(cargo);
    else if (cargo.toCollect > 0) neutral.push(cargo);
  }
  freeing.sort((a, b) => a.toCollect - b.toCollect);
  filling.sort((a, b) => b.toDeliver - a.toDeliver);
  return freeing.concat(neutral, filling);
}

/** The lowest peak that any order can have, and the load that sets it. */
export function lowestPeak(cargoes: readonly Cargo[]): { peak: number; load: string } {
  let level = 0;
  let cause: Cargo | undefined;
  for (const cargo of cargoes) {
    level += cargo.aboard;
    if (!cause || cargo.aboard > cause.aboard) cause = cargo;
  }
  let peak = level;
  for (const cargo of wayToFinish(cargoes)) {
    if (level + cargo.toCollect > peak) [peak, cause] = [level + cargo.toCollect, cargo];
    level += netOf(cargo);
  }
  return { peak, load: cause?.load ?? '' };
}

/**
 * Whether everything can still be finished after `taken` more of `cargo` comes aboard. `way` must
 * fit in `room` as it is. The pickup can only move its own load forward in that order, so this
 * looks for a turn where the load fits, the loads ahead fit beside `taken`, and those that it
 * passes fit beside whatever it leaves behind.
 */
export function leavesWayToFinish(
  way: readonly Cargo[],
  room: number,
  cargo: Cargo,
  taken: number,
): boolean {
  const leftBehind = netOf(cargo);
  let canWait = true;
  let hasTurn = false;
  for (let turn = 0; turn < way.length; turn++) {
    const other = way[turn]!;
    if (canWait && cargo.toCollect <= room) hasTurn = true;
    if (other === cargo || (hasTurn && leftBehind <= 0)) break;
    const spare = room - other.toCollect;
    if (spare < taken) canWait = false;
    if (spare < leftBehind) hasTurn = false;
    if (!canWait && !hasTurn) break;
    room = spare + other.toDeliver;
  }
  return hasTurn;
}
