import type { ScanLine, ScanPicture, ScanReader } from '@companion/shared/scan';

/** Both travel as JSON text, which is all that a WebView carries. The picture is a data URL. */
export type PageRequest =
  { id: number; picture: string; thorough?: boolean } | { id: number; cancel: true };
export type PageReply =
  | { kind: 'ready' }
  | { kind: 'broken'; message: string }
  | { kind: 'progress'; id: number; share: number }
  | { kind: 'read'; id: number; lines: ScanLine[] }
  | { kind: 'refused'; id: number; message: string };

/** The reader itself has failed, rather than refused a picture. */
export class ReaderFailure extends Error {}

interface PageLink {
  send(request: string): void;
  /** The picture as a data URL. */
  encode(picture: ScanPicture): Promise<string>;
  onBroken?(): void;
}

export interface PageClient extends ScanReader {
  /** Takes what the page sends. */
  receive(reply: string): void;
  /** The page failed to load or has died. Readings under way reject, and so do later ones. */
  fail(message: string): void;
}

/** The app's side of the page that holds the engine, in a WebView or a frame. */
export function pageClient({ send, encode, onBroken }: PageLink): PageClient {
  const listeners = new Set<(reply: PageReply) => void>();
  let state: Extract<PageReply, { kind: 'ready' | 'broken' }> | undefined;
  let lastId = 0;

  function hear(reply: PageReply): void {
    if (reply.kind === 'ready' || reply.kind === 'broken') state = reply;
    for (const listener of [...listeners]) listener(reply);
    if (reply.kind === 'broken') onBroken?.();
  }

  return {
    receive: (reply) => hear(JSON.parse(reply) as PageReply),
    fail: (message) => hear({ kind: 'broken', message }),

    async read(picture, { thorough, onProgress, signal } = {}) {
      const request = { id: ++lastId, picture: await encode(picture), thorough };
      const post = (message: PageRequest) => send(JSON.stringify(message));
      return new Promise((resolve, reject) => {
        function end(outcome: ScanLine[] | Error): void {
          listeners.delete(listen);
          signal?.removeEventListener('abort', cancel);
          if (outcome instanceof Error) reject(outcome);
          else resolve(outcome);
        }
        function cancel(): void {
          if (state?.kind === 'ready') post({ id: request.id, cancel: true });
          end(new Error('The reading was cancelled.'));
        }
        function listen(reply: PageReply): void {
          if (reply.kind === 'ready') post(request);
          else if (reply.kind === 'broken') end(new ReaderFailure(reply.message));
          else if (reply.id !== request.id) return;
          else if (reply.kind === 'progress') onProgress?.(reply.share);
          else end(reply.kind === 'read' ? reply.lines : new Error(reply.message));
        }

        if (signal?.aborted) return cancel();
        listeners.add(listen);
        signal?.addEventListener('abort', cancel);
        if (state) listen(state);
      });
    },
  };
}
