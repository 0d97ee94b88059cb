import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutOf, memoize, type Space } from '@planner/plan/layout';
import { formatArea } from '@planner/plan/units';
import { Pill, RoundButton } from '@/components/ui';
import { floorIn } from '@/editor/state';
import { useEditor, useEditorState } from './useEditor';

/** In a narrower row the area goes under the buttons. Beside a panel there is no room for it. */
const ROOMY_PT = 370;
const CRAMPED_PT = 296;

const totalAreaMm2 = memoize((spaces: readonly Space[]) => spaces.reduce((sumMm2, { areaMm2 }) => sumMm2 + areaMm2, 0));

export function TotalArea(): ReactElement | null {
  const area = useEditorState((state) => {
    const { spaces } = layoutOf(floorIn(state));
    return spaces.length > 0 && formatArea(totalAreaMm2(spaces), state.units);
  });
  return area ? <Pill testID="total-area">{`Total ${area}`}</Pill> : null;
}

/** The row along the top of the canvas: the total area, the snap switch, zoom to fit, and any further buttons. */
export const CanvasControls = memo(function CanvasControls({ children }: { children?: ReactNode }): ReactElement {
  const editor = useEditor();
  const isSnapping = useEditorState((state) => state.isSnapping);
  const [widthPt, setWidthPt] = useState(ROOMY_PT);
  return (
    <View
      onLayout={({ nativeEvent }) => setWidthPt(Math.min(ROOMY_PT, nativeEvent.layout.width || widthPt))}
      style={styles.row}
    >
      <View style={[styles.total, widthPt >= CRAMPED_PT && widthPt < ROOMY_PT && styles.ownRow]}>
        {widthPt >= CRAMPED_PT && <TotalArea />}
      </View>
      {children}
      <RoundButton
        label="Snapping"
        icon="magnet-outline"
        look="floating"
        on={isSnapping}
        onPress={() => editor.toggleSnapping()}
      />
      <RoundButton label="Zoom to fit" icon="scan-outline" look="floating" onPress={() => editor.zoomToFit()} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  ownRow: { flexBasis: '100%' },
  total: { flexGrow: 1, flexBasis: 0, alignItems: 'flex-start', pointerEvents: 'none' },
});
