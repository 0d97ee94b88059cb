// All that the first screen does without. In a browser it is a script of its own.
export * as sheets from 'react-native-actions-sheet';
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { EditorScreen } from './EditorScreen';
export { FromPhotoScreen } from './FromPhotoScreen';
export { GalleryScreen } from './GalleryScreen';
export { RedesignScreen } from './RedesignScreen';
export { SampleHouseScreen } from './SampleHouseScreen';
export { SharedScreen, SharedViewerScreen } from './SharedScreen';
export { ViewerScreen } from './ViewerScreen';
