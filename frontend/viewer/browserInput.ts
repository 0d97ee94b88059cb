import type { Tour } from './Tour';

/** A phone has no keys or wheel to listen to. Returns the function that stops listening. */
export const listenToBrowser: (tour: Tour) => () => void = () => () => undefined;
