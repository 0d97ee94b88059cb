import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Size } from '@/services/photos/framing';

interface Props {
  /** Only its proportions count. */
  shape: Size;
  /** The most of the window's height that it may take. */
  heightShare: number;
  children: (sizePt: Size) => ReactNode;
}

/** The largest box of a photo's shape that fits the column. */
export function PhotoFrame({ shape, heightShare, children }: Props): ReactElement {
  const [columnPt, setColumnPt] = useState(0);
  const ptPerPx = Math.min(columnPt / shape.width, (useWindowDimensions().height * heightShare) / shape.height);
  const sizePt = { width: Math.round(shape.width * ptPerPx), height: Math.round(shape.height * ptPerPx) };
  // A browser lays out a screen that lies behind another with no width.
  const measure = (widthPt: number): void => void (widthPt > 0 && setColumnPt(widthPt));
  return (
    <View testID="photo-frame" style={styles.column} onLayout={({ nativeEvent }) => measure(nativeEvent.layout.width)}>
      {columnPt > 0 && <View style={sizePt}>{children(sizePt)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
});
