export * from './course';
export * from './evening';
export * from './flight-log';
export * from './tile-words';
