import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { type Palette, PALETTES } from '@/config/theme';

/** Holds part of a screen to one palette, whatever the system's theme. */
export const FixedPalette = createContext<Palette | undefined>(undefined);

export function usePalette(): Palette {
  const system = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return useContext(FixedPalette) ?? system;
}
