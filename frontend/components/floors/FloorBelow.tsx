import { wallsShapeOf } from '@planner/plan/drawing';
import { guideFloorOf } from '@planner/plan/edits';
import { layoutOf } from '@planner/plan/layout';
import { type ReactElement, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { useEditorState } from '@/components/editor/useEditor';
import { usePalette } from '@/hooks/usePalette';

const FAINT = 0.16;

/** The walls of the floor below the one on show, to draw over. */
export function FloorBelow(): ReactElement | null {
  const { masonry } = usePalette();
  const below = useEditorState(({ design, floorId }) => guideFloorOf(design, floorId));
  const path = useMemo(() => below && wallsShapeOf(layoutOf(below)).path, [below]);
  return path ? <Path testID="floor-below" d={path} fill={masonry} fillOpacity={FAINT} /> : null;
}
