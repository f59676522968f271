/** The WebAssembly runtime and PaddleOCR's files. Nothing else is ever loaded. */
export interface EngineFiles {
  runtime: Uint8Array;
  detector: Uint8Array;
  recogniser: Uint8Array;
  alphabet: Uint8Array;
}

/** Runs a network on a grey picture whose values are already scaled for it. */
export type Network = (plane: Float32Array, width: number, height: number) => Promise<Float32Array>;

export interface Networks {
  detector: Network;
  recogniser: Network;
}

export interface Models extends Networks {
  /** The recogniser's classes in order: a blank for "no letter here", the letters, a space. */
  alphabet: string[];
  /** How many lines can be read at once. */
  lanes: number;
}

export const alphabetOf = (file: Uint8Array): string[] => [
  '',
  ...new TextDecoder().decode(file).split(/\r?\n/).filter(Boolean),
  ' ',
];
