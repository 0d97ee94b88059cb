import { guideFloorOf } from '@planner/plan/edits';
import { layoutOf } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { dragStepMm, type Snap, type SnapRules } from '@planner/plan/snapping';
import type { Overlay } from '../overlay';
import { floorIn, type Selection } from '../state';
import type { Editor } from '../store';
import { START_PX_PER_MM } from '../viewport';

/** A stroke in progress. It changes nothing until `drop`, so cancelling it is simply forgetting it. */
export interface Drag {
  preview(point: Point): Overlay;
  drop(point: Point): void;
}

/** Points are on the plan, in millimetres. */
export interface Tool {
  tap(editor: Editor, point: Point): void;
  /** Where a tool has nothing to drag, the finger pans. */
  drag?(editor: Editor, start: Point): Drag | undefined;
}

/** Something that lies on the floor, which Select can tap and drag. */
export interface Selectable {
  pick(editor: Editor, point: Point, reachMm: number): Selection | undefined;
  drag?(editor: Editor, start: Point): Drag | undefined;
}

/** 150 mm at the starting zoom, and the same size on screen at any other. */
export const SNAP_PX = 150 * START_PX_PER_MM;
/** Half of a thumb's target. */
export const REACH_PX = 22;

export const mmIn = (editor: Editor, px: number): number => px / editor.viewport.getState().camera.pxPerMm;

export function snapRules(editor: Editor, radiusPx = SNAP_PX): SnapRules {
  const state = editor.getState();
  const below = guideFloorOf(state.design, state.floorId);
  return {
    framesBelow: below && [...layoutOf(below).frames.values()],
    frames: [...layoutOf(floorIn(state)).frames.values()],
    radiusMm: mmIn(editor, radiusPx),
    stepMm: dragStepMm(editor.viewport.getState().camera.pxPerMm, state.units),
    guided: state.isSnapping,
  };
}

/** The guides of a snap, and its name for the tick. Sliding along one wall or one line is a single snap. */
export function snapMarks({ kind, point, guides }: Snap): Overlay {
  const targets = kind === 'corner' ? [point] : guides.map(({ from }) => from);
  return {
    guides,
    cautions: kind === 'corner' || kind === 'wall' ? [point] : [],
    handles: [point],
    snappedTo: kind === 'free' ? undefined : kind + targets.map(({ x, y }) => ` ${x},${y}`).join(''),
  };
}
