export { completeDraft, pairWithScans, supersedes } from './complete';
export { doubtsIn, draftContract } from './draft';
export { draftFromLog } from './from-log';
export { gazetteerOf, type Gazetteer } from './gazetteer';
export { placeFinder, placeMeanings } from './place-finder';
