/** On phones the navigator itself detaches the tabs that are not in front. */
export { Fragment as TabScene } from 'react';
