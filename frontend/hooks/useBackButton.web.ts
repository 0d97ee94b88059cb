import type * as Phone from './useBackButton';

/** A browser has no such button, and `BackHandler` logs an error there. */
export const useBackButton: typeof Phone.useBackButton = () => undefined;
