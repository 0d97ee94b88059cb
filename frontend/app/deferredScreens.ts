/* eslint-disable @typescript-eslint/no-require-imports */

/**
 * Screens whose modules, three.js among them, run when they are first opened and not at start. They stay in the one
 * bundle, so that they also open after the connection is lost.
 */
export const deferred = {
  FromPhoto: () => (require('./FromPhotoScreen') as typeof import('./FromPhotoScreen')).FromPhotoScreen,
  Redesign: () => (require('./RedesignScreen') as typeof import('./RedesignScreen')).RedesignScreen,
  Gallery: () => (require('./GalleryScreen') as typeof import('./GalleryScreen')).GalleryScreen,
  SampleHouse: () => (require('./SampleHouseScreen') as typeof import('./SampleHouseScreen')).SampleHouseScreen,
  Viewer: () => (require('./ViewerScreen') as typeof import('./ViewerScreen')).ViewerScreen,
  Shared: () => (require('./SharedScreen') as typeof import('./SharedScreen')).SharedScreen,
  SharedViewer: () => (require('./SharedScreen') as typeof import('./SharedScreen')).SharedViewerScreen,
};
