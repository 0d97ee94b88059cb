import { useColorScheme } from 'react-native';
import { type Palette, PALETTES } from '@/config/theme';

export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
