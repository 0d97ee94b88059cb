import { useWindowDimensions } from 'react-native';

/** Taller than any phone is wide. */
const LOW_PT = 500;

/** True for a phone on its side, but not for a tablet, which has height enough. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return height < LOW_PT && width > height;
}
