import { type WallChanges, wallChangeShapes } from '@planner/plan/drawing';
import { type ReactElement, useMemo } from 'react';
import { G } from 'react-native-svg';
import { ShapeLayer } from '@/components/plan/ShapeLayer';

/** In a design that tries a change: the walls that differ from its original's. */
export function WallChangesLayer({ changes, pxPerMm }: { changes: WallChanges; pxPerMm: number }): ReactElement {
  const shapes = useMemo(() => wallChangeShapes(changes), [changes]);
  return (
    <G testID="wall-changes">
      <ShapeLayer shapes={shapes} pxPerMm={pxPerMm} />
    </G>
  );
}
