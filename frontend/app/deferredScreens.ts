/* eslint-disable @typescript-eslint/no-require-imports */

/**
 * Parts whose modules, three.js and the gesture and animation libraries among them, run when they are first needed and
 * not at start. They stay in the one bundle, so that they also open after the connection is lost.
 */
export const deferred = {
  GestureRoot: () =>
    (require('react-native-gesture-handler') as typeof import('react-native-gesture-handler')).GestureHandlerRootView,
  Editor: () => (require('./EditorScreen') as typeof import('./EditorScreen')).EditorScreen,
  SignIn: () => (require('./SignInScreen') as typeof import('./SignInScreen')).SignInScreen,
  NewPassword: () => (require('./NewPasswordScreen') as typeof import('./NewPasswordScreen')).NewPasswordScreen,
  Paywall: () => (require('./PaywallScreen') as typeof import('./PaywallScreen')).PaywallScreen,
  FromPhoto: () => (require('./FromPhotoScreen') as typeof import('./FromPhotoScreen')).FromPhotoScreen,
  Redesign: () => (require('./RedesignScreen') as typeof import('./RedesignScreen')).RedesignScreen,
  Gallery: () => (require('./GalleryScreen') as typeof import('./GalleryScreen')).GalleryScreen,
  SampleHouse: () => (require('./SampleHouseScreen') as typeof import('./SampleHouseScreen')).SampleHouseScreen,
  Viewer: () => (require('./ViewerScreen') as typeof import('./ViewerScreen')).ViewerScreen,
  Shared: () => (require('./SharedScreen') as typeof import('./SharedScreen')).SharedScreen,
  SharedViewer: () => (require('./SharedScreen') as typeof import('./SharedScreen')).SharedViewerScreen,
};

/** Shorter than it takes to find a card and tap it, and long enough for the first screen to be painted. */
const FIRST_PAUSE_MS = 200;
/** Lets a touch in between two parts. */
const PAUSE_MS = 30;

/** Loads the parts that nearly every visit needs, one at a time, before they are asked for. Returns how to stop. */
export function loadAhead(): () => void {
  const waiting = [deferred.GestureRoot, deferred.Editor, deferred.Viewer];
  let timer = setTimeout(function loadNext() {
    waiting.shift()?.();
    if (waiting.length > 0) timer = setTimeout(loadNext, PAUSE_MS);
  }, FIRST_PAUSE_MS);
  return () => clearTimeout(timer);
}
