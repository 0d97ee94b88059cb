import { StyleSheet, type TextStyle } from 'react-native';
import { memoize } from '@planner/plan/layout';
import type { ColorName, Palette } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';

const inksOf = memoize((palette: Palette) =>
  StyleSheet.create(Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }]))),
);

/** The style for text of a colour. It is made once, since a style written in place is worked out at every render. */
export const useInk = (color: ColorName): TextStyle => inksOf(usePalette())[color];
