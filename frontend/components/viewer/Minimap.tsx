import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { pictureCamera, toPixels, toPlan } from '@planner/plan/drawing';
import { clamp, toRadians } from '@planner/plan/geometry';
import type { Storey } from '@planner/plan/storeys';
import { extentOf } from '@planner/plan/walking';
import { PlanPicture } from '@/components/plan/PlanPicture';
import { RADIUS, SHADOW } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import type { ViewerSession } from '@/viewer/ViewerSession';
import { type ScreenSize, walkFovDeg } from '@/viewer/camera';

const CONE_PT = 40;
const DOT_PT = 5;
/** The map's longer side, as a share of the screen's shorter one. */
const SHARE_OF_SCREEN = 0.34;
const LONGEST_PT = 220;
const MOST_OBLONG = 1.7;

interface Props {
  session: ViewerSession;
  storey: Storey;
  viewport: ScreenSize;
}

function conePath(viewport: ScreenSize): string {
  const slope = (Math.tan(toRadians(walkFovDeg(viewport) / 2)) * viewport.widthPt) / viewport.heightPt;
  const x = CONE_PT / Math.hypot(1, slope);
  return `M0 0L${x} ${-x * slope}A${CONE_PT} ${CONE_PT} 0 0 1 ${x} ${x * slope}Z`;
}

/** The plan, with where you stand and what you see. A tap goes there. */
export function Minimap({ session, storey, viewport }: Props): ReactElement {
  const { layout } = storey;
  const palette = usePalette();
  const { widthPt, heightPt, camera } = useMemo(() => {
    const { minX, minY, maxX, maxY } = extentOf(layout);
    const longPt = Math.min(LONGEST_PT, Math.min(viewport.widthPt, viewport.heightPt) * SHARE_OF_SCREEN);
    const aspect = clamp((maxX - minX) / (maxY - minY), 1 / MOST_OBLONG, MOST_OBLONG);
    const size = {
      widthPt: Math.round(longPt * Math.min(1, aspect)),
      heightPt: Math.round(longPt / Math.max(1, aspect)),
    };
    return { ...size, camera: pictureCamera(layout.floor, size.widthPt, size.heightPt) };
  }, [layout, viewport]);

  const marker = useSharedValue({ x: 0, y: 0, headingDeg: 0 });
  useEffect(
    () =>
      session.onFrame(() => {
        const { x, y } = toPixels(camera, session.pose);
        const { headingDeg } = session.pose;
        marker.set({ x: clamp(x, DOT_PT, widthPt - DOT_PT), y: clamp(y, DOT_PT, heightPt - DOT_PT), headingDeg });
      }),
    [session, camera, marker, widthPt, heightPt],
  );
  const markerStyle = useAnimatedStyle(() => {
    const { x, y, headingDeg } = marker.get();
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${headingDeg}deg` }] };
  }, [marker]);
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(5_000)
        .onStart((at) => session.goTo(toPlan(camera, at))),
    [session, camera],
  );

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="img"
        aria-label="Map. Tap a place to go there"
        style={[styles.map, { backgroundColor: palette.card }]}
      >
        <PlanPicture storey={storey} widthPx={widthPt} heightPx={heightPt} />
        <Animated.View testID="map-marker" style={[styles.marker, markerStyle]}>
          <Svg
            width={2 * CONE_PT}
            height={2 * CONE_PT}
            viewBox={`${-CONE_PT} ${-CONE_PT} ${2 * CONE_PT} ${2 * CONE_PT}`}
          >
            <Defs>
              <RadialGradient id="cone" cx={0} cy={0} r={CONE_PT} gradientUnits="userSpaceOnUse">
                <Stop offset={0.1} stopColor={palette.blueFill} stopOpacity={0.7} />
                <Stop offset={1} stopColor={palette.blueFill} stopOpacity={0.04} />
              </RadialGradient>
            </Defs>
            <Path d={conePath(viewport)} fill="url(#cone)" />
            <Circle r={DOT_PT} fill={palette.blueFill} stroke={palette.white} strokeWidth={2} />
          </Svg>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: RADIUS.m, boxShadow: SHADOW.floating, overflow: 'hidden' },
  marker: { position: 'absolute', left: -CONE_PT, top: -CONE_PT, pointerEvents: 'none' },
});
