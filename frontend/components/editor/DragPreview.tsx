import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { dimensionLabel, svgTransform } from '@planner/plan/drawing';
import { clamp } from '@planner/plan/geometry';
import { LabelLayer } from '@/components/plan/LabelLayer';
import { ShapeLayer } from '@/components/plan/ShapeLayer';
import { Pill } from '@/components/ui';
import { GAP } from '@/config/theme';
import { labelView } from '@/editor/labels';
import { shapesOfOverlay } from '@/editor/overlay';
import { useEditor, useEditorState, useViewport } from './useEditor';

const READOUT_WIDTH_PX = 220;
const READOUT_HEIGHT_PX = 96;
/** From the middle of a fingertip to clear of it. */
const FINGER_PX = 48;

function PreviewShapes(): ReactElement | null {
  const preview = useEditorState((state) => state.preview);
  const pxPerMm = useViewport(({ drawn }) => drawn.pxPerMm);
  return preview && <ShapeLayer shapes={shapesOfOverlay(preview, pxPerMm)} pxPerMm={pxPerMm} />;
}

function PreviewLengths(): ReactElement | null {
  const editor = useEditor();
  const measures = useEditorState(({ preview }) => preview?.measures);
  if (!measures) return null;
  const view = labelView(editor);
  return <LabelLayer labels={{ lengths: measures.map((measure) => dimensionLabel(measure, view)), rooms: [] }} />;
}

/** The only part of the plan that is drawn again for each frame of a drag. */
export function DragPreview({ widthPx, heightPx }: { widthPx: number; heightPx: number }): ReactElement | null {
  const isDragging = useEditorState(({ preview }) => preview !== null);
  const camera = useViewport(({ drawn }) => drawn);
  if (!isDragging) return null;
  return (
    <View style={styles.preview}>
      <Svg width={widthPx} height={heightPx}>
        <G transform={svgTransform(camera)}>
          <PreviewShapes />
        </G>
        <PreviewLengths />
      </Svg>
    </View>
  );
}

const ReadoutPill = memo(Pill);

/** Above the finger, or beside it where the top of the canvas leaves no room. */
export function DragReadout({ widthPx }: { widthPx: number }): ReactElement | null {
  const preview = useEditorState((state) => state.preview);
  const { readout, releases, finger } = preview ?? {};
  if (!(readout || releases) || !finger) return null;
  const fitsAbove = finger.y >= FINGER_PX + READOUT_HEIGHT_PX;
  const asidePx = fitsAbove ? 0 : Math.sign(widthPx / 2 - finger.x || 1) * (FINGER_PX + READOUT_WIDTH_PX / 4);
  const left = clamp(finger.x + asidePx - READOUT_WIDTH_PX / 2, GAP.xs, widthPx - READOUT_WIDTH_PX - GAP.xs);
  return (
    <View style={[styles.readout, { left, top: Math.max(0, finger.y - FINGER_PX - READOUT_HEIGHT_PX) }]}>
      <ReadoutPill testID="readout">{[readout, releases].filter(Boolean).join('\n')}</ReadoutPill>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  readout: {
    position: 'absolute',
    width: READOUT_WIDTH_PX,
    height: READOUT_HEIGHT_PX,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
