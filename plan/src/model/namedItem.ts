import type { PlacedItem } from './types';

/** A piece of the user's own furniture, apart from where it stands. */
export type NamedItem = Omit<PlacedItem, 'id' | 'x' | 'y' | 'rotationDeg' | 'name'> & { readonly name: string };
