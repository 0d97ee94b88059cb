import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { distance } from '@planner/plan/geometry';
import { Pill } from '@/components/ui';
import { GAP } from '@/config/theme';
import type { ViewerSession } from '@/viewer/ViewerSession';
import { JOYSTICK_PT } from './Joystick';

const SEEN_KEY = 'planner.walkHintSeen';
const LEARNT_AFTER_MM = 500;

/** Says what each thumb does, until the first steps have been taken on this device. */
export function FirstHint({
  session,
  isLandscape,
}: {
  session: ViewerSession;
  isLandscape: boolean;
}): ReactElement | null {
  const [isDue, setDue] = useState(false);
  // If storage fails, the worst outcome is a hint too many or too few.
  useEffect(
    () =>
      void AsyncStorage.getItem(SEEN_KEY).then(
        (seen) => setDue(!seen),
        () => undefined,
      ),
    [],
  );
  useEffect(() => {
    if (!isDue) return undefined;
    const start = session.pose;
    return session.readings.subscribe(() => {
      if (distance(start, session.pose) < LEARNT_AFTER_MM) return;
      setDue(false);
      AsyncStorage.setItem(SEEN_KEY, 'yes').catch(() => undefined);
    });
  }, [session, isDue]);

  if (!isDue) return null;
  return (
    <View style={[styles.row, isLandscape && styles.between]}>
      <Pill style={styles.hint}>Drag here to walk</Pill>
      <Pill style={styles.hint}>Drag here to look</Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: GAP.s, pointerEvents: 'none' },
  // On its side a phone has no height to spare, so the hints go between the joystick and the distances.
  between: {
    position: 'absolute',
    left: JOYSTICK_PT + GAP.xxl,
    right: JOYSTICK_PT + GAP.xxl,
    bottom: 2 * GAP.huge,
  },
  hint: { flexShrink: 1 },
});
