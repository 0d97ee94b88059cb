import { createStore } from 'zustand/vanilla';
import { gapsOf, snappedFlush, storeyClashOf, turnedInPlace } from '@planner/plan/fit';
import { type Dimension, minus, plus, rounded } from '@planner/plan/geometry';
import type { PlacedItem, Point } from '@planner/plan/model';
import type { Storey } from '@planner/plan/storeys';
import { type Point3, pointAlongRay } from '@planner/plan/walking';
import { undersideOf } from '@planner/plan/storeys';
import { type Layer, SHELL } from '@/scene/layers';
import { screenPointOf, sightThrough } from './camera';
import { pick, type Picked } from './picking';
import type { ViewerSession } from './ViewerSession';
import { storeyIn } from './world';

/** The Editor, as far as 3D needs it. Each call says why if it refuses, and then answers false. */
export interface ItemEdits {
  mayEdit(floorId: string): boolean;
  put(floorId: string, item: PlacedItem): boolean;
  undo(): void;
}

export interface HeldItem {
  readonly floorId: string;
  /** Where it is shown, which during a drag is not yet where its floor has it. */
  readonly item: PlacedItem;
  /** Its underside above the lowest floor. */
  readonly baseMm: number;
  readonly gaps: readonly Dimension[];
  readonly clashes: boolean;
}

interface MoverState {
  readonly held?: HeldItem;
  /** How many of the Editor's latest undo steps were made here, on this item. */
  readonly edits: number;
}

interface ItemDrag {
  readonly from: PlacedItem;
  /** The item follows this point as it slides on its own level. */
  readonly handle: Point3;
  /** From the finger to where the handle shows. */
  readonly offsetPt: Point;
}

const PICKED: readonly Layer[] = [...SHELL, 'furniture', 'rugs'];
const SNAP_MM = 100;
/** On a level near the eye's own, a small move of the finger would throw an item across the room. */
const HANDLE_BELOW_EYE_MM = 900;
/** A finger that looks less steeply down than this is at the horizon, and the item stays where it was. */
const LEAST_DESCENT = 0.05;

/** Picks an item up in 3D, and moves or turns it. Each drop or turn is one edit of the Editor's. */
export class ItemMover {
  readonly state = createStore<MoverState>(() => ({ edits: 0 }));
  private drag?: ItemDrag;

  constructor(
    private readonly session: ViewerSession,
    /** Absent where the design can only be looked at. */
    private readonly editor: ItemEdits | undefined,
    private readonly onPickUp: () => void,
  ) {}

  get held(): HeldItem | undefined {
    return this.state.getState().held;
  }

  /** Picks up the item that shows at a point of the screen, ready to be dragged. False if there is none. */
  pickUp(screenPt: Point): boolean {
    const picked = this.editor && pick(this.session.viewpoint, screenPt, PICKED);
    if (!picked?.item || !this.editor?.mayEdit(picked.storey.floor.id)) return false;
    if (picked.item.id !== this.held?.item.id) this.state.setState({ edits: 0 });
    this.show(picked.storey, picked.item);
    this.beginDrag(picked, picked.item, screenPt);
    this.onPickUp();
    return true;
  }

  /** Starts a drag if the finger is on the item that is held already. */
  grab(screenPt: Point): boolean {
    const { held } = this;
    const picked = held && pick(this.session.viewpoint, screenPt, PICKED);
    if (!held || picked?.item?.id !== held.item.id) return false;
    this.beginDrag(picked, held.item, screenPt);
    return true;
  }

  dragTo(screenPt: Point): void {
    if (!this.drag || !this.held) return;
    const { from, handle, offsetPt } = this.drag;
    const { camera, viewport, eye } = this.session.viewpoint;
    const towards = sightThrough(camera, viewport, plus(screenPt, offsetPt));
    if (towards.heightMm > -LEAST_DESCENT) return;
    const reached = pointAlongRay(eye, towards, (handle.heightMm - eye.heightMm) / towards.heightMm);
    const free = { ...from, ...rounded(plus(from, minus(reached, handle))) };
    this.show(this.storey, snappedFlush(this.storey.layout, free, SNAP_MM));
  }

  drop(): void {
    const { drag, held } = this;
    this.drag = undefined;
    if (drag && held) this.commit(drag.from, held.item);
  }

  cancelDrag(): void {
    const { drag } = this;
    this.drag = undefined;
    if (drag && this.held) this.show(this.storey, drag.from);
  }

  turn(byDeg: number): void {
    if (!this.held || this.drag) return;
    const { item } = this.held;
    this.commit(item, turnedInPlace(this.storey.layout, item, item.rotationDeg + byDeg));
  }

  undo(): void {
    const { edits } = this.state.getState();
    if (edits === 0) return;
    this.editor?.undo();
    this.state.setState({ edits: edits - 1 });
  }

  /** After the design has changed, shows the held item as it now is, or lets go if it is gone. */
  follow(): void {
    const { held } = this;
    if (!held) return;
    const item = this.storey.floor.items.find(({ id }) => id === held.item.id);
    if (!item) return this.putDown();
    this.show(this.storey, this.drag ? held.item : item);
  }

  putDown(): void {
    if (!this.held) return;
    this.drag = undefined;
    this.state.setState({ held: undefined, edits: 0 });
    this.session.viewpoint.world.home.release();
    this.session.redraw();
  }

  private get storey(): Storey {
    return storeyIn(this.session.viewpoint.world, this.held!.floorId);
  }

  private beginDrag({ point }: Picked, from: PlacedItem, screenPt: Point): void {
    const { camera, viewport, eye } = this.session.viewpoint;
    const handle = { ...point, heightMm: Math.min(point.heightMm, eye.heightMm - HANDLE_BELOW_EYE_MM) };
    this.drag = { from, handle, offsetPt: minus(screenPointOf(camera, viewport, handle), screenPt) };
  }

  private commit(before: PlacedItem, after: PlacedItem): void {
    if (after.x === before.x && after.y === before.y && after.rotationDeg === before.rotationDeg) return;
    const isAccepted = this.editor?.put(this.storey.floor.id, after);
    if (isAccepted) this.state.setState(({ edits }) => ({ edits: edits + 1 }));
    this.show(this.storey, isAccepted ? after : before);
  }

  private show(storey: Storey, item: PlacedItem): void {
    const { world } = this.session.viewpoint;
    const { layout, floor, elevationMm } = storey;
    world.home.hold(world.storeys.indexOf(storey), item);
    const baseMm = elevationMm + undersideOf(storey, item);
    const clashes = Boolean(storeyClashOf(storey, item));
    this.state.setState({ held: { floorId: floor.id, item, baseMm, gaps: gapsOf(layout, item), clashes } });
    this.session.redraw();
  }
}
