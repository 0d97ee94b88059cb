import { faceLineMm, pointOnWall, type WallFrame } from '../geometry';
import type { Divider, Floor, Wall } from '../model';
import { dividedSpaces } from './dividers';
import { enclosureOf, fitsCircle, ringsOf, spaceContains } from './enclosedSpaces';
import { wallOutlinesOf } from './wallOutlines';
import { memoize } from './memoize';
import { settleWalls } from './settle';
import type { Layout, Space } from './types';

type Shell = Omit<Layout, 'floor'> & {
  readonly walls: readonly Wall[];
  readonly dividedBy: (dividers: readonly Divider[]) => readonly Space[];
};

/** A hole too narrow for this circle is drawn solid. The half lets one of exactly 380 mm count. */
const STANDING_ROOM_MM = 379.5;

const isStandingRoom = memoize((space: Space) => fitsCircle(space, STANDING_ROOM_MM));

/** A chimney breast that is made deeper than this has become a room. */
const DEEPEST_PIER_MM = 900;

function isInsidePier(space: Space, piers: readonly WallFrame[]): boolean {
  const holds = (frame: WallFrame, leftMm: number): boolean =>
    spaceContains(space, pointOnWall(frame, frame.lengthMm / 2, leftMm));
  return piers.some((frame) => {
    const [left, right] = [holds(frame, faceLineMm(frame, 'left', 1)), holds(frame, faceLineMm(frame, 'right', 1))];
    return left !== right && left === (frame.wall.body === 'left') && !fitsCircle(space, DEEPEST_PIER_MM);
  });
}

function deriveShell(drawn: readonly Wall[], earlier?: Shell): Shell {
  const { walls, frames } = settleWalls(drawn, earlier);
  const { outsides, enclosed } = enclosureOf(wallOutlinesOf(frames, earlier));
  const piers = frames.filter(({ wall }) => wall.isPier);
  const spaces = enclosed.filter((space) => isStandingRoom(space) && !isInsidePier(space, piers));
  const dividedBy = memoize((dividers: readonly Divider[]) => dividedSpaces(spaces, dividers));
  const solids = [...outsides, ...spaces.flatMap(ringsOf)];
  return { walls, frames: new Map(frames.map((frame) => [frame.wall.id, frame])), solids, outsides, spaces, dividedBy };
}

const layoutFrom = (floor: Floor, { walls, dividedBy, ...shell }: Shell): Layout => ({
  ...shell,
  spaces: floor.dividers?.length ? dividedBy(floor.dividers) : shell.spaces,
  floor: walls === floor.walls ? floor : { ...floor, walls },
});

export const deriveLayout = (floor: Floor): Layout => layoutFrom(floor, deriveShell(floor.walls));

/** Undo keeps hundreds of floors alive, so only the latest few keep their geometry. */
const SHELLS_KEPT = 12;
const recentShells: { drawn: readonly Wall[]; shell: Shell; layoutOfFloor: (floor: Floor) => Layout }[] = [];

/** The floor's layout. An edit that leaves the walls alone derives nothing again, and any other keeps the rooms far from it. */
export function layoutOf(floor: Floor): Layout {
  const place = recentShells.findIndex(({ drawn, shell }) => drawn === floor.walls || shell.walls === floor.walls);
  let [recent] = place < 0 ? [] : recentShells.splice(place, 1);
  if (!recent) {
    const shell = deriveShell(floor.walls, recentShells.at(0)?.shell);
    recent = { drawn: floor.walls, shell, layoutOfFloor: memoize((each: Floor) => layoutFrom(each, shell)) };
  }
  recentShells.unshift(recent);
  recentShells.splice(SHELLS_KEPT);
  return recent.layoutOfFloor(floor);
}
