import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GAP, RADIUS, SHADOW, TOUCH_TARGET_PT } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export interface SegmentOption<T> {
  value: T;
  label: string;
  /** What a screen reader says, where the label is short for something. */
  spoken?: string;
}

interface Props<T> {
  label: string;
  choices: readonly SegmentOption<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** For a row that is short of room. With large text it goes on to a second row, so that no word is split. */
  tight?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<T>({ label, choices, value, onChange, tight, style }: Props<T>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, tight && styles.wrapping, { backgroundColor: palette.well }, style]}
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-checked={isChosen}
            aria-label={choice.spoken ?? choice.label}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.thumb,
                tight && styles.tight,
                isChosen && { backgroundColor: palette.raised, boxShadow: SHADOW.card },
              ]}
            >
              <Txt kind="label" color={isChosen ? 'blueInk' : 'softInk'} centred>
                {choice.label}
              </Txt>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.m },
  target: { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_TARGET_PT, minHeight: TOUCH_TARGET_PT, padding: 3 },
  wrapping: { flexWrap: 'wrap' },
  tight: { paddingHorizontal: 0 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GAP.s, borderRadius: RADIUS.m - 3 },
});
