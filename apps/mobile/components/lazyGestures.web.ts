// Reanimated and the gesture libraries are a third of the app's code, so on web they are a file of
// their own. It has to be one file: what two lazy files share is loaded at start-up.
import { onDemand } from './layout/onDemand';

const { component } = onDemand(() => import('./gestures'));

export const TileSorter = component('TileSorter');
export const PictureViewer = component('PictureViewer');
