import { createContext, useContext } from 'react';
import { type Palette, PALETTES } from '@/config/theme';

/** The app provides the system's palette once, and a part of a screen may hold to another. */
export const PaletteContext = createContext<Palette>(PALETTES.light);

export const usePalette = (): Palette => useContext(PaletteContext);
