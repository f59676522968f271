import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import type { EngineFiles, Network, Networks } from './models';

async function networkOf(file: Uint8Array): Promise<Network> {
  const session = await InferenceSession.create(file, { logSeverityLevel: 3 });
  return async (plane, width, height) => {
    const channels = new Float32Array(3 * plane.length);
    for (let channel = 0; channel < 3; channel++) channels.set(plane, channel * plane.length);
    const outputs = await session.run({ x: new Tensor(channels, [1, 3, height, width]) });
    return outputs[session.outputNames[0]!]!.data as Float32Array;
  };
}

export async function loadNetworks(files: EngineFiles): Promise<Networks> {
  // Threads need a cross-origin isolated page, which a WebView showing a local file is not.
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = files.runtime;
  return {
    detector: await networkOf(files.detector),
    recogniser: await networkOf(files.recogniser),
  };
}
