import { checkPicture } from '../src/check-picture';
import { greyOf, type Grey } from '../src/grey';
import { UNREADABLE, workingSize } from '../src/limits';
import type { Models } from '../src/models';
import type { PageReply, PageRequest } from '../src/page-client';
import { readContract } from '../src/read-contract';
import { bytesOf, startEngine } from './engine';

declare const window: Window & { ReactNativeWebView?: { postMessage(text: string): void } };

const underWay = new Map<number, AbortController>();

function reply(message: PageReply): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

async function decode(dataUrl: string): Promise<Grey> {
  const file = bytesOf(dataUrl.slice(dataUrl.indexOf(',') + 1));
  checkPicture(file);
  const bitmap = await createImageBitmap(new Blob([file])).catch((cause: unknown) => {
    throw new Error(UNREADABLE, { cause });
  });
  const { width, height } = workingSize(bitmap);
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  canvas.imageSmoothingQuality = 'high';
  canvas.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return greyOf(canvas.getImageData(0, 0, width, height).data, width, height);
}

async function serve(models: Models, request: PageRequest): Promise<void> {
  const { id } = request;
  if ('cancel' in request) return underWay.get(id)?.abort();
  const stop = new AbortController();
  underWay.set(id, stop);
  try {
    const lines = await readContract(models, await decode(request.picture), {
      thorough: request.thorough,
      signal: stop.signal,
      onProgress: (share) => reply({ kind: 'progress', id, share }),
    });
    reply({ kind: 'read', id, lines });
  } catch (error) {
    reply({ kind: 'refused', id, message: (error as Error).message });
  } finally {
    underWay.delete(id);
  }
}

startEngine().then(
  (models) => {
    // Android's WebView aims its messages at the document, so they are caught on their way down.
    window.addEventListener(
      'message',
      ({ data }: MessageEvent<string>) => void serve(models, JSON.parse(data) as PageRequest),
      { capture: true },
    );
    reply({ kind: 'ready' });
  },
  (error: Error) => {
    reply({ kind: 'broken', message: `The text reader cannot run here: ${error.message}` });
  },
);
