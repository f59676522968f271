import { pageClient, type PageClient } from '@companion/ocr/page-client';
import type { ScanReader } from '@companion/shared/scan';
import { useRef, useState, type RefObject } from 'react';
import { encodePicture } from './pictureFile';

export interface PageHandle {
  postMessage(request: string): void;
}

export interface ReaderPageProps {
  client: PageClient;
  handle: RefObject<PageHandle | null>;
}

/**
 * The real reader, with the props for the `ReaderPage` that it runs in. A page that has failed is
 * replaced when the next picture is read, so `key` changes then.
 */
export function usePageReader(): { reader: ScanReader; key: number; page: ReaderPageProps } {
  const handle = useRef<PageHandle>(null);
  const start = (key: number) => {
    const started = {
      key,
      broken: false,
      client: pageClient({
        send: (request) => handle.current?.postMessage(request),
        encode: encodePicture,
        onBroken: () => void (started.broken = true),
      }),
    };
    return started;
  };
  const [current, setCurrent] = useState(() => start(0));

  const reader: ScanReader = {
    read(picture, options) {
      const working = current.broken ? start(current.key + 1) : current;
      setCurrent(working);
      return working.client.read(picture, options);
    },
  };
  return { reader, key: current.key, page: { client: current.client, handle } };
}
