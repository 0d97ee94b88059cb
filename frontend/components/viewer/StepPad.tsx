import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RoundButton } from '@/components/ui';
import { GAP } from '@/config/theme';
import { placeText, reachText } from '@/viewer/readoutText';
import type { ReadoutProps } from './Readouts';

const STEP_MM = 500;
const TURN_DEG = 30;

/** Walking without a drag. A screen reader hears where each step or turn has led. */
export function StepPad({ session, storey: { layout }, units }: ReadoutProps): ReactElement {
  const arrival = useStore(session.readings, ({ isMoving, space, aheadMm }) =>
    isMoving ? null : `${placeText(layout, space, units)}. Ahead: ${reachText(aheadMm, units)}.`,
  );
  useEffect(() => {
    if (arrival) AccessibilityInfo.announceForAccessibility(arrival);
  }, [arrival]);
  const step = (mm: number) => () => session.steer((walker) => walker.step(mm));
  const turn = (degrees: number) => () => session.steer((walker) => walker.look(degrees, 0));

  return (
    <View style={styles.pad}>
      <RoundButton label="Step forward" icon="arrow-up" look="floating" onPress={step(STEP_MM)} />
      <View style={styles.turns}>
        <RoundButton label="Turn left" icon="arrow-undo" look="floating" onPress={turn(-TURN_DEG)} />
        <RoundButton label="Turn right" icon="arrow-redo" look="floating" onPress={turn(TURN_DEG)} />
      </View>
      <RoundButton label="Step back" icon="arrow-down" look="floating" onPress={step(-STEP_MM)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', pointerEvents: 'box-none' },
  turns: { flexDirection: 'row', gap: GAP.huge + GAP.xs, pointerEvents: 'box-none' },
});
