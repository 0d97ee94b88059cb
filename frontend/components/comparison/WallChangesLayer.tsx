import { counterpartOf, wallChanges, wallChangeShapes } from '@planner/plan/drawing';
import { type ReactElement, useMemo } from 'react';
import { G } from 'react-native-svg';
import { useEditorState } from '@/components/editor/useEditor';
import { ShapeLayer } from '@/components/plan/ShapeLayer';
import { floorIn } from '@/editor/state';
import { useOriginal } from '@/stores/library';

/** In a design that tries a change: the walls that differ from its original's. */
export function WallChangesLayer({ originalId, pxPerMm }: { originalId: string; pxPerMm: number }): ReactElement {
  const floor = useEditorState(floorIn);
  const originalFloors = useOriginal(originalId)?.floors;
  const shapes = useMemo(
    () => (originalFloors ? wallChangeShapes(wallChanges(counterpartOf(floor, originalFloors), floor)) : []),
    [floor, originalFloors],
  );
  return (
    <G testID="wall-changes">
      <ShapeLayer shapes={shapes} pxPerMm={pxPerMm} />
    </G>
  );
}
