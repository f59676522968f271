import pLimit from 'p-limit';
import { alphabetOf, type EngineFiles, type Models } from '../src/models';
import type { WorkerJob, WorkerResult } from './worker';

/** Each lane holds its own copy of the engine, and a phone or tablet has the memory for only one. */
const HAS_SECOND_LANE = navigator.maxTouchPoints === 0;

export function bytesOf(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
}

/** This script comes first in the page. An element is whole once something follows it. */
async function arrived(id: string): Promise<HTMLElement> {
  while (document.readyState === 'loading' && !document.getElementById(id)?.nextSibling) {
    await new Promise((resolve) => setTimeout(resolve));
  }
  return document.getElementById(id)!;
}

/** A file that the build packed into this page. Its text is dropped, to free the memory. */
async function unpacked(name: keyof EngineFiles | 'worker'): Promise<Uint8Array<ArrayBuffer>> {
  const holder = await arrived(name);
  holder.remove();
  const packed = new Response(bytesOf(holder.textContent)).body!;
  const file = new Response(packed.pipeThrough(new DecompressionStream('gzip')));
  return new Uint8Array(await file.arrayBuffer());
}

function startLane(script: string) {
  const worker = new Worker(script);
  const inTurn = pLimit(1);
  const ask = (job: WorkerJob) =>
    new Promise<Float32Array>((resolve, reject) => {
      worker.onerror = ({ message }) => reject(new Error(message));
      worker.onmessage = ({ data }: MessageEvent<WorkerResult>) =>
        'output' in data ? resolve(data.output) : reject(new Error(data.failure));
      worker.postMessage(job);
    });
  return {
    run: (job: WorkerJob) => inTurn(ask, job),
    backlog: () => inTurn.activeCount + inTurn.pendingCount,
  };
}

/**
 * Starts the networks in workers, so that this page stays free to hear a request to stop. The
 * detector loads while the recogniser, which is over half of the page, is still arriving.
 */
export async function startEngine(): Promise<Models> {
  const [worker, alphabet, runtime, detector] = await Promise.all([
    unpacked('worker'),
    unpacked('alphabet'),
    unpacked('runtime'),
    unpacked('detector'),
  ]);
  const script = URL.createObjectURL(new Blob([worker], { type: 'text/javascript' }));
  // A picture's two detections follow one another, so one lane does both.
  const first = startLane(script);
  const [model] = await Promise.all([
    unpacked('recogniser'),
    first.run({ network: 'detector', runtime, model: detector }),
  ]);
  const recogniser = { network: 'recogniser', runtime, model } as const;
  const lanes = [first];
  if (HAS_SECOND_LANE) {
    const second = startLane(script);
    void second.run(recogniser).then(() => lanes.push(second));
  }
  await first.run(recogniser);

  const freest = () =>
    lanes.reduce((best, lane) => (lane.backlog() < best.backlog() ? lane : best));
  return {
    detector: (plane, width, height) => first.run({ network: 'detector', plane, width, height }),
    recogniser: (plane, width, height) =>
      freest().run({ network: 'recogniser', plane, width, height }),
    alphabet: alphabetOf(alphabet),
    lanes: HAS_SECOND_LANE ? 2 : 1,
  };
}
