import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactElement, useEffect, useState } from 'react';
import { distance } from '@planner/plan/geometry';
import { Pill } from '@/components/ui';
import type { ViewMode } from '@/viewer/lastVisit';
import type { ViewerSession } from '@/viewer/ViewerSession';

const SEEN_KEY = 'planner.walkHintSeen';
const LEARNT_AFTER_MM = 500;
const HINTS: Record<ViewMode, string> = {
  orbit: 'Double-tap a floor to walk from there',
  walk: 'Left thumb walks, right thumb looks',
};

/** Says how to get about, until the first steps have been taken on this device. */
export function FirstHint({ session, mode }: { session: ViewerSession; mode: ViewMode }): ReactElement | null {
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
    if (!isDue || mode !== 'walk') return undefined;
    const start = session.pose;
    return session.readings.subscribe(() => {
      if (distance(start, session.pose) < LEARNT_AFTER_MM) return;
      setDue(false);
      AsyncStorage.setItem(SEEN_KEY, 'yes').catch(() => undefined);
    });
  }, [session, isDue, mode]);

  return isDue ? <Pill>{HINTS[mode]}</Pill> : null;
}
