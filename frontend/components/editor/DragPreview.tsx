import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { dimensionLabel, svgTransform } from '@planner/plan/drawing';
import { clamp } from '@planner/plan/geometry';
import { LabelLayer } from '@/components/plan/LabelLayer';
import { ShapeLayer } from '@/components/plan/ShapeLayer';
import { G } from '@/components/plan/svgElements';
import { Pill } from '@/components/ui';
import { GAP } from '@/config/theme';
import { labelView } from '@/editor/labels';
import { type Overlay, shapesOfOverlay } from '@/editor/overlay';
import { useEditor, usePreview, useViewport } from './useEditor';

const READOUT_WIDTH_PX = 220;
const READOUT_HEIGHT_PX = 96;
/** From the middle of a fingertip to clear of it. */
const FINGER_PX = 48;

function PreviewShapes({ pxPerMm }: { pxPerMm: number }): ReactElement | null {
  const preview = usePreview((overlay) => overlay);
  return preview && <ShapeLayer shapes={shapesOfOverlay(preview, pxPerMm)} pxPerMm={pxPerMm} />;
}

function PreviewLengths(): ReactElement | null {
  const editor = useEditor();
  const measures = usePreview((preview) => preview?.measures);
  if (!measures) return null;
  const view = labelView(editor);
  const lengths = measures.map((measure) => dimensionLabel(measure, view));
  return <LabelLayer labels={{ lengths, rooms: [] }} isMoving />;
}

const wordsOf = (preview: Overlay | null): string => [preview?.readout, preview?.releases].filter(Boolean).join('\n');

const ReadoutWords = (): string => usePreview(wordsOf);

/** One element for good, so that a frame changes only its words. */
const READOUT = (
  <Pill testID="readout">
    <ReadoutWords />
  </Pill>
);

/** Above the finger, or beside it where the top of the canvas leaves no room. */
function Readout({ widthPx }: { widthPx: number }): ReactElement | null {
  const finger = usePreview((preview) => (wordsOf(preview) ? preview?.finger : undefined));
  if (!finger) return null;
  const fitsAbove = finger.y >= FINGER_PX + READOUT_HEIGHT_PX;
  const asidePx = fitsAbove ? 0 : Math.sign(widthPx / 2 - finger.x || 1) * (FINGER_PX + READOUT_WIDTH_PX / 4);
  const translateX = clamp(finger.x + asidePx - READOUT_WIDTH_PX / 2, GAP.xs, widthPx - READOUT_WIDTH_PX - GAP.xs);
  const translateY = Math.max(0, finger.y - FINGER_PX - READOUT_HEIGHT_PX);
  return <View style={[styles.readout, { transform: [{ translateX }, { translateY }] }]}>{READOUT}</View>;
}

/** The only part of the plan that is drawn again for each frame of a drag. */
export function DragPreview({ widthPx, heightPx }: { widthPx: number; heightPx: number }): ReactElement | null {
  const isDragging = usePreview((preview) => preview !== null);
  const camera = useViewport(({ drawn }) => drawn);
  if (!isDragging) return null;
  return (
    <View style={[styles.preview, { width: widthPx, height: heightPx }]}>
      <Svg width={widthPx} height={heightPx}>
        <G transform={svgTransform(camera)}>
          <PreviewShapes pxPerMm={camera.pxPerMm} />
        </G>
        <PreviewLengths />
      </Svg>
      <Readout widthPx={widthPx} />
    </View>
  );
}

// A box that has a fixed size and clips is laid out by itself, without the screen round it.
const styles = StyleSheet.create({
  preview: { position: 'absolute', left: 0, top: 0, overflow: 'hidden', pointerEvents: 'none' },
  readout: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: READOUT_WIDTH_PX,
    height: READOUT_HEIGHT_PX,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
