import type { EngineFiles, Networks } from '../src/models';
import { loadNetworks } from '../src/networks';

export type WorkerJob =
  | { files: EngineFiles }
  | { network: keyof Networks; plane: Float32Array; width: number; height: number };
export type WorkerResult = { output: Float32Array } | { failure: string };

let networks: Networks;

async function outputOf(job: WorkerJob): Promise<Float32Array> {
  if ('network' in job) return networks[job.network](job.plane, job.width, job.height);
  networks = await loadNetworks(job.files);
  return new Float32Array();
}

onmessage = async ({ data }: MessageEvent<WorkerJob>) => {
  try {
    const output = await outputOf(data);
    postMessage({ output } satisfies WorkerResult, { transfer: [output.buffer] });
  } catch (error) {
    postMessage({ failure: String(error) } satisfies WorkerResult);
  }
};
