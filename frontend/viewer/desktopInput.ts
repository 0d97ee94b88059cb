import type { Tour } from './Tour';

/** A phone has no keys or wheel to listen to. Returns the function that stops listening. */
export const listenToDesktop: (tour: Tour) => () => void = () => () => undefined;
