import type { ReactElement } from 'react';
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
import { useEditor, useEditorState } from './useEditor';

const READOUT_WIDTH_PX = 220;
const READOUT_HEIGHT_PX = 96;
/** From the middle of a fingertip to clear of it. */
const FINGER_PX = 48;

/** The only part of the plan that is drawn again for each frame of a drag. */
export function DragPreview({ widthPx, heightPx }: { widthPx: number; heightPx: number }): ReactElement | null {
  const editor = useEditor();
  const preview = useEditorState((state) => state.preview);
  if (!preview) return null;
  const view = labelView(editor);
  const lengths = (preview.measures ?? []).map((measure) => dimensionLabel(measure, view));
  return (
    <View style={styles.preview}>
      <Svg width={widthPx} height={heightPx}>
        <G transform={svgTransform(view.camera)}>
          <ShapeLayer shapes={shapesOfOverlay(preview, view.camera.pxPerMm)} pxPerMm={view.camera.pxPerMm} />
        </G>
        <LabelLayer labels={{ lengths, rooms: [] }} />
      </Svg>
    </View>
  );
}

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
      <Pill testID="readout">{[readout, releases].filter(Boolean).join('\n')}</Pill>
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
