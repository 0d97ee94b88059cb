import type { Point } from '@planner/plan/model';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SIDEWAYS_PT = 6;

interface Props extends ViewProps {
  /** Leaves drags up and down to the page, which scrolls. */
  sidewaysOnly?: boolean;
  onDown?: (point: Point) => void;
  onMove: (point: Point) => void;
}

/** Covers its parent and follows one finger, in points from its own top left corner. */
export function DragArea({ sidewaysOnly, onDown, onMove, style, ...rest }: Props): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(({ x, y }) => onDown?.({ x, y }))
    .onUpdate(({ x, y }) => onMove({ x, y }));
  return (
    <GestureDetector
      gesture={sidewaysOnly ? pan.activeOffsetX([-SIDEWAYS_PT, SIDEWAYS_PT]) : pan.minDistance(0)}
      touchAction={sidewaysOnly ? 'pan-y' : 'none'}
    >
      <View collapsable={false} {...rest} style={[StyleSheet.absoluteFill, style]} />
    </GestureDetector>
  );
}
