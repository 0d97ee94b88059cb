import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutOf } from '@planner/plan/layout';
import { formatArea } from '@planner/plan/units';
import { Pill, RoundButton } from '@/components/ui';
import { GAP } from '@/config/theme';
import { floorIn } from '@/editor/state';
import { useEditor, useEditorState } from './useEditor';

/** In a narrower row the buttons leave room for the area alone, and then for nothing. */
const ROOMY_PT = 344;
const CRAMPED_PT = 296;

/** The row along the top of the canvas: the total area, the snap switch, zoom to fit, and any further buttons. */
export function CanvasControls({ children }: { children?: ReactNode }): ReactElement {
  const editor = useEditor();
  const { floor, units, isSnapping } = useEditorState((state) => ({
    floor: floorIn(state),
    units: state.units,
    isSnapping: state.isSnapping,
  }));
  const [widthPt, setWidthPt] = useState(ROOMY_PT);
  const prefix = widthPt < ROOMY_PT ? '' : 'Total ';
  const { spaces } = layoutOf(floor);
  const totalMm2 = spaces.reduce((sumMm2, { areaMm2 }) => sumMm2 + areaMm2, 0);
  return (
    <View onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width || widthPt)} style={styles.row}>
      <View style={styles.total}>
        {spaces.length > 0 && widthPt >= CRAMPED_PT && (
          <Pill testID="total-area">{`${prefix}${formatArea(totalMm2, units)}`}</Pill>
        )}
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
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.s, pointerEvents: 'box-none' },
  total: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
});
