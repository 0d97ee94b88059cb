import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, RoundButton, Segmented, Tappable, Txt } from '@/components/ui';
import { type ColorName, GAP, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { useSaveState } from '@/stores/library';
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

interface Props {
  onBack: () => void;
  onView3d: () => void;
}

export function EditorHeader({ onBack, onView3d }: Props): ReactElement {
  const editor = useEditor();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const { id, name, units, canUndo, canRedo } = useEditorState((state) => ({
    id: state.design.id,
    name: state.design.name,
    units: state.units,
    canUndo: state.past.length > 0,
    canRedo: state.future.length > 0,
  }));
  const save = useSaveState(id);
  const [shown, other] = units === 'metric' ? UNIT_CHOICES : [...UNIT_CHOICES].reverse();

  return (
    <View style={styles.header}>
      <RoundButton label="Back" icon="chevron-back" onPress={onBack} />
      <Tappable
        aria-label={`${name}, ${save.label}. Plan settings`}
        onPress={() => editor.openSheet({ kind: 'settings' })}
        style={styles.title}
      >
        <Txt kind="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {name}
        </Txt>
        <Txt
          kind="caption"
          color={SAVE_INKS[save.status]}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          testID="save-state"
        >
          {save.label}
        </Txt>
      </Tappable>
      {width < NARROW_PT ? (
        <Tappable
          aria-label={`${shown.spoken}. Switch to ${other.value}`}
          onPress={() => editor.setUnits(other.value)}
          style={[styles.units, { backgroundColor: palette.well }]}
        >
          <Txt kind="label" color="blueInk">
            {shown.label}
          </Txt>
        </Tappable>
      ) : (
        <Segmented label="Units" choices={UNIT_CHOICES} value={units} onChange={(next) => editor.setUnits(next)} />
      )}
      <RoundButton
        label="Undo"
        icon="arrow-undo-outline"
        look="bare"
        disabled={!canUndo}
        onPress={() => editor.undo()}
      />
      <RoundButton
        label="Redo"
        icon="arrow-redo-outline"
        look="bare"
        disabled={!canRedo}
        onPress={() => editor.redo()}
      />
      <Button label="3D" icon={width < ROOMY_PT ? undefined : 'cube-outline'} compact onPress={onView3d} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GAP.s, paddingVertical: 6 },
  title: { flex: 1, minHeight: TOUCH_TARGET_PT, justifyContent: 'center', paddingLeft: GAP.s, paddingRight: GAP.xs },
  units: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    borderRadius: RADIUS.m,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
