import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { distance } from '@planner/plan/geometry';
import { GAP } from '@/config/theme';
import type { ItemMover } from '@/viewer/ItemMover';
import { type HeldStick, TouchInput } from '@/viewer/TouchInput';
import type { ViewerSession } from '@/viewer/ViewerSession';
import { Joystick, JOYSTICK_PT } from './Joystick';

interface Props {
  session: ViewerSession;
  mover: ItemMover;
  heightPt: number;
  isShown: boolean;
  showsJoystick: boolean;
}

/** Takes every touch on the picture. */
export function TouchPad({ session, mover, heightPt, isShown, showsJoystick }: Props): ReactElement {
  const { left, bottom } = useSafeAreaInsets();
  const mode = useStore(session.readings, (readings) => readings.mode);
  const held = useSharedValue<HeldStick | null>(null);
  const input = useMemo(() => new TouchInput(session, (stick) => held.set(stick), mover), [session, held, mover]);
  const rest = useMemo(
    () => ({ x: left + GAP.xl + JOYSTICK_PT / 2, y: heightPt - bottom - GAP.xl - JOYSTICK_PT / 2 }),
    [left, bottom, heightPt],
  );
  useEffect(() => () => input.cancelAll(), [input, isShown, mode, rest]);

  // The pan is there to claim the touches. Its translation averages all the fingers, so each is read by itself.
  // It has no `minDistance`: with one, iOS would want 20 fingers once the second thumb lands.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('viewer-touches')
        .runOnJS(true)
        .onTouchesDown(({ changedTouches, pointerType }) => {
          for (const { id, x, y } of changedTouches) {
            const isOnJoystick = session.mode === 'walk' && distance({ x, y }, rest) < JOYSTICK_PT / 2;
            const mayWalk = pointerType !== PointerType.MOUSE || isOnJoystick;
            input.down(id, { x, y }, { mayWalk, mayPickUp: !isOnJoystick });
          }
        })
        .onTouchesMove(({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => input.move(id, { x, y })))
        .onTouchesUp(({ changedTouches }) => changedTouches.forEach(({ id }) => input.up(id)))
        .onTouchesCancelled(() => input.cancelAll()),
    [session, input, rest],
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label="3D view" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {mode === 'walk' && <Joystick held={held} rest={rest} showsAtRest={showsJoystick} />}
    </>
  );
}
