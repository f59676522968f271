import type { ScanLine } from '@companion/shared/scan';
import sharp from 'sharp';
import { checkPicture } from '../src/check-picture';
import { greyOf, type Grey } from '../src/grey';
import { UNREADABLE, workingSize } from '../src/limits';
import { alphabetOf, type Models } from '../src/models';
import { loadNetwork } from '../src/networks';
import { readContract } from '../src/read-contract';
import { engineFiles } from './engine-files';

let models: Promise<Models> | undefined;

async function loadModels(): Promise<Models> {
  const { runtime, detector, recogniser, alphabet } = engineFiles();
  return {
    detector: await loadNetwork(runtime, detector),
    recogniser: await loadNetwork(runtime, recogniser),
    alphabet: alphabetOf(alphabet),
    lanes: 1,
  };
}

async function decode(file: Uint8Array): Promise<Grey> {
  checkPicture(file);
  try {
    const picture = sharp(file, { autoOrient: true, failOn: 'error' });
    const { width, height } = workingSize((await picture.metadata()).autoOrient);
    const rgba = picture.resize(width, height).toColourspace('srgb').ensureAlpha().raw();
    return greyOf(await rgba.toBuffer(), width, height);
  } catch (cause) {
    throw new Error(UNREADABLE, { cause });
  }
}

/** Reads a picture file in Node, with the engine and steps that the app uses. */
export async function readPictureFile(file: Uint8Array): Promise<ScanLine[]> {
  const grey = await decode(file);
  return readContract(await (models ??= loadModels()), grey);
}
