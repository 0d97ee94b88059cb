import { distanceToSegment, nearest } from '@planner/plan/geometry';
import { deriveLayout, type Face, facesOf, facesOnSide, layoutOf, straightened } from '@planner/plan/layout';
import { measure as measureFloor } from '@planner/plan/measuring';
import { type Floor, isRefusal, SIDES, type Units } from '@planner/plan/model';
import { formatLength, largeUnit, parseLength } from '@planner/plan/units';

export function length({ text, units }: { text: string; units: Units }): object {
  const mm = parseLength(text, largeUnit(units));
  return isRefusal(mm) ? mm : { mm, shown: formatLength(mm, units) };
}

export function rooms({ floor }: { floor: Floor }): object {
  const { spaces } = deriveLayout(floor);
  return {
    areasMm2: spaces.map(({ areaMm2 }) => Math.round(areaMm2)),
    outlines: spaces.map(({ outline }) => straightened(outline).map(({ x, y }) => [x, y])),
  };
}

/** Types a wall's whole length on its indoor side, from its first corner to its last. */
export function resize({ floor, wallId, lengthMm }: { floor: Floor; wallId: string; lengthMm: number }): object {
  const sides = SIDES.map((side) => facesOnSide(layoutOf(floor), wallId, side));
  const indoors = sides.map((faces) => faces.filter(({ space }) => space));
  const faces = [indoors[1], indoors[0], ...sides].find((each) => each.length > 0);
  if (!faces) return { refused: 'That wall has no face to measure.' };
  const [first, last] = [faces[0], faces[faces.length - 1]];
  const runsWithWall = first.walls.some((shown) => shown.wallId === wallId && shown.side === 'left');
  const face = runsWithWall ? { from: first.from, to: last.to } : { from: last.from, to: first.to };
  const moving = runsWithWall ? 'to' : 'from';
  const solution = measureFloor(floor, [{ kind: 'length', face, mm: lengthMm, moving }], 'metric');
  return isRefusal(solution) ? solution : rooms(solution);
}

/** Types each length in turn on the face that it pointed at in the starting floor. One that is refused changes nothing. */
export function measure(question: { floor: Floor; lengths: { at: [number, number]; mm: number }[] }): object {
  let { floor } = question;
  const indoors = facesOf(layoutOf(floor)).filter(({ space }) => space);
  let faces: (Face | undefined)[] = question.lengths.map(({ at: [x, y] }) =>
    nearest(indoors, (face) => distanceToSegment({ x, y }, face)),
  );
  let gaveWay = 0;
  const refusals: string[] = [];
  question.lengths.forEach(({ mm }, i) => {
    const face = faces[i];
    const solution = face
      ? measureFloor(floor, [{ kind: 'length', face, mm }], 'metric')
      : { refused: 'That face is gone.' };
    if (isRefusal(solution)) return void refusals.push(solution.refused);
    floor = solution.floor;
    gaveWay += solution.gaveWay.length;
    faces = faces.map((each, j) => (j > i && each ? solution.faceAfter(each) : undefined));
  });
  return { floor, gaveWay, refusals };
}
