import { isScaleRead } from '@planner/plan/photoDraft';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useEditor, useEditorState } from '@/components/editor/useEditor';
import { useAiUsage } from '@/components/photo/AiUsage';
import { Button, Txt } from '@/components/ui';
import { GAP, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { askForScale, startScaling } from '@/editor/draft';
import { draftIn, readOnlyReason } from '@/editor/state';
import { usePalette } from '@/hooks/usePalette';

/** On a shorter screen, the keypad and this bar together would leave no room for the plan. */
const ROOMY_HEIGHT_PT = 700;

/** Over a plan that lies on a photo: a banner until the scale is set, with the way to set it. */
export function DraftBar(): ReactElement | null {
  const editor = useEditor();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const usage = useAiUsage();
  const { draft, isTraced, isByPoints, isScaling, isTyping } = useEditorState((state) => ({
    draft: readOnlyReason(state) ? undefined : draftIn(state),
    isTraced: state.design.source === 'photo',
    isByPoints: state.selection?.kind === 'scale' && state.selection.points !== undefined,
    isTyping: state.entry.fieldKey !== null,
    isScaling: state.selection?.kind === 'scale',
  }));
  useEffect(() => askForScale(editor), [editor]);
  if (!draft || draft.scaleSet || (isTyping && height < ROOMY_HEIGHT_PT)) return null;

  const scale = (): void => startScaling(editor);
  const title = isTraced ? 'AI draft' : 'Tracing a photo';
  const advice = isScaling
    ? isByPoints
      ? 'Pinch to zoom in on each point.'
      : 'Tap any wall to highlight it.'
    : isScaleRead(draft)
      ? 'The scale was read from the print.'
      : 'Lengths are only guesses.';
  return (
    <View style={[styles.banner, { backgroundColor: palette.blueTint }]}>
      <View style={styles.words}>
        <Txt kind="label" color="blueInk" role="heading">
          {title}
        </Txt>
        <Txt kind="caption" color="blueInk">
          {advice}
        </Txt>
        {isTraced && isScaling && (
          <Txt kind="tiny" color="softInk">
            {usage}
          </Txt>
        )}
      </View>
      {!isScaling && <Button label={isScaleRead(draft) ? 'Check it' : 'Set scale'} compact onPress={scale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.s,
    padding: GAP.xs,
    paddingLeft: GAP.m,
    borderRadius: RADIUS.m,
  },
  words: { flex: 1 },
});
