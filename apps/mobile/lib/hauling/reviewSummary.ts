import { totalScu, typedCount } from '@companion/rules/hauling';
import { parseAmount } from '@companion/shared/amount';
import type { ContractForm, LoadForm, StopKind } from '@companion/shared/contracts';
import { auec, dotted, scu } from '@companion/shared/format';

/** A part of the review form in two short lines. What is still blank is left out. */
interface Summary {
  title: string;
  subtitle: string;
}

export function headingSummary(
  form: Pick<ContractForm, 'title' | 'payout' | 'maxBoxScu'>,
): Summary {
  const payout = parseAmount(form.payout, { whole: true });
  return {
    title: form.title || 'Contract',
    subtitle: dotted(
      payout.ok && auec(payout.value),
      !!form.maxBoxScu && `Boxes up to ${form.maxBoxScu} SCU`,
    ),
  };
}

export function loadSummary({ commodityName, stops }: LoadForm, index: number): Summary {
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
