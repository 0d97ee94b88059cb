import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { type Camera, cameraFitting, cameraPinning, frameOfSize, toPixels, toPlan } from '@planner/plan/drawing';
import { type Box, centreOfBox, clamp } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';

/** A room 4 m wide fits across a phone. */
export const START_PX_PER_MM = 0.08;
/** The plan is drawn this far past each edge, so that a pan has something to uncover. */
export const OVERSCAN_PX = 160;

const LEAST_PX_PER_MM = 0.002;
const MOST_PX_PER_MM = 1;
const CLOSE_UP_PX_PER_MM = 0.06;
const CLOSEST_FIT_PX_PER_MM = 0.1;
/** Room for the lengths that lie outside the walls. */
const FIT_MARGIN_PX = 30;
/** More room above and to the left, for the overall sizes. */
const OVERALL_MARGIN_PX = 19;
/** A picture that is stretched by more than this looks soft. */
const MOST_STRETCH = 1.7;

export interface CoveredEdges {
  readonly topPx: number;
  readonly rightPx: number;
  readonly bottomPx: number;
}

export interface ViewportState {
  /** Follows the fingers. No component selects it: it moves the drawn picture by a transform. */
  readonly camera: Camera;
  /** The camera that the picture and its labels were laid out for. */
  readonly drawn: Camera;
  /** The zoom that was last asked for. Making room for a panel goes no closer, and comes back to it. */
  readonly chosenPxPerMm: number;
  /** Where the view was before a panel made it move. The user's next pan or zoom forgets it. */
  readonly beforePanel?: Camera;
  /** Whether the last move was made by the app, and so is animated. */
  readonly animates: boolean;
  /** From a zoom to fit until the next touch, the plan is fitted again whenever the controls change size. */
  readonly isUntouched: boolean;
  /** The view was fitted to a plan, and the user has not panned or zoomed since. */
  readonly isFitted: boolean;
  readonly widthPx: number;
  readonly heightPx: number;
  /** How much of the canvas lies under controls. */
  readonly cover: CoveredEdges;
}

export type Viewport = StoreApi<ViewportState>;

export function createViewport(): Viewport {
  const camera = { pxPerMm: START_PX_PER_MM, xPx: 0, yPx: 0 };
  const cover = { topPx: 0, rightPx: 0, bottomPx: 0 };
  return createStore<ViewportState>(() => ({
    camera,
    drawn: camera,
    chosenPxPerMm: START_PX_PER_MM,
    animates: false,
    isUntouched: true,
    isFitted: false,
    widthPx: 0,
    heightPx: 0,
    cover,
  }));
}

/** The pixels that no control covers, less a margin that gives way on a small screen. */
export function clearFrame({ widthPx, heightPx, cover }: ViewportState, marginPx = 0): Box {
  const [acrossPx, downPx] = [widthPx - cover.rightPx, heightPx - cover.topPx - cover.bottomPx];
  const frame = frameOfSize(acrossPx, downPx, Math.min(marginPx, acrossPx / 5, downPx / 5));
  return { ...frame, minY: frame.minY + cover.topPx, maxY: frame.maxY + cover.topPx };
}

export const middleOfView = (state: ViewportState): Point => toPlan(state.camera, centreOfBox(clearFrame(state)));

function hasOutrunPicture({ drawn, widthPx, heightPx }: ViewportState, camera: Camera): boolean {
  const min = toPixels(drawn, toPlan(camera, { x: 0, y: 0 }));
  const max = toPixels(drawn, toPlan(camera, { x: widthPx, y: heightPx }));
  const beyondPx = Math.max(-min.x, -min.y, max.x - widthPx, max.y - heightPx);
  return beyondPx > OVERSCAN_PX || camera.pxPerMm / drawn.pxPerMm > MOST_STRETCH;
}

/** One frame of a pan or a zoom: what was under `from` comes under `to`, so many times larger. */
export function moveView(viewport: Viewport, from: Point, to: Point, factor = 1): void {
  const state = viewport.getState();
  const pxPerMm = clamp(state.camera.pxPerMm * factor, LEAST_PX_PER_MM, MOST_PX_PER_MM);
  const camera = cameraPinning(toPlan(state.camera, from), to, pxPerMm);
  viewport.setState({
    camera,
    animates: false,
    isUntouched: false,
    isFitted: false,
    chosenPxPerMm: pxPerMm,
    beforePanel: undefined,
    drawn: hasOutrunPicture(state, camera) ? camera : state.drawn,
  });
}

/** Draws the picture sharp for where the view has come to rest. */
export const redrawView = (viewport: Viewport): void => viewport.setState(({ camera }) => ({ drawn: camera }));

export function fitView(viewport: Viewport, box: Box | null, animates = true): void {
  const state = viewport.getState();
  const frame = clearFrame(state, FIT_MARGIN_PX);
  const fitted = box
    ? cameraFitting(
        box,
        { ...frame, minX: frame.minX + OVERALL_MARGIN_PX, minY: frame.minY + OVERALL_MARGIN_PX },
        CLOSEST_FIT_PX_PER_MM,
      )
    : { pxPerMm: START_PX_PER_MM, xPx: frame.minX, yPx: frame.minY + FIT_MARGIN_PX };
  // A view that is right already is not drawn again.
  const camera = shallow(fitted, state.camera) ? state.camera : fitted;
  viewport.setState({
    camera,
    drawn: camera,
    animates,
    chosenPxPerMm: camera.pxPerMm,
    isUntouched: true,
    isFitted: box !== null,
    beforePanel: undefined,
  });
}

/** Brings a part of the plan clear of the controls, moving as little as it can. */
export function reveal(viewport: Viewport, box: Box, isCloseUp = false): void {
  const state = viewport.getState();
  const frame = clearFrame(state, FIT_MARGIN_PX);
  // While the phone turns, the controls can still have their old size.
  if (frame.maxX <= frame.minX || frame.maxY <= frame.minY) return;
  const fitted = cameraFitting(box, frame, Math.max(state.chosenPxPerMm, isCloseUp ? CLOSE_UP_PX_PER_MM : 0));
  const { pxPerMm, xPx, yPx } = state.camera;
  const camera =
    Math.abs(fitted.pxPerMm / pxPerMm - 1) > 0.001
      ? fitted
      : {
          pxPerMm,
          xPx: clamp(xPx, frame.minX - box.minX * pxPerMm, frame.maxX - box.maxX * pxPerMm),
          yPx: clamp(yPx, frame.minY - box.minY * pxPerMm, frame.maxY - box.maxY * pxPerMm),
        };
  if (camera.pxPerMm !== pxPerMm || Math.hypot(camera.xPx - xPx, camera.yPx - yPx) > 1) {
    viewport.setState({ camera, drawn: camera, animates: true, beforePanel: state.beforePanel ?? state.camera });
  }
}

/** Puts the view back where it was before a panel opened, as far as that keeps the panel's subject in sight. */
export function undoReveal(viewport: Viewport, subject: Box, isCloseUp = false): void {
  const { beforePanel: camera } = viewport.getState();
  if (camera) viewport.setState({ camera, drawn: camera, animates: true });
  reveal(viewport, subject, isCloseUp);
}

export const forgetReveal = (viewport: Viewport): void => viewport.setState({ beforePanel: undefined });
