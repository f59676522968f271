import { Asset } from 'expo-asset';

export const LOAD_FAILED = 'The text reader could not be loaded. Try again.';

/** The page that holds the engine and its models. metro.config.js makes it. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro bundles assets by require
export const readerAsset = (): Asset => Asset.fromModule(require('../../generated/reader.html'));
