import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Units } from '@planner/plan/model';
import { formatLength } from '@planner/plan/units';
import { spanMm } from '@planner/plan/walking';
import { Txt } from '@/components/ui';
import { GAP, PALETTES, RADIUS, SHADOW } from '@/config/theme';
import type { ViewerSession } from '@/viewer/ViewerSession';
import { type LineOnScreen, lineOnScreen } from '@/viewer/camera';

const { caution, white } = PALETTES.light;
/** The line is a bar of this length that is stretched, since a transform needs no layout. */
const BAR_PT = 100;
const END_PT = 16;
const LABEL = { widthPt: 160, liftPt: 48 };

type SharedLine = SharedValue<LineOnScreen | null>;

function End({ line, end }: { line: SharedLine; end: 'from' | 'to' }): ReactElement {
  const style = useAnimatedStyle(() => {
    const shown = line.get();
    if (!shown || !(end === 'from' ? shown.showsFrom : shown.showsTo)) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: shown[end].x }, { translateY: shown[end].y }] };
  }, [line, end]);
  return <Animated.View style={[styles.end, style]} />;
}

/** The tape and its length, pinned to the scene as the camera moves. */
export function TapeLine({
  session,
  units,
  widthPt,
}: {
  session: ViewerSession;
  units: Units;
  widthPt: number;
}): ReactElement {
  const tape = useStore(session.readings, (readings) => readings.tape);
  const line = useSharedValue<LineOnScreen | null>(null);
  useEffect(
    () =>
      session.onFrame(() =>
        line.set(tape?.length ? lineOnScreen(session.camera, session.viewport, tape[0], tape[tape.length - 1]) : null),
      ),
    [session, tape, line],
  );

  const barStyle = useAnimatedStyle(() => {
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
  const labelStyle = useAnimatedStyle(() => {
    const shown = line.get();
    if (!shown) return { opacity: 0 };
    const marginPt = LABEL.widthPt / 3;
    const x = Math.min(widthPt - marginPt, Math.max(marginPt, (shown.from.x + shown.to.x) / 2));
    return { opacity: 1, transform: [{ translateX: x }, { translateY: (shown.from.y + shown.to.y) / 2 }] };
  }, [line, widthPt]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.sheet]}>
      <Animated.View style={[styles.bar, barStyle]} />
      <End line={line} end="from" />
      <End line={line} end="to" />
      <Animated.View style={[styles.labelPlace, labelStyle]}>
        {tape?.length === 2 && (
          <Txt kind="strong" role="status" testID="tape-length" style={styles.label}>
            {formatLength(spanMm(tape[0], tape[1]), units)}
          </Txt>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { pointerEvents: 'none', overflow: 'hidden' },
  bar: { position: 'absolute', left: -BAR_PT / 2, top: -2, width: BAR_PT, height: 4, backgroundColor: caution },
  end: {
    position: 'absolute',
    left: -END_PT / 2,
    top: -END_PT / 2,
    width: END_PT,
    height: END_PT,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: white,
    backgroundColor: caution,
    boxShadow: '0 1px 4px rgba(15, 23, 42, 0.5)',
  },
  labelPlace: {
    position: 'absolute',
    left: -LABEL.widthPt / 2,
    top: -LABEL.liftPt,
    width: LABEL.widthPt,
    alignItems: 'center',
  },
  label: {
    paddingHorizontal: GAP.m,
    paddingVertical: 6,
    borderRadius: RADIUS.m + 2,
    overflow: 'hidden',
    backgroundColor: caution,
    boxShadow: SHADOW.floating,
  },
});
