import type { CSSProperties } from 'react';

/** react-native-web positions every view and text, so a browser would paint each as its own layer. */
export const IN_FLOW: CSSProperties = { position: 'static', zIndex: 'auto' };
