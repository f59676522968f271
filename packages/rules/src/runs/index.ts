export * from './drift';
export * from './figures';
export * from './leg';
export * from './plan';
