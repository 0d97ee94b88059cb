import { selectionAsync } from 'expo-haptics';

/** A light tick. A phone with no motor rejects the call, and there is nothing to tell the user. */
export const tick = (): void => void selectionAsync().catch(() => undefined);
