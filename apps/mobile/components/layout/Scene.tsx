/** On phones the navigators themselves detach the screens that are not in front. */
export { Fragment as Scene } from 'react';

export const STACKED_PRESENTATION = 'card';
