/** On phones the whole bundle is at hand. */
export * from './gestures';
