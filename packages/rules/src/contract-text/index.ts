export { completeDraft, isCutOff, pairWithScans, supersedes } from './complete';
export { doubtsIn, draftContract } from './draft';
export { draftFromContract } from './from-contract';
export { draftFromLog } from './from-log';
export { gazetteerOf, type Gazetteer } from './gazetteer';
export { depotBody, placeFinder, placeMeanings } from './place-finder';
