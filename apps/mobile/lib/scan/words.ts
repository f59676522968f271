import { counted, dotted } from '@companion/shared/format';
import type { LoggedDraft } from './drafts';
import type { ScanQueue } from './useScan';

const skippedLine = (skipped: readonly string[]) =>
  skipped.length > 0 && `${counted(skipped.length, 'picture')} skipped`;

export const queueLine = ({ scans, reading, skipped }: ScanQueue): string =>
  dotted(
    scans.length > 1 && `${scans.length - 1} more waiting`,
    !!reading && reading.count > 1 && `Reading ${reading.index + 1} of ${reading.count}`,
    skippedLine(skipped),
  );

export function savedLine({ outcomes, skipped }: ScanQueue): string {
  const saved = outcomes.filter((outcome) => outcome === 'saved').length;
  return dotted(saved === 1 ? 'Contract saved' : `${saved} contracts saved`, skippedLine(skipped));
}

export function goodsLine(drafts: readonly LoggedDraft[]): string {
  const goods = drafts.flatMap(({ draft }) =>
    draft.loads.flatMap(({ commodity }) => commodity.value ?? []),
  );
  return dotted('Accepted in the game', [...new Set(goods)].join(', '));
}
