import { useWindowDimensions } from 'react-native';

/** Taller than any phone is wide. */
const LOW_PT = 500;

/** A phone that lies on its side has width to spare and no height. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return height < LOW_PT && width > height;
}
