import { toPlan } from '@planner/plan/drawing';
import { distance, midpoint } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { leaveField } from './entry';
import { formOf } from './forms';
import { type Drag, TOOLS } from './tools';
import { moveView, redrawView } from './viewport';
import { readOnlyReason } from './state';
import type { Editor } from './store';

/** A finger that has moved less than this is still tapping. */
const TAP_SLOP_PX = 8;

type Phase =
  | { readonly name: 'idle' }
  | { readonly name: 'pressed'; readonly start: Point }
  | { readonly name: 'dragging'; readonly drag: Drag; readonly planAtStart: unknown }
  | { readonly name: 'viewing' }
  | { readonly name: 'cancelled' };

/** Turns fingers on the canvas, in pixels, into taps and drags of the current tool, or into pan and zoom. */
export class CanvasGestures {
  private readonly fingers = new Map<number, Point>();
  private phase: Phase = { name: 'idle' };

  constructor(
    private readonly editor: Editor,
    private readonly options: { isViewOnly?: boolean } = {},
  ) {}

  down(id: number, pixel: Point): void {
    this.fingers.set(id, pixel);
    this.editor.viewport.setState({ isUntouched: false });
    // A second finger cancels the stroke. The tool gets nothing more until every finger has lifted.
    this.enter(this.fingers.size === 1 ? { name: 'pressed', start: pixel } : { name: 'viewing' });
  }

  move(id: number, pixel: Point): void {
    const last = this.fingers.get(id);
    if (!last) return;
    const { phase } = this;
    if (phase.name === 'pressed') {
      if (distance(pixel, phase.start) < TAP_SLOP_PX) return;
      this.startDrag(phase.start);
    }
    this.fingers.set(id, pixel);
    if (this.phase.name === 'dragging') this.showPreview(this.phase.drag, pixel);
    else if (this.phase.name === 'viewing') this.followFingers(id, last, pixel);
  }

  up(id: number): void {
    const pixel = this.fingers.get(id);
    this.fingers.delete(id);
    if (!pixel || this.fingers.size > 0) return;
    const { phase, editor } = this;
    this.enter({ name: 'idle' });
    if (phase.name === 'pressed') this.tap(this.onPlan(phase.start));
    // An undo key or another device may have changed the plan under the finger.
    if (phase.name === 'dragging' && phase.planAtStart === editor.getState().design.floors) {
      phase.drag.drop(this.onPlan(pixel));
    }
  }

  /** The system has taken the touch away. */
  lose(): void {
    this.fingers.clear();
    this.enter({ name: 'idle' });
  }

  /** Abandons a stroke while its finger is still down. Answers whether there was one. */
  cancelStroke(): boolean {
    const wasDragging = this.phase.name === 'dragging';
    if (wasDragging) this.enter({ name: 'cancelled' });
    return wasDragging;
  }

  private enter(phase: Phase): void {
    if (this.phase.name === 'dragging') this.editor.setPreview(null);
    if (this.phase.name === 'viewing' && phase.name !== 'viewing') redrawView(this.editor.viewport);
    this.phase = phase;
  }

  private onPlan(pixel: Point): Point {
    return toPlan(this.editor.viewport.getState().camera, pixel);
  }

  private tap(point: Point): void {
    if (this.options.isViewOnly) return;
    const state = this.editor.getState();
    if (!readOnlyReason(state) && leaveField(this.editor)) {
      // If the value that was just used made others give way, the tap does nothing that would hide that.
      const { notice } = this.editor.getState();
      if (notice && notice !== state.notice) return;
      const onTap = formOf(this.editor)?.onTap;
      if (onTap) onTap(point);
      else TOOLS[state.tool].tap(this.editor, point);
    }
  }

  private startDrag(pixel: Point): void {
    const state = this.editor.getState();
    const mayEdit = !this.options.isViewOnly && !readOnlyReason(state) && !formOf(this.editor)?.onTap;
    const drag = mayEdit ? TOOLS[state.tool].drag?.(this.editor, this.onPlan(pixel)) : undefined;
    this.enter(drag ? { name: 'dragging', drag, planAtStart: state.design.floors } : { name: 'viewing' });
  }

  private showPreview(drag: Drag, finger: Point): void {
    const preview = { ...drag.preview(this.onPlan(finger)), finger };
    if (preview.snappedTo && preview.snappedTo !== this.editor.preview.getState()?.snappedTo) this.editor.ports.tick();
    this.editor.setPreview(preview);
  }

  private followFingers(id: number, from: Point, to: Point): void {
    const other = [...this.fingers].find(([otherId]) => otherId !== id)?.[1];
    if (!other) return moveView(this.editor.viewport, from, to);
    const factor = Math.max(1, distance(to, other)) / Math.max(1, distance(from, other));
    moveView(this.editor.viewport, midpoint(from, other), midpoint(to, other), factor);
  }
}
