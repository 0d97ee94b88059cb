import { boxSeen, frameOfSize } from '@planner/plan/drawing';
import {
  advance,
  boxAround,
  type Dimension,
  directionTo,
  distance,
  frameOf,
  meetingPoint,
  minus,
  mmLeftOf,
  plus,
  type WallFrame,
} from '@planner/plan/geometry';
import {
  type Face,
  type FaceEnd,
  facesOfWall,
  framesNear,
  JOIN_MM,
  type Layout,
  layoutOf,
  measuredFaces,
} from '@planner/plan/layout';
import { isRefusal, type Outcome, type Point } from '@planner/plan/model';
import { type Dragged, moveCorner, moveWall } from '@planner/plan/measuring';
import { faceNear, type SnappedMove, type Snap, snapPoint, snapMove } from '@planner/plan/snapping';
import { formatLength } from '@planner/plan/units';
import { type Overlay, releasesText, wallsShape } from '../overlay';
import { floorIn } from '../state';
import type { Editor } from '../store';
import { type Drag, snapMarks, snapRules } from './tool';

function drop(editor: Editor, moved: Outcome<Dragged>): void {
  editor.showRefusal(isRefusal(moved) ? moved : editor.reshapeFloor(moved.finish()));
}

/** The faces that end on a wall, and so lengthen or shorten as it is dragged. */
function facesEndingOn(layout: Layout, frame: WallFrame): { face: Face; end: FaceEnd }[] {
  const own = facesOfWall(layout, frame.wall.id);
  const corners = own.flatMap(({ from, to }) => [from, to]);
  const near = new Set(framesNear(layout)(boxAround(corners)).flatMap(({ wall }) => facesOfWall(layout, wall.id)));
  return measuredFaces(layout)
    .filter((face) => near.has(face))
    .flatMap((face) => {
      const end = (['from', 'to'] as const).find((one) => corners.some((at) => distance(at, face[one]) <= JOIN_MM));
      return end && !own.includes(face) ? [{ face, end }] : [];
    });
}

export function dragWall(editor: Editor, frame: WallFrame, start: Point): Drag {
  const state = editor.getState();
  const layout = layoutOf(floorIn(state));
  const { floor } = layout;
  const rules = snapRules(editor);
  const neighbours = facesEndingOn(layout, frame);
  const { camera, widthPx, heightPx } = editor.viewport.getState();
  const seen = boxSeen(camera, frameOfSize(widthPx, heightPx));
  const shiftTo = (point: Point): SnappedMove =>
    snapMove(rules, frame, mmLeftOf(frame, point) - mmLeftOf(frame, start));

  const lengthsAt = (leftMm: number): Dimension[] =>
    neighbours.flatMap(({ face, end }) => {
      const met = meetingPoint(
        face.from,
        directionTo(face.from, face.to),
        advance(face[end], frame.left, leftMm),
        frame.along,
      );
      if (!met) return [];
      const [from, to] = end === 'from' ? [met, face.to] : [face.from, met];
      return [{ from, to, lengthMm: distance(from, to), alongWall: true }];
    });

  function overlayOf(moved: Outcome<Dragged>, { leftMm, guides }: SnappedMove): Overlay {
    if (isRefusal(moved)) {
      return {
        shapes: [wallsShape([{ ...frame, from: advance(frame.from, frame.left, leftMm) }], true)],
        readout: moved.refused,
      };
    }
    return {
      shapes: [wallsShape(moved.touched.map(frameOf))],
      releases: releasesText(layout, moved.released, state.units),
      guides,
      measures: lengthsAt(leftMm),
      readout: `Moved ${formatLength(Math.abs(leftMm), state.units)}`,
      snappedTo: guides.length > 0 ? `line ${leftMm}` : undefined,
    };
  }

  // A wall moves in steps, so most frames of a slow drag, and its drop, are where the last frame was.
  let last: { leftMm: number; moved: Outcome<Dragged>; overlay: Overlay } | undefined;
  function frameAt(point: Point): NonNullable<typeof last> {
    const shift = shiftTo(point);
    if (last?.leftMm !== shift.leftMm) {
      const moved = moveWall(floor, frame.wall.id, shift.leftMm, state.units, seen);
      last = { leftMm: shift.leftMm, moved, overlay: overlayOf(moved, shift) };
    }
    return last;
  }

  return { preview: (point) => frameAt(point).overlay, drop: (point) => drop(editor, frameAt(point).moved) };
}

export function dragCorner(editor: Editor, corner: Point, start: Point): Drag {
  const state = editor.getState();
  const layout = layoutOf(floorIn(state));
  const { floor } = layout;
  const all = snapRules(editor);
  const isAtCorner = (end: Point): boolean => distance(end, corner) <= JOIN_MM;
  const spokes = all.frames.filter(({ from, to }) => isAtCorner(from) || isAtCorner(to));
  const farEnds = spokes.map(({ from, to }) => (isAtCorner(from) ? to : from));
  const rules = { ...all, frames: all.frames.filter((frame) => !spokes.includes(frame)), alsoInLineWith: farEnds };
  const faces = new Map(spokes.map(({ wall }) => [wall.id, faceNear(layout, wall.id, corner)]));
  const snapTo = (point: Point): Snap => snapPoint(rules, plus(corner, minus(point, start)));

  /** As much of a wall's line is buried in its neighbours as before, near enough, until the floor is derived again. */
  function lengthOf({ wall, lengthMm }: WallFrame, shift: Point): Dimension[] {
    const [face, before] = [faces.get(wall.id), layout.frames.get(wall.id)];
    if (!face || !before) return [];
    const end = distance(face.from, corner) < distance(face.to, corner) ? 'from' : 'to';
    const ends = { from: face.from, to: face.to, [end]: plus(face[end], shift) };
    return [{ ...ends, lengthMm: face.lengthMm + lengthMm - before.lengthMm, alongWall: true }];
  }

  return {
    preview(point): Overlay {
      const snap = snapTo(point);
      const moved = moveCorner(floor, corner, snap.point, state.units);
      if (isRefusal(moved)) return { ...snapMarks(snap), readout: moved.refused };
      const touched = moved.touched.map(frameOf);
      return {
        ...snapMarks(snap),
        shapes: [wallsShape(touched)],
        measures: touched.flatMap((frame) => lengthOf(frame, minus(snap.point, corner))),
        releases: releasesText(layout, moved.released, state.units),
      };
    },
    drop: (point) => drop(editor, moveCorner(floor, corner, snapTo(point).point, state.units)),
  };
}
