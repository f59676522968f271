import { existsSync, readFileSync, type ReadStream } from 'node:fs';
import type { RequestListener, ServerResponse } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { writeFileTo } from './write-file';

const HEADERS = new Map([
  ['x-content-type-options', 'nosniff'],
  // A website could otherwise frame the app, and have a click land on a tile.
  ['x-frame-options', 'SAMEORIGIN'],
  ['cross-origin-resource-policy', 'same-origin'],
  ['referrer-policy', 'no-referrer'],
]);
/** A screen's path, as against a file's. */
const SCREEN = /^[^.?]*(\?|$)/;
/** These are named after their contents. Fonts are not: they are cut down after being named. */
const UNCHANGING = /[-.][\da-f]{32}(@\dx)?\.(?!ttf$)\w+$/;

export const say = (response: ServerResponse, status: number, text: string): void =>
  void response
    .writeHead(status, { 'content-type': 'text/plain; charset=utf-8', 'cache-control': 'no-store' })
    .end(`${text}\n`);

/**
 * Serves the files that the web build in `folder` has now, or is null if there is no build.
 * `head` is added to the page.
 */
export function appFiles(folder: string, head = ''): RequestListener | null {
  const index = join(folder, 'index.html');
  if (!existsSync(index)) return null;
  const page = readFileSync(index, 'utf8').replace('</head>', `${head}</head>`);
  // Browsers ask for brotli only over https.
  const sendFile = sirv(folder, {
    gzip: true,
    etag: true,
    extensions: [],
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        UNCHANGING.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });

  return (request, response) => {
    response.setHeaders(HEADERS);
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      return say(response.setHeader('allow', 'GET, HEAD'), 405, 'Files can only be read.');
    }
    if (SCREEN.test(request.url ?? '')) {
      return response
        .writeHead(200, { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' })
        .end(page);
    }
    // sirv throws on a backward range, and neither watches nor closes the file that it streams.
    // So it picks the file and its headers, and the body is sent from here.
    delete request.headers.range;
    response.on('pipe', (file: ReadStream) => {
      const fail = () => response.destroy();
      file.on('error', fail).destroy();
      writeFileTo(response, file.path).catch(fail);
    });
    // A packaged bridge carries its large files only compressed, which every browser can read.
    request.headers['accept-encoding'] = 'gzip';
    return sendFile(request, response, () => say(response, 404, 'There is no such file.'));
  };
}
