import type { StopForm } from '@companion/shared/contracts';
import { scu } from '@companion/shared/format';
import { pickupShares, totalScu, type BoxCount } from './boxes';
import { countText, typedCount } from './form';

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
  const known = pickups.filter((stop) => !stop.estimated);
  const [collected, delivered] = [typedScu(known), typedScu(drops)];
  if (collected === null || delivered === null || collected === delivered) return null;
  if (known.length < pickups.length && collected < delivered) return null;
  return `This load collects ${scu(collected)} but delivers ${scu(delivered)}.`;
}

/**
 * The load's stops with its pickups sharing what it delivers, or null if that is not yet known.
 * With several pickups the shares are estimates.
 */
export function withEvenPickups(stops: readonly StopForm[]): StopForm[] | null {
  const pickups = pickupsOf(stops);
  const delivered = typedScu(dropsOf(stops));
  if (!delivered || !Number.isInteger(delivered) || pickups.length === 0) return null;
  const shares = pickupShares(delivered, pickups.length);
  return stops.map((stop) => {
    const share = shares[pickups.indexOf(stop)];
    return share ? { ...stop, ...countText(share), estimated: pickups.length > 1 } : stop;
  });
}
