import { totalScu, typedCount } from '@companion/rules/hauling';
import { parseAmount } from '@companion/shared/amount';
import type { LoadForm, StopKind } from '@companion/shared/contracts';
import { auec, dotted, scu } from '@companion/shared/format';

/** A summary is a part of the review form in two short lines. What is still blank is left out. */
export function headingSummary(title: string, payout: string, maxBoxScu?: string) {
  const paid = parseAmount(payout, { whole: true });
  const boxes = !!maxBoxScu && `Boxes up to ${maxBoxScu} SCU`;
  return { title: title || 'Contract', subtitle: dotted(paid.ok && auec(paid.value), boxes) };
}

export function loadSummary({ commodityName, stops }: LoadForm, index: number) {
  const ofKind = (kind: StopKind) => stops.filter((stop) => stop.kind === kind);
  const places = (kind: StopKind) =>
    [...new Set(ofKind(kind).map(({ locationName }) => locationName))].filter(Boolean).join(', ');
  const [from, to] = [places('pickup'), places('drop')];
  const amount = totalScu(ofKind('drop').flatMap((stop) => typedCount(stop) ?? []));
  return {
    title: `${amount ? scu(amount) : ''} ${commodityName}`.trim() || `Load ${index + 1}`,
    subtitle: from && to ? `${from} → ${to}` : from ? `From ${from}` : to && `To ${to}`,
  };
}

const FIELD_NAMES: Record<string, string> = {
  title: 'the title',
  payout: 'the payout',
  maxBoxScu: 'the largest box',
  commodityName: 'the commodity',
  locationName: 'the location',
  boxes: 'the boxes',
  scuPerBox: 'the SCU per box',
};

/** Says what keeps Confirm disabled, since the field itself may be off screen. */
export function problemLine({ path, message }: { path: PropertyKey[]; message: string }): string {
  const field = FIELD_NAMES[String(path.at(-1))];
  if (!field) return message;
  const [load, stop] = path.filter((part) => typeof part === 'number').map((index) => index + 1);
  return `To confirm, check ${field}${load ? ` of load ${load}` : ''}${stop ? `, stop ${stop}` : ''}.`;
}
