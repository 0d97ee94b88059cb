import { memo, type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DraftPhoto } from '@/components/draft/DraftPhoto';
import { PALETTES } from '@/config/theme';
import { visiblePhoto } from '@/editor/state';
import type { CanvasGestures } from '@/editor/CanvasGestures';
import { START_PX_PER_MM } from '@/editor/viewport';
import { PaletteContext, usePalette } from '@/hooks/usePalette';
import { DragPreview } from './DragPreview';
import { PlanDrawing } from './PlanDrawing';
import { useBrowserInput } from './useBrowserInput';
import { useEditor, useEditorState, useViewport } from './useEditor';

const GLIDE = { duration: 220 };

interface Props {
  gestures: CanvasGestures;
  /** SVG in the plan's millimetres, drawn over the grid and under the floor. */
  underlay?: ReactNode;
}

/**
 * The outer layer is moved by the live camera with no render. The inner one undoes the camera that the picture was
 * drawn for, and changes in the same commit as the picture. At rest the two cancel, so the picture is sharp, and
 * drawing it again never makes it jump.
 */
export const PlanCanvas = memo(function PlanCanvas({ gestures, underlay }: Props): ReactElement {
  const editor = useEditor();
  const { viewport } = editor;
  const { drawn, widthPx, heightPx, isLaidOut } = useViewport(({ drawn, widthPx, heightPx, cover }) => ({
    drawn,
    widthPx,
    heightPx,
    // The plan is fitted again as each control is measured, so drawing it any sooner is wasted.
    isLaidOut: widthPx > 0 && cover.topPx > 0 && cover.bottomPx > 0,
  }));
  // A photo of a plan is dark ink on white, and cannot be read when dimmed to suit the dark theme.
  const overPhoto = useEditorState((state) => visiblePhoto(state) !== undefined) ? PALETTES.light : undefined;
  const palette = usePalette();
  const surface = useRef<View>(null);
  useBrowserInput(surface, viewport);

  const live = useSharedValue({ ...viewport.getState().camera });
  useEffect(
    () =>
      viewport.subscribe(({ camera, animates }, before) => {
        if (camera !== before.camera) live.set(animates ? withTiming({ ...camera }, GLIDE) : { ...camera });
      }),
    [viewport, live],
  );
  const moved = useAnimatedStyle(() => {
    const { xPx, yPx, pxPerMm } = live.get();
    return { transform: [{ translateX: xPx }, { translateY: yPx }, { scale: pxPerMm / START_PX_PER_MM }] };
  });
  const unmoved = {
    transform: [{ scale: START_PX_PER_MM / drawn.pxPerMm }, { translateX: -drawn.xPx }, { translateY: -drawn.yPx }],
  };

  // Touches are reported from the first pixel. With `minDistance`, iOS would want 20 fingers once a second one lands.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('plan')
        .runOnJS(true)
        .onTouchesDown(({ changedTouches, allTouches }) => {
          // A finger whose lifting was never reported must not make every later touch a second finger.
          if (allTouches.length === changedTouches.length) gestures.lose();
          changedTouches.forEach(({ id, x, y }) => gestures.down(id, { x, y }));
        })
        .onTouchesMove(({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => gestures.move(id, { x, y })))
        .onTouchesUp(({ changedTouches }) => changedTouches.forEach(({ id }) => gestures.up(id)))
        .onTouchesCancelled(() => gestures.lose()),
    [gestures],
  );

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports a screen that is hidden behind another as having no size.
    if (layout.width === 0) return;
    const hasTurned = layout.width !== viewport.getState().widthPx;
    viewport.setState({ widthPx: layout.width, heightPx: layout.height });
    if (hasTurned) editor.zoomToFit(false);
  }

  return (
    <PaletteContext value={overPhoto ?? palette}>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          testID="plan"
          collapsable={false}
          onLayout={measure}
          style={[styles.surface, { backgroundColor: overPhoto?.paper }]}
        >
          {isLaidOut && (
            <Animated.View style={[styles.layer, moved]}>
              <View style={[styles.layer, unmoved]}>
                <DraftPhoto />
                <PlanDrawing underlay={underlay} />
              </View>
            </Animated.View>
          )}
          <DragPreview widthPx={widthPx} heightPx={heightPx} />
        </View>
      </GestureDetector>
    </PaletteContext>
  );
});

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, transformOrigin: [0, 0, 0], pointerEvents: 'none' },
});
