import { TransferError } from '@companion/link/app/transfers';
import type { RemoteFile } from '@companion/link/file-messages';
import { ReaderFailure } from '@companion/ocr/page-client';
import { draftContract, isCutOff, supersedes } from '@companion/rules/contract-text';
import { repeatsAny } from '@companion/rules/hauling';
import type { ContractWithStops } from '@companion/shared/contracts';
import type { Box, ContractDraft, ScanPicture, ScanReader } from '@companion/shared/scan';
import { figuresBoxOf } from '@companion/shared/scan-layout';
import { Image } from 'react-native';
import { bridgeClient } from '@/lib/bridge/client';
import { arrivedGazetteer } from './names';
import type { PictureSource } from './picker';
import { holdPicture } from './pictureFile';
import { setDealtWith } from './screenshots';

export interface Scan {
  source: PictureSource;
  picture: ScanPicture;
  draft: ContractDraft;
  /** Where the picture shows the reward and the objectives. */
  focus: Box | null;
}

interface Batch {
  reader: ScanReader;
  signal: AbortSignal;
  /** The open contracts, which one picture among several need not bring up again. */
  saved: readonly ContractWithStops[];
  /** `picture` is there once the reader has accepted it. */
  onProgress(index: number, share: number, picture?: ScanPicture): void;
  onFetched(picture: ScanPicture): void;
  onScan(scan: Scan): void;
  onSkipped(reason: string): void;
}

const REPEATED = 'This contract has already been read.';

/** The fault is not the picture's, so the next ones would meet it too. */
const endsTheBatch = (error: unknown) =>
  error instanceof ReaderFailure ||
  (error instanceof TransferError && error.reason !== 'too-large' && error.reason !== 'gone');

async function fetchPicture(file: RemoteFile, { signal, onFetched }: Batch): Promise<ScanPicture> {
  const uri = holdPicture(await bridgeClient.screenshots.fetch(file, { signal }));
  const picture = await new Promise<ScanPicture>((resolve) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, width, height }),
      // The reader says what is wrong with it.
      () => resolve({ uri, width: 0, height: 0 }),
    ),
  );
  onFetched(picture);
  return picture;
}

async function scanOf(source: PictureSource, index: number, batch: Batch): Promise<Scan> {
  const { reader, signal } = batch;
  batch.onProgress(index, 0);
  const picture = source.from === 'pc' ? await fetchPicture(source.file, batch) : source.picture;
  const onProgress = (share: number) => batch.onProgress(index, share, picture);
  const gazetteer = await arrivedGazetteer();
  const thorough = gazetteer.systemOf.size === 0;
  const text = await reader.read(picture, { thorough, signal, onProgress });
  const draft = draftContract(text, gazetteer);
  const refusal = draft.notices.find(({ kind }) => kind === 'notHauling');
  if (refusal) throw new Error(refusal.message);
  // Lines are placed as if the picture were level, which a photo is not.
  const focus = source.from === 'camera' || typeof text === 'string' ? null : figuresBoxOf(text);
  return { source, picture, draft, focus };
}

/**
 * Reads pictures in turn and passes on each contract once. One that is cut off comes last, unless
 * another picture shows it whole. Rejects if the reader or the link fails.
 */
export async function readPictures(sources: readonly PictureSource[], batch: Batch): Promise<void> {
  const whole: ContractDraft[] = [];
  const cutOff: Scan[] = [];
  function skip(source: PictureSource, reason: string) {
    batch.onSkipped(reason);
    setDealtWith(source, true);
  }

  for (const [index, source] of sources.entries()) {
    const scan = await scanOf(source, index, batch).catch((error: Error) => error);
    if (batch.signal.aborted) return;
    if (endsTheBatch(scan)) throw scan;
    if ('message' in scan) skip(source, scan.message);
    else if (sources.length > 1 && repeatsAny(scan.draft, whole, batch.saved))
      skip(source, REPEATED);
    else if (isCutOff(scan.draft)) cutOff.push(scan);
    else {
      whole.push(scan.draft);
      batch.onScan(scan);
    }
  }
  for (const scan of cutOff) {
    if (whole.some((draft) => supersedes(draft, scan.draft))) skip(scan.source, REPEATED);
    else batch.onScan(scan);
  }
}
