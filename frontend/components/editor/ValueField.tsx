import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton, Tappable, Txt } from '@/components/ui';
import { FONT, GAP, RADIUS } from '@/config/theme';
import { chooseField } from '@/editor/entry';
import { bareUnit, type Field, shownValue } from '@/editor/forms/form';
import { usePalette } from '@/hooks/usePalette';
import { useEditor, useEditorState } from './useEditor';

/** A value in the panel. It is typed on the Editor's keypad, so it is a button and never raises the phone's keyboard. */
export function ValueField({ field }: { field: Field }): ReactElement {
  const editor = useEditor();
  const palette = usePalette();
  const { entry, units } = useEditorState(({ entry, units }) => ({ entry, units }));
  const isActive = entry.fieldKey === field.key;
  const typed = entry.texts[field.key] ?? '';
  const standing = field.value === undefined ? '' : shownValue(field.quantity, field.value, units);
  const text = typed || standing;
  const isBare = text === typed && /^[\d.,+⅛-⅞¼-¾]*$/.test(typed);
  const unit = isBare
    ? `${field.quantity === 'angle' || field.quantity === 'count' ? '' : ' '}${bareUnit(field.quantity, typed, units)}`
    : '';
  const borderColor = !isActive ? palette.strongLine : entry.problem ? palette.bad : palette.blue;

  return (
    <View style={[styles.field, { borderColor }]}>
      <Tappable
        aria-label={`${field.label}: ${text === '' ? 'empty' : text + unit}`}
        onPress={() => chooseField(editor, field.key)}
        style={styles.words}
      >
        <Txt kind="tiny" color="softInk" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {field.label}
        </Txt>
        <Txt kind="strong" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.value}>
          {/* Until a key is pressed the whole value is marked, as it is about to be replaced. */}
          <Txt kind="strong" style={[styles.value, isActive && !typed && { backgroundColor: palette.blueTint }]}>
            {text}
          </Txt>
          {isActive && text === typed && (
            <Txt kind="strong" color="blue" style={styles.caret}>
              |
            </Txt>
          )}
          <Txt kind="strong" color="softInk">
            {unit}
          </Txt>
        </Txt>
      </Tappable>
      {field.release && (
        <RoundButton
          label={`Measured. Release ${field.label}`}
          icon="lock-closed"
          look="bare"
          color="softInk"
          onPress={field.release}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.m - 2,
    borderWidth: 1.5,
  },
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: GAP.s + 2 },
  value: { fontFamily: FONT.bold },
  caret: { fontFamily: FONT.regular },
});
