import { isOpenContract } from '@companion/rules/hauling';
import type { ScanPicture, ScanReader } from '@companion/shared/scan';
import { useEffect, useRef, useState } from 'react';
import { useContracts } from '@/lib/hauling/hooks';
import { discardPictures } from './pictureFile';
import type { PictureSource } from './picker';
import { readPictures, type Scan } from './readPictures';
import { setDealtWith } from './screenshots';

export interface Reading {
  /** Which picture, from 0, and of how many. */
  index: number;
  count: number;
  /** How much of that picture is read, from 0 to 1. */
  share: number;
  picture?: ScanPicture;
}

type Outcome = 'saved' | 'discarded';

/**
 * Reads pictures into a queue, which can be reviewed while the later ones are still being read.
 * Nothing is stored, and the pictures are discarded when they yield nothing or the screen closes.
 */
export function useScan(reader: ScanReader) {
  const contracts = useContracts();
  const [reading, setReading] = useState<Reading | null>(null);
  const [scans, setScans] = useState<Scan[]>([]);
  const [skipped, setSkipped] = useState<string[]>([]);
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  const [failure, setFailure] = useState<string>();
  const underWay = useRef<AbortController>(null);
  const pictures = useRef<ScanPicture[]>([]);

  useEffect(() => {
    const held = pictures.current;
    return () => {
      underWay.current?.abort();
      discardPictures(held);
    };
  }, []);

  async function read(sources: PictureSource[]): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    underWay.current = controller;
    const held = pictures.current;
    const found: Scan[] = [];
    held.push(...sources.flatMap((source) => (source.from === 'pc' ? [] : source.picture)));
    setSkipped([]);
    setFailure(undefined);
    await readPictures(sources, {
      reader,
      signal,
      saved: contracts?.filter(isOpenContract) ?? [],
      onProgress: (index, share, picture) =>
        setReading({ index, count: sources.length, share, picture }),
      onFetched: (picture) => held.push(picture),
      onScan(scan) {
        found.push(scan);
        setScans((queue) => [...queue, scan]);
      },
      onSkipped: (reason) => setSkipped((reasons) => [...reasons, reason]),
    }).catch((error: Error) => setFailure(error.message));
    if (found.length === 0) discardPictures(held.splice(0));
    if (!signal.aborted) setReading(null);
  }

  return {
    reading,
    scans,
    /** Why pictures of the last batch gave no new contract. */
    skipped,
    /** Why the last batch stopped early. */
    failure,
    outcomes,
    read: (sources: PictureSource[]) => void read(sources),
    settle(scan: Scan, outcome: Outcome): void {
      setDealtWith(scan.source, true);
      setScans((queue) => queue.filter((other) => other !== scan));
      setOutcomes((earlier) => [...earlier, outcome]);
    },
    putBack(scan: Scan): void {
      setDealtWith(scan.source, false);
      setScans((queue) => [scan, ...queue]);
    },
    cancel(): void {
      underWay.current?.abort();
      setReading(null);
    },
  };
}

export type ScanQueue = ReturnType<typeof useScan>;
