import type { OpeningType } from './types';

export const OPENING_NAMES: Record<OpeningType, string> = { door: 'Door', doorway: 'Doorway', window: 'Window' };
