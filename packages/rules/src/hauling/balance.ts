import type { StopForm } from '@companion/shared/contracts';
import { scu } from '@companion/shared/format';
import { boxesFor, MOST_SCU, pickupShares, totalScu, type BoxCount } from './boxes';
import { countText, isEstimate, proposedByPlace, typedCount } from './form';

const pickupsOf = (stops: readonly StopForm[]) => stops.filter((stop) => stop.kind === 'pickup');
const dropsOf = (stops: readonly StopForm[]) => stops.filter((stop) => stop.kind === 'drop');

/** Null while any amount is blank or invalid. */
function typedScu(stops: readonly StopForm[]): number | null {
  const counts = stops.map(typedCount);
  return counts.includes(null) ? null : totalScu(counts as BoxCount[]);
}

/** Why a load's known amounts do not add up, or null. It is a warning: the load can be saved. */
export function imbalanceOf(stops: readonly StopForm[]): string | null {
  const [pickups, drops] = [pickupsOf(stops), dropsOf(stops)];
  if (pickups.length === 0) return 'This load has no pickup, so it counts as already aboard.';
  if (drops.length === 0) return 'This load has no drop, so it stays aboard.';
  const known = pickups.filter((stop) => !isEstimate(stop, stops));
  const [collected, delivered] = [typedScu(known), typedScu(drops)];
  if (collected === null || delivered === null || collected === delivered) return null;
  if (known.length < pickups.length && collected < delivered) return null;
  return `This load collects ${scu(collected)} but delivers ${scu(delivered)}.`;
}

/** The load's stops, with the proposed pickups sharing what the typed ones leave to collect. */
export function withProposedShares(stops: readonly StopForm[]): readonly StopForm[] {
  const places = proposedByPlace(stops);
  const delivered = typedScu(dropsOf(stops));
  const collected = typedScu(pickupsOf(stops).filter((stop) => !stop.proposed));
  if (!delivered || delivered > MOST_SCU || collected === null) return stops;
  const shares = pickupShares(Math.ceil(delivered - collected), places.length);
  return stops.flatMap((stop) => {
    const place = places.findIndex((there) => there.includes(stop));
    if (place < 0) return stop;
    const there = places[place]!;
    if (stop !== there[0]) return [];
    return boxesFor(shares[place]!).map((count, index) => ({
      ...(there[index] ?? { ...stop, stopId: null }),
      ...countText(count),
    }));
  });
}
