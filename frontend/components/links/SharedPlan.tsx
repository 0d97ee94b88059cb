import type { Design } from '@planner/plan/model';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PlanCanvas } from '@/components/editor/PlanCanvas';
import { EditorContext } from '@/components/editor/useEditor';
import { useTotalArea } from '@/components/editor/useTotalArea';
import { Pill, RoundButton } from '@/components/ui';
import { GAP, TOUCH_TARGET_PT } from '@/config/theme';
import { CanvasGestures } from '@/editor/CanvasGestures';
import { switchFloor } from '@/editor/floors';
import type { Ports } from '@/editor/state';
import { Editor } from '@/editor/store';

const ignore = (): void => undefined;
const NO_PORTS: Ports = { save: (design) => design, notify: ignore, tick: ignore, offerPro: ignore };

function viewOnlyEditor(design: Design): Editor {
  const editor = new Editor(design, true, NO_PORTS);
  editor.viewport.setState({ cover: { topPx: TOUCH_TARGET_PT + GAP.m, rightPx: 0, bottomPx: GAP.s } });
  return editor;
}

function TotalArea(): ReactElement | null {
  const area = useTotalArea();
  return area ? <Pill testID="total-area">{area}</Pill> : null;
}

/** One floor as the Editor draws it, to pan and zoom, with no tools. */
export function SharedPlan({ design, floorId }: { design: Design; floorId: string }): ReactElement {
  const [editor] = useState(() => viewOnlyEditor(design));
  const [gestures] = useState(() => new CanvasGestures(editor, { isViewOnly: true }));
  useEffect(() => {
    if (editor.getState().floorId !== floorId) switchFloor(editor, floorId);
  }, [editor, floorId]);
  return (
    <EditorContext value={editor}>
      <View style={styles.fill}>
        <PlanCanvas gestures={gestures} />
        <SafeAreaView edges={['left']} style={styles.controls}>
          <View>
            <TotalArea />
          </View>
          <RoundButton label="Zoom to fit" icon="scan-outline" look="floating" onPress={() => editor.zoomToFit()} />
        </SafeAreaView>
      </View>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    padding: GAP.m,
    pointerEvents: 'box-none',
  },
});
