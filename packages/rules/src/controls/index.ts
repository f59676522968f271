export * from './bindings';
export * from './built-in';
export * from './groups';
export * from './guard';
export * from './paging';
export * from './tile';
