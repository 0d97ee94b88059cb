import type { OpeningType } from './types';

export const OPENING_NAMES: Record<OpeningType, string> = { door: 'Door', doorway: 'Doorway', window: 'Window' };

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
