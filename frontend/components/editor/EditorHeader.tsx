import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Icon, RoundButton, Segmented, Tappable, Txt } from '@/components/ui';
import { type ColorName, GAP, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { usePalette } from '@/hooks/usePalette';
import { useSaveState } from '@/stores/library';
import { CanvasControls } from './CanvasControls';
import { useEditor, useEditorState } from './useEditor';

const UNIT_CHOICES = [
  { value: 'metric', label: 'm', spoken: 'Metric' },
  { value: 'imperial', label: 'ft', spoken: 'Imperial' },
] as const;

const SAVE_INKS: Record<ReturnType<typeof useSaveState>['status'], ColorName> = {
  saved: 'goodInk',
  saving: 'softInk',
  offline: 'cautionInk',
  failed: 'badInk',
};

/** Below these widths the 3D button loses its icon, and then the two units fold into one button. */
const ROOMY_PT = 420;
const NARROW_PT = 375;
/** What the canvas's controls and a notch take of the header of a phone on its side. */
const CONTROLS_PT = 400;

interface Props {
  onBack: () => void;
  onView3d: () => void;
}

function PlanTitle(): ReactElement {
  const editor = useEditor();
  const { id, name } = useEditorState(({ design }) => ({ id: design.id, name: design.name }));
  const save = useSaveState(id);
  return (
    <Tappable
      aria-label={`${name}, ${save.label}. Plan settings`}
      onPress={() => editor.openSheet({ kind: 'settings' })}
      style={styles.title}
    >
      <Txt kind="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {name}
      </Txt>
      <View style={styles.saveRow}>
        <Txt
          kind="caption"
          color={SAVE_INKS[save.status]}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          testID="save-state"
        >
          {save.label}
        </Txt>
        <Icon name="chevron-down" color="softInk" sizePt={14} />
      </View>
    </Tappable>
  );
}

function UnitSwitch({ isFolded }: { isFolded: boolean }): ReactElement {
  const editor = useEditor();
  const palette = usePalette();
  const units = useEditorState((state) => state.units);
  if (!isFolded) {
    return <Segmented label="Units" choices={UNIT_CHOICES} value={units} onChange={(next) => editor.setUnits(next)} />;
  }
  const [shown, other] = units === 'metric' ? UNIT_CHOICES : [...UNIT_CHOICES].reverse();
  return (
    <Tappable
      aria-label={`${shown.spoken}. Switch to ${other.value}`}
      onPress={() => editor.setUnits(other.value)}
      style={[styles.units, { backgroundColor: palette.well }]}
    >
      <Txt kind="label" color="blueInk">
        {shown.label}
      </Txt>
    </Tappable>
  );
}

function HistoryButton({ action }: { action: 'undo' | 'redo' }): ReactElement {
  const editor = useEditor();
  const isEmpty = useEditorState(({ past, future }) => (action === 'undo' ? past : future).length === 0);
  return (
    <RoundButton
      label={action === 'undo' ? 'Undo' : 'Redo'}
      icon={`arrow-${action}-outline`}
      look="bare"
      disabled={isEmpty}
      onPress={() => editor[action]()}
    />
  );
}

/** Each part follows the store for itself, so that an edit renders only what it changes. */
export function EditorHeader({ onBack, onView3d }: Props): ReactElement {
  const isLandscape = useIsLandscape();
  const widthPt = useWindowDimensions().width - (isLandscape ? CONTROLS_PT : 0);
  return (
    <View style={styles.header}>
      <RoundButton label="Back" icon="chevron-back" onPress={onBack} />
      <PlanTitle />
      {isLandscape && <CanvasControls isInHeader />}
      <UnitSwitch isFolded={widthPt < NARROW_PT} />
      <HistoryButton action="undo" />
      <HistoryButton action="redo" />
      <Button label="3D" icon={widthPt < ROOMY_PT ? undefined : 'cube-outline'} compact onPress={onView3d} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GAP.s, paddingVertical: 6 },
  title: { flex: 1, minHeight: TOUCH_TARGET_PT, justifyContent: 'center', paddingLeft: GAP.s, paddingRight: GAP.xs },
  saveRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  units: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    borderRadius: RADIUS.m,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
