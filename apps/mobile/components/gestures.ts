/** Everything that needs Reanimated. Take these from `lazyGestures`. */
export { TileSorter } from './controls/TileSorter';
export { PictureViewer } from './hauling/review/PictureViewer';
