import type { ViewStyle } from 'react-native';

/** For a view or text with no absolutely placed child. Phones need no such hint. */
export const IN_FLOW: ViewStyle = {};
