// Reanimated and the gesture libraries are a third of the app's code, so on web they are a file of
// their own. It has to be one file: what two lazy files share is loaded at start-up.
import { lazy } from 'react';

const load = () => import('./gestures');

export const TileSorter = lazy(async () => ({ default: (await load()).TileSorter }));
export const PictureViewer = lazy(async () => ({ default: (await load()).PictureViewer }));
