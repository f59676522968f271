import { draftContract, gazetteerOf } from '@companion/rules/contract-text';
import type { ScanPicture, ScanReader, ScanResult } from '@companion/shared/scan';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useRef, useState } from 'react';
import { cachedList } from '@/lib/market/fetching';
import { discardPicture } from './pictureFile';

export type ScanState =
  { step: 'idle'; problem?: string } | { step: 'reading'; picture: ScanPicture; progress: number };

/** Names come from what is cached, so that a scan needs neither the network nor a key. */
async function cachedNames() {
  const [locations, prices] = await Promise.all([cachedList('locations'), cachedList('prices')]);
  return gazetteerOf(locations ?? [], prices?.commodities ?? []);
}

/** Reads one picture at a time. A picture that yields no contract is discarded at once. */
export function useScan(reader: ScanReader, onScanned: (result: ScanResult) => void) {
  const [state, setState] = useState<ScanState>({ step: 'idle' });
  const underWay = useRef<AbortController>(null);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      underWay.current?.abort();
    };
  }, []);

  const fail = (error: unknown) => setState({ step: 'idle', problem: (error as Error).message });

  async function read(picture: ScanPicture, source: ScanResult['source']): Promise<void> {
    if (!mounted.current) return discardPicture(picture);
    const { signal } = (underWay.current = new AbortController());
    const onProgress = (progress: number) => setState({ step: 'reading', picture, progress });
    onProgress(0);
    try {
      const [text, names] = await Promise.all([
        reader.read(picture, { signal, onProgress }),
        cachedNames(),
      ]);
      const draft = draftContract(text, names);
      const refusal = draft.notices.find(({ kind }) => kind === 'notHauling');
      if (refusal || signal.aborted) throw new Error(refusal?.message);
      onScanned({ draft, picture, source });
    } catch (error) {
      if (!signal.aborted) fail(error);
      discardPicture(picture);
    }
  }

  return {
    state,
    readPhoto: (picture: ScanPicture) => void read(picture, 'camera'),

    /** The system's picker hands over the one chosen picture, and needs no permission. */
    async pick(): Promise<void> {
      try {
        const [asset] = (await launchImageLibraryAsync({ quality: 1 })).assets ?? [];
        if (asset) void read({ uri: asset.uri, width: asset.width, height: asset.height }, 'photo');
      } catch (error) {
        fail(error);
      }
    },

    cancel(): void {
      underWay.current?.abort();
      setState({ step: 'idle' });
    },
  };
}
