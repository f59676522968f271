export * from './drift';
export * from './figures';
export * from './history';
export * from './leg';
export * from './plan';
