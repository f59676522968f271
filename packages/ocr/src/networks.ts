import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import type { Network } from './models';

export async function loadNetwork(runtime: Uint8Array, model: Uint8Array): Promise<Network> {
  // Threads need a cross-origin isolated page, which a WebView showing a local file is not.
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = runtime;
  const session = await InferenceSession.create(model, {
    logSeverityLevel: 3,
    // Higher levels take longer to load, and run these models no faster.
    graphOptimizationLevel: 'basic',
  });
  return async (plane, width, height) => {
    const channels = new Float32Array(3 * plane.length);
    for (let channel = 0; channel < 3; channel++) channels.set(plane, channel * plane.length);
    const outputs = await session.run({ x: new Tensor(channels, [1, 3, height, width]) });
    return outputs[session.outputNames[0]!]!.data as Float32Array;
  };
}
