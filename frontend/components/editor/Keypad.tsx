import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { headingDeg } from '@planner/plan/geometry';
import type { Units } from '@planner/plan/model';
import { Icon, Tappable, Txt } from '@/components/ui';
import { type ColorName, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { addEighths, enter, erase, finishWithUnit, typeText } from '@/editor/entry';
import type { Arrow, Quantity } from '@/editor/forms/form';
import { usePalette } from '@/hooks/usePalette';
import { useEditor } from './useEditor';

const DIGIT_COLUMNS = ['741.', '8520', '963'];

const LOOKS = {
  digit: { fill: 'well', ink: 'ink' },
  unit: { fill: 'blueTint', ink: 'blueInk' },
  strong: { fill: 'blueFill', ink: 'white' },
  off: { fill: 'well', ink: 'disabledInk' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

interface KeyProps {
  label: string;
  spoken?: string;
  look?: keyof typeof LOOKS;
  chosen?: boolean;
  onPress: () => void;
  /** Drawn in place of the label. */
  children?: ReactNode;
}

function Key({ label, spoken, look = 'digit', chosen, onPress, children }: KeyProps): ReactElement {
  const { fill, ink } = LOOKS[look];
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-label={spoken ?? label}
      aria-checked={chosen}
      disabled={look === 'off'}
      onPress={onPress}
      style={[styles.key, { backgroundColor: usePalette()[fill] }]}
    >
      {children ?? (
        <Txt kind={look === 'digit' ? 'heading' : 'strong'} color={ink} maxFontSizeMultiplier={1.2}>
          {label}
        </Txt>
      )}
    </Tappable>
  );
}

interface Props {
  units: Units;
  quantity: Quantity;
  enterLabel: string;
  arrows?: readonly Arrow[];
}

export function Keypad({ units, quantity, enterLabel, arrows }: Props): ReactElement {
  const editor = useEditor();
  const look = quantity === 'angle' || quantity === 'count' ? 'off' : 'unit';
  const unitKey = (label: string, spoken: string, typed = ` ${label}`): ReactElement => (
    <Key label={label} spoken={spoken} look={look} onPress={() => finishWithUnit(editor, typed)} />
  );
  const fractionKey = (label: string, spoken: string, eighths: number): ReactElement => (
    <Key label={label} spoken={spoken} look={look} onPress={() => addEighths(editor, eighths)} />
  );

  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      {arrows && (
        <View role="radiogroup" aria-label="Direction" style={styles.column}>
          {arrows.map(({ label, direction, chosen, choose }) => (
            <Key key={label} label={label} look={chosen ? 'strong' : 'unit'} chosen={chosen} onPress={choose}>
              <View style={{ transform: [{ rotate: `${headingDeg(direction)}deg` }] }}>
                <Icon name="arrow-forward" color={chosen ? 'white' : 'blueInk'} sizePt={24} />
              </View>
            </Key>
          ))}
        </View>
      )}
      {DIGIT_COLUMNS.map((column) => (
        <View key={column} style={styles.column}>
          {[...column].map((digit) => (
            <Key
              key={digit}
              label={digit}
              spoken={digit === '.' ? 'Point' : digit}
              onPress={() => typeText(editor, digit)}
            />
          ))}
          {column.length === 3 && (
            <Key label="Erase" onPress={() => erase(editor)}>
              <Icon name="backspace-outline" sizePt={24} />
            </Key>
          )}
        </View>
      ))}
      {units === 'imperial' && (
        <View style={styles.column}>
          {fractionKey('⅛', 'Add an eighth', 1)}
          {fractionKey('¼', 'A quarter', 2)}
          {fractionKey('½', 'A half', 4)}
          {fractionKey('¾', 'Three quarters', 6)}
        </View>
      )}
      <View style={styles.column}>
        {units === 'metric' ? (
          <>
            {unitKey('m', 'Metres')}
            {unitKey('cm', 'Centimetres')}
            {unitKey('mm', 'Millimetres')}
          </>
        ) : (
          <>
            <Key label="ft" spoken="Feet" look={look} onPress={() => typeText(editor, "' ")} />
            {unitKey('in', 'Inches', '"')}
          </>
        )}
        <View style={units === 'imperial' ? styles.tall : styles.fill}>
          <Key label={enterLabel} look="strong" onPress={() => enter(editor)} />
        </View>
      </View>
    </View>
  );
}

const KEY_GAP_PT = 5;

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', gap: KEY_GAP_PT },
  column: { flex: 1, gap: KEY_GAP_PT },
  key: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_PT,
    borderRadius: RADIUS.s + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { minHeight: TOUCH_TARGET_PT },
  tall: { minHeight: 2 * TOUCH_TARGET_PT + KEY_GAP_PT },
});
