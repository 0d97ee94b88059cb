import { stairShapes } from '@planner/plan/drawing';
import { climbOf, newStair, STAIR_SHAPES, type StairShape } from '@planner/plan/edits';
import { boxAround } from '@planner/plan/geometry';
import { staircaseOf } from '@planner/plan/storeys';
import { formatLength } from '@planner/plan/units';
import { placeStair } from '@/editor/commands';
import { storeyIn } from '@/editor/state';
import type { Editor } from '@/editor/store';
import type { CatalogueRowProps } from './CatalogueRow';

const NAMES: Record<StairShape, string> = {
  straight: 'Straight stairs',
  quarter: 'Quarter-turn stairs',
  half: 'Half-turn stairs',
};

/** The Catalogue's stairs, with as many steps as the floor on show needs. */
export function stairRows(editor: Editor): CatalogueRowProps[] {
  const state = editor.getState();
  const climbMm = climbOf(storeyIn(state));
  return STAIR_SHAPES.map((shape) => {
    const staircase = staircaseOf(newStair(shape, climbMm, { x: 0, y: 0 }), climbMm);
    return {
      name: NAMES[shape],
      detail: `${staircase.treads.length} steps to climb ${formatLength(climbMm, state.units)}`,
      shapes: stairShapes([staircase]),
      box: boxAround(staircase.outline.flat()),
      onPress: () => placeStair(editor, shape),
    };
  });
}
