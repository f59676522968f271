export * from './buyers';
