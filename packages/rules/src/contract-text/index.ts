export { doubtsIn, draftContract } from './draft';
export { gazetteerOf, placeFinder, type Gazetteer } from './gazetteer';
