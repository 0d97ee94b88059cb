import {
  bodyOutline,
  boxAround,
  type BoxSearch,
  distanceToRing,
  edgesOf,
  frameOf,
  pointOnWall,
  rayDistanceMm,
  rounded,
  sharedMm,
  type Stretch,
  times,
  type WallFrame,
} from '../geometry';
import { facesAlong, indexFrames, JOIN_MM, type Layout, layoutOf, roomsAlong, ROUNDING_MM } from '../layout';
import { type Floor, type Wall, WALL_THICKNESS_MM } from '../model';
import { inPieces } from '../measuring';

/** The stretches of a wall that face the outdoors, each up to where the wall comes between two rooms. */
function outsideStretches(layout: Layout, frame: WallFrame): Stretch[] {
  const rooms = roomsAlong(layout, frame);
  const indoors = rooms
    .flatMap((left) =>
      rooms.filter((right) => left.side === 'left' && right.side === 'right').map((right) => [left, right]),
    )
    .filter(([left, right]) => sharedMm(left, right) > JOIN_MM)
    .map(([left, right]) => ({ fromMm: Math.max(left.fromMm, right.fromMm), toMm: Math.min(left.toMm, right.toMm) }))
    .sort((a, b) => a.fromMm - b.fromMm);
  const outdoors = frame.wall.body ? facesAlong(layout, frame).filter(({ face }) => !face.space) : [];
  return [0, ...indoors.map(({ toMm }) => toMm)]
    .map((fromMm, i) => ({ fromMm, toMm: indoors.at(i)?.fromMm ?? frame.lengthMm }))
    .filter((stretch) => outdoors.some((face) => sharedMm(face, stretch) > JOIN_MM));
}

/** A wall that stopped at a partition runs on across the place where that stood, to the next wall. */
function runOn(frame: WallFrame, near: BoxSearch<WallFrame>): Wall {
  const middleMm = (frame.leftMm - frame.rightMm) / 2;
  const gapAt = (alongMm: number, way: number): number => {
    const end = pointOnWall(frame, alongMm, middleMm);
    const others = near(boxAround([end], WALL_THICKNESS_MM.max)).filter((other) => other !== frame);
    const bodies = others.map((other) => bodyOutline(other));
    const corner = pointOnWall(frame, alongMm);
    if (bodies.some((body) => distanceToRing(corner, body) <= ROUNDING_MM)) return 0;
    const gapMm = Math.min(...bodies.flatMap(edgesOf).map((edge) => rayDistanceMm(end, times(frame.along, way), edge)));
    return gapMm <= WALL_THICKNESS_MM.max ? gapMm : 0;
  };
  const [from, to] = [-gapAt(0, -1), frame.lengthMm + gapAt(frame.lengthMm, 1)].map((mm) =>
    rounded(pointOnWall(frame, mm)),
  );
  return { ...frame.wall, x1: from.x, y1: from.y, x2: to.x, y2: to.y };
}

export function outsideWallsOf(floor: Floor): Wall[] {
  const layout = layoutOf(floor);
  const walls = [...layout.frames.values()].flatMap((frame) => {
    const stretches = outsideStretches(layout, frame);
    const isWhole = stretches.length === 1 && stretches[0].toMm - stretches[0].fromMm === frame.lengthMm;
    return isWhole ? [frame.wall] : inPieces({ ...layout.floor, walls: [frame.wall] }, frame, stretches).walls;
  });
  const frames = walls.map(frameOf);
  const near = indexFrames(frames);
  return frames.map((frame) => runOn(frame, near));
}
