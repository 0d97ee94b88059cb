import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Point } from '@planner/plan/model';
import { PALETTES, RADIUS, SHADOW } from '@/config/theme';
import type { HeldStick } from '@/viewer/TouchInput';

export const JOYSTICK_PT = 128;
const KNOB_PT = 56;
const CHEVRONS = 'M58 20l6-6 6 6M108 58l6 6-6 6M70 108l-6 6-6-6M20 70l-6-6 6-6';

interface Props {
  held: SharedValue<HeldStick | null>;
  /** Where it waits for a thumb. */
  rest: Point;
  showsAtRest: boolean;
}

export function Joystick({ held, rest, showsAtRest }: Props): ReactElement {
  const baseStyle = useAnimatedStyle(() => {
    const stick = held.get();
    const { x, y } = stick?.base ?? rest;
    return { opacity: stick || showsAtRest ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  }, [held, rest, showsAtRest]);
  const knobStyle = useAnimatedStyle(() => {
    const knob = held.get()?.knob;
    return { transform: [{ translateX: knob?.x ?? 0 }, { translateY: knob?.y ?? 0 }] };
  }, [held]);

  return (
    <Animated.View aria-hidden testID="joystick" style={[styles.base, baseStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 128 128" style={styles.marks}>
        <Path
          d={CHEVRONS}
          fill="none"
          stroke={PALETTES.light.white}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Animated.View style={[styles.knob, knobStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  base: {
    position: 'absolute',
    left: -JOYSTICK_PT / 2,
    top: -JOYSTICK_PT / 2,
    width: JOYSTICK_PT,
    height: JOYSTICK_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: 'rgba(255, 255, 255, 0.7)',
    backgroundColor: 'rgba(15, 23, 42, 0.38)',
    pointerEvents: 'none',
  },
  marks: { position: 'absolute' },
  knob: {
    width: KNOB_PT,
    height: KNOB_PT,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTES.light.white,
    boxShadow: SHADOW.floating,
  },
});
