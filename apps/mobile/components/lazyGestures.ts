/** On phones the whole bundle is at hand. On web these need a `Suspense` around them. */
export * from './gestures';
