export * from './amounts';
export * from './buyers';
