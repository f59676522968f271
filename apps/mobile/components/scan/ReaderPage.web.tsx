import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { LOAD_FAILED, readerAsset } from '@/lib/scan/readerAsset';
import type { ReaderPageProps } from '@/lib/scan/usePageReader';

let pageUrl: string | undefined;

/** Fetched rather than linked: a frame tells of no failure, and later scans need no server. */
async function loadPage(): Promise<string> {
  if (pageUrl) return pageUrl;
  const response = await fetch(readerAsset().uri);
  if (!response.ok) throw new Error(response.statusText);
  const page = new Blob([await response.blob()], { type: 'text/html' });
  return (pageUrl ??= URL.createObjectURL(page));
}

/** The page that phones run in a WebView, here in a frame with no access to the app's storage. */
export function ReaderPage({ client, handle }: ReaderPageProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [src, setSrc] = useState<string>();
  useImperativeHandle(handle, () => ({
    postMessage: (text) => frame.current?.contentWindow?.postMessage(text, '*'),
  }));
  useEffect(() => {
    const listen = ({ source, data }: MessageEvent<string>) => {
      if (source && source === frame.current?.contentWindow) client.receive(data);
    };
    window.addEventListener('message', listen);
    loadPage().then(setSrc, () => client.fail(LOAD_FAILED));
    return () => window.removeEventListener('message', listen);
  }, [client]);

  return src ? (
    <iframe ref={frame} src={src} sandbox="allow-scripts" title="Text reader" hidden />
  ) : null;
}
