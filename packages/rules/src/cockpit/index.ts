export * from './course';
export * from './evening';
export * from './flight-log';
export * from './run-step';
export * from './tile-words';
export * from './wrap-text';
