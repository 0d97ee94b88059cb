import { layoutOf, memoize, type Space } from '@planner/plan/layout';
import { formatArea } from '@planner/plan/units';
import { floorIn } from '@/editor/state';
import { useEditorState } from './useEditor';

const totalAreaMm2 = memoize((spaces: readonly Space[]) => spaces.reduce((sumMm2, { areaMm2 }) => sumMm2 + areaMm2, 0));

/** "Total 37.9 m²" for the floor on show, once it has a room. */
export const useTotalArea = (): string | undefined =>
  useEditorState((state) => {
    const { spaces } = layoutOf(floorIn(state));
    return spaces.length > 0 ? `Total ${formatArea(totalAreaMm2(spaces), state.units)}` : undefined;
  });
