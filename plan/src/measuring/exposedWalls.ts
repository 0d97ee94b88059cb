// A stretch of wall that comes to face the outdoors takes the thickness of the outside walls beside it.
import { directionTo, type WallFrame } from '../geometry';
import { type Face, facesAlong, facesOf, facesOnSide, JOIN_MM, type Layout, layoutOf, sidesIndoors } from '../layout';
import { isRefusal, type Units, type WallSide } from '../model';
import { cornerNear } from './corners';
import type { Solution } from './solution';
import { solve } from './solve';
import { splitByMarks } from './split';
import { indoorFaceCount, layoutAfterSplit } from './stored';

/** The thinner of the walls at an outdoor face's two corners. */
function thicknessBesideMm({ frames }: Layout, { meets }: Face): number {
  const besideMm = [...meets.from, ...meets.to].flatMap(({ wallId }) => frames.get(wallId)?.wall.thicknessMm ?? []);
  return besideMm.length > 0 ? Math.min(...besideMm) : 0;
}

/** The walls that stood between rooms and now show outdoors, thinner than those beside them, with that thickness. */
function exposedIn(before: Layout, layout: Layout): Map<WallFrame, number> {
  const wasIndoors = ({ wallId, side }: WallSide): boolean =>
    facesOnSide(before, wallId, side).every(({ space }) => space);
  const exposed = new Map<WallFrame, number>();
  for (const face of facesOf(layout)) {
    if (face.space) continue;
    const mm = thicknessBesideMm(layout, face);
    for (const shown of face.walls) {
      const frame = layout.frames.get(shown.wallId);
      if (!frame?.wall.body || frame.wall.heightMm || mm <= frame.wall.thicknessMm || !wasIndoors(shown)) continue;
      if (sidesIndoors(layout, frame).length > 0) exposed.set(frame, mm);
    }
  }
  return exposed;
}

/** `before` is the layout that the solution was made from. If the stretch cannot grow, the solution is left as it is. */
export function withExposedWallsThickened(before: Layout, solution: Solution, units: Units): Solution {
  const whole = layoutOf(solution.floor);
  const exposed = whole.solids === before.solids ? [] : [...exposedIn(before, whole).keys()];
  if (exposed.length === 0) return solution;

  const split = splitByMarks(whole, exposed, (frame) => {
    const faces = facesAlong(whole, frame);
    const outdoors = faces.find(({ face }) => !face.space);
    return faces.flatMap((shown) => (shown.side === outdoors?.side ? { ...shown, isMarked: !shown.face.space } : []));
  });
  const layout = layoutAfterSplit(whole, split);
  if (!layout) return solution;
  const presets = new Map(
    [...exposedIn(before, layout)].flatMap(([frame, mm]) => {
      const [indoors, ...other] = sidesIndoors(layout, frame);
      const growthMm = mm - frame.wall.thicknessMm;
      return other.length > 0
        ? []
        : [[frame, { growthMm, shiftMm: (indoors === 'left' ? -growthMm : growthMm) / 2 }] as const];
    }),
  );
  const grownIds = new Set([...presets.keys()].map(({ wall }) => wall.id));
  const measurements = (layout.floor.measurements ?? []).filter(
    (each) => each.kind !== 'thickness' || !grownIds.has(each.wallId),
  );
  const grown = presets.size > 0 && solve({ layout, measurements, fresh: [], presets, keepsSize: () => true }, units);
  if (!grown || isRefusal(grown) || grown.gaveWay.length > 0) return solution;
  // At a slanted junction a thicker wall can come through into a room.
  if (indoorFaceCount(layoutOf(grown.floor)) > indoorFaceCount(whole)) return solution;

  const faceAfter = (face: Face): Face | undefined => {
    const between = solution.faceAfter(face);
    // Splitting a wall has given its faces other names, but not moved them.
    const start = between && cornerNear(layout, between.from, JOIN_MM, directionTo(between.from, between.to));
    return start && grown.faceAfter(start.face);
  };
  return { ...solution, floor: grown.floor, faceAfter };
}
