import type { ViewerSession } from './ViewerSession';

/** A phone has no keys or wheel to listen to. Returns the function that stops listening. */
export const listenToBrowser: (session: ViewerSession) => () => void = () => () => undefined;
