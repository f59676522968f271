import { readFileSync, statSync } from 'node:fs';
import { checkFileSize } from '@companion/ocr/limits';
import { readPictureFile } from '@companion/ocr/node/read-file';
import { doubtsIn, draftContract, gazetteerOf } from '@companion/rules/contract-text';
import { formFromDraft, typedCount } from '@companion/rules/hauling';
import type { LoadForm } from '@companion/shared/contracts';
import type { ScanText } from '@companion/shared/scan';
import { marketFromArgs } from './market';

async function textOf(path: string): Promise<ScanText> {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) throw new Error('No such file.');
  checkFileSize(file.size);
  const bytes = readFileSync(path);
  return /\.txt$/i.test(path) ? new TextDecoder().decode(bytes) : readPictureFile(bytes);
}

const stopsOf = ({ commodityName, stops }: LoadForm) =>
  stops.map((stop) => ({
    kind: stop.kind,
    location: stop.locationName || null,
    commodity: commodityName || null,
    boxes: typedCount(stop)?.boxes ?? null,
  }));

export async function replay(args: string[]): Promise<unknown[]> {
  const { locations, prices, files } = await marketFromArgs(args);
  if (files.length === 0) throw new Error('Usage: replay scan --market DIR FILE...');
  const gazetteer = gazetteerOf(locations, prices.commodities);
  const results = [];
  for (const path of files) {
    try {
      const draft = draftContract(await textOf(path), gazetteer);
      results.push({
        title: draft.title.value,
        payout: draft.payout.value,
        stops: draft.loads.length > 0 ? formFromDraft(draft).loads.flatMap(stopsOf) : [],
        doubts: doubtsIn(draft),
      });
    } catch (cause) {
      throw new Error(`${path}: ${(cause as Error).message}`, { cause });
    }
  }
  return results;
}
