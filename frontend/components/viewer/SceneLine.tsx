import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { Point3 } from '@planner/plan/walking';
import { PALETTES, RADIUS } from '@/config/theme';
import { type LineOnScreen, lineOnScreen } from '@/viewer/camera';
import type { ViewerSession } from '@/viewer/ViewerSession';

/** The line is a bar of this length that is stretched, since a transform needs no layout. */
const BAR_PT = 100;
const END_PT = 16;
const LABEL = { widthPt: 240, heightPt: 64, marginPt: 56 };

type SharedLine = SharedValue<LineOnScreen | null>;

/** Where a line in the scene shows, kept up with the camera without rendering anything. */
export function useSceneLine(session: ViewerSession, from?: Point3, to = from): SharedLine {
  const line = useSharedValue<LineOnScreen | null>(null);
  useLayoutEffect(
    () => session.onFrame(() => line.set(from && to ? lineOnScreen(session.camera, session.viewport, from, to) : null)),
    [session, from, to, line],
  );
  return line;
}

export function LineBar({
  line,
  colour,
  widthPt,
}: {
  line: SharedLine;
  colour: string;
  widthPt: number;
}): ReactElement {
  const style = useAnimatedStyle(() => {
    const shown = line.get();
    if (!shown) return { opacity: 0 };
    const { from, to } = shown;
    return {
      opacity: 1,
      transform: [
        { translateX: (from.x + to.x) / 2 },
        { translateY: (from.y + to.y) / 2 },
        { rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` },
        { scaleX: Math.max(1, Math.hypot(to.x - from.x, to.y - from.y)) / BAR_PT },
      ],
    };
  }, [line]);
  return <Animated.View style={[styles.bar, { top: -widthPt / 2, height: widthPt, backgroundColor: colour }, style]} />;
}

export function LineEnd({ line, end, colour }: { line: SharedLine; end: 'from' | 'to'; colour: string }): ReactElement {
  const style = useAnimatedStyle(() => {
    const shown = line.get();
    if (!shown || !(end === 'from' ? shown.showsFrom : shown.showsTo)) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: shown[end].x }, { translateY: shown[end].y }] };
  }, [line, end]);
  return <Animated.View style={[styles.end, { backgroundColor: colour }, style]} />;
}

interface LabelProps {
  line: SharedLine;
  screenWidthPt: number;
  /** How far above the middle of the line it stands. */
  liftPt?: number;
  children: ReactNode;
}

export function LineLabel({ line, screenWidthPt, liftPt = 0, children }: LabelProps): ReactElement {
  const style = useAnimatedStyle(() => {
    const shown = line.get();
    if (!shown) return { opacity: 0 };
    const x = Math.min(screenWidthPt - LABEL.marginPt, Math.max(LABEL.marginPt, (shown.from.x + shown.to.x) / 2));
    const y = Math.max(LABEL.marginPt, (shown.from.y + shown.to.y) / 2 - liftPt);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  }, [line, screenWidthPt, liftPt]);
  return <Animated.View style={[styles.label, style]}>{children}</Animated.View>;
}

/** For the view that holds the lines. */
export const OVER_SCENE = StyleSheet.create({
  sheet: { ...StyleSheet.absoluteFill, pointerEvents: 'none', overflow: 'hidden' },
}).sheet;

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: -BAR_PT / 2, width: BAR_PT },
  end: {
    position: 'absolute',
    left: -END_PT / 2,
    top: -END_PT / 2,
    width: END_PT,
    height: END_PT,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: PALETTES.light.white,
    boxShadow: '0 1px 4px rgba(15, 23, 42, 0.5)',
  },
  label: {
    position: 'absolute',
    left: -LABEL.widthPt / 2,
    top: -LABEL.heightPt / 2,
    width: LABEL.widthPt,
    height: LABEL.heightPt,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
