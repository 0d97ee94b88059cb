import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { headingDeg } from '@planner/plan/geometry';
import type { Units } from '@planner/plan/model';
import { Icon, Tappable, Txt } from '@/components/ui';
import { type ColorName, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { addEighths, addTerm, enter, erase, finishWithUnit, typeText } from '@/editor/entry';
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

const DigitKeys = memo(function DigitKeys(): ReactElement[] {
  const editor = useEditor();
  return DIGIT_COLUMNS.map((column) => (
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
  ));
});

interface UnitKeysProps {
  units: Units;
  quantity: Quantity;
  enterLabel: string;
}

const UnitKeys = memo(function UnitKeys({ units, quantity, enterLabel }: UnitKeysProps): ReactElement {
  const editor = useEditor();
  const look = quantity === 'length' || quantity === 'size' ? 'unit' : 'off';
  const unitKey = (label: string, spoken: string, typed = ` ${label}`): ReactElement => (
    <Key label={label} spoken={spoken} look={look} onPress={() => finishWithUnit(editor, typed)} />
  );
  const fractionKey = (label: string, spoken: string, eighths: number): ReactElement => (
    <Key label={label} spoken={spoken} look={look} onPress={() => addEighths(editor, eighths)} />
  );
  const plusKey = <Key label="+" spoken="Plus" look={look} onPress={() => addTerm(editor)} />;
  const enterKey = <Key label={enterLabel} look="strong" onPress={() => enter(editor)} />;
  if (units === 'metric') {
    return (
      <>
        <View style={styles.column}>
          {unitKey('m', 'Metres')}
          {unitKey('cm', 'Centimetres')}
          {unitKey('mm', 'Millimetres')}
          {plusKey}
        </View>
        <View style={styles.column}>{enterKey}</View>
      </>
    );
  }
  return (
    <>
      <View style={styles.column}>
        {fractionKey('⅛', 'Add an eighth', 1)}
        {fractionKey('¼', 'A quarter', 2)}
        {fractionKey('½', 'A half', 4)}
        {fractionKey('¾', 'Three quarters', 6)}
      </View>
      <View style={styles.column}>
        <Key label="ft" spoken="Feet" look={look} onPress={() => typeText(editor, "' ")} />
        {unitKey('in', 'Inches', '"')}
        {plusKey}
        {enterKey}
      </View>
    </>
  );
});

/** Only the arrows are rendered again as a value is typed. */
export function Keypad({ arrows, ...unitKeys }: UnitKeysProps & { arrows?: readonly Arrow[] }): ReactElement {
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
      <DigitKeys />
      <UnitKeys {...unitKeys} />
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
});
