import type { Networks } from '../src/models';
import { loadNetwork } from '../src/networks';

export type WorkerJob =
  | { network: keyof Networks; runtime: Uint8Array; model: Uint8Array }
  | { network: keyof Networks; plane: Float32Array; width: number; height: number };
export type WorkerResult = { output: Float32Array } | { failure: string };

const networks: Partial<Networks> = {};

async function outputOf(job: WorkerJob): Promise<Float32Array> {
  if ('plane' in job) return networks[job.network]!(job.plane, job.width, job.height);
  networks[job.network] = await loadNetwork(job.runtime, job.model);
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
