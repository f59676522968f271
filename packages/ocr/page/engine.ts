import pLimit from 'p-limit';
import { alphabetOf, type EngineFiles, type Models } from '../src/models';
import type { WorkerJob, WorkerResult } from './worker';

/** Each lane holds its own copy of the engine, and a phone or tablet has the memory for only one. */
const LANES = navigator.maxTouchPoints > 0 ? 1 : 2;

export function bytesOf(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
}

/** A file that the build packed into this page. Its text is dropped, to free the memory. */
async function unpacked(name: keyof EngineFiles | 'worker'): Promise<Uint8Array<ArrayBuffer>> {
  const holder = document.getElementById(name)!;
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

/** Starts the networks in workers, so that this page stays free to hear a request to stop. */
export async function startEngine(): Promise<Models> {
  const [worker, runtime, detector, recogniser, alphabet] = await Promise.all([
    unpacked('worker'),
    unpacked('runtime'),
    unpacked('detector'),
    unpacked('recogniser'),
    unpacked('alphabet'),
  ]);
  const script = URL.createObjectURL(new Blob([worker], { type: 'text/javascript' }));
  const lanes = Array.from({ length: LANES }, () => startLane(script));
  // A picture's two detections follow one another, so one lane does both.
  const first = lanes[0]!;
  await Promise.all([
    first.run({ network: 'detector', runtime, model: detector }),
    ...lanes.map((lane) => lane.run({ network: 'recogniser', runtime, model: recogniser })),
  ]);

  const freest = () =>
    lanes.reduce((best, lane) => (lane.backlog() < best.backlog() ? lane : best));
  return {
    detector: (plane, width, height) => first.run({ network: 'detector', plane, width, height }),
    recogniser: (plane, width, height) =>
      freest().run({ network: 'recogniser', plane, width, height }),
    alphabet: alphabetOf(alphabet),
    lanes: LANES,
  };
}
