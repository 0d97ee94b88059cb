import { faceLineMm, frameOf, pointOnWall, type WallFrame } from '../geometry';
import type { Divider, Floor, Wall } from '../model';
import { dividedSpaces } from './dividers';
import { fitsCircle, spaceContains } from './enclosedSpaces';
import { type Enclosure, enclosureOf } from './enclosure';
import { memoize } from './memoize';
import { settleWalls } from './settle';
import type { Layout, Space } from './types';

type Shell = Omit<Layout, 'floor'> & {
  readonly walls: readonly Wall[];
  readonly enclosure: Enclosure;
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

/** Made inside `deriveShell`, this function would keep the earlier shell alive, and so every one before that. */
const dividing = (spaces: readonly Space[]): Shell['dividedBy'] =>
  memoize((dividers: readonly Divider[]) => dividedSpaces(spaces, dividers));

function deriveShell(drawn: readonly Wall[], earlier?: Shell): Shell {
  // A settled wall that is as it was keeps its very frame, by which all later steps know that it has not changed.
  const drawnFrames = drawn.map((wall) => {
    const old = wall.body && earlier?.frames.get(wall.id);
    return old?.wall === wall ? old : frameOf(wall);
  });
  const { walls, frames } = settleWalls({ walls: drawn, frames: drawnFrames }, earlier?.enclosure);
  const enclosure = enclosureOf(frames, earlier?.enclosure);
  const { outsides, enclosed } = enclosure;
  const piers = frames.filter(({ wall }) => wall.isPier);
  const spaces = enclosed.filter((space) => isStandingRoom(space) && !(piers.length > 0 && isInsidePier(space, piers)));
  const solids = [...outsides];
  spaces.forEach(({ outline, islands }) => solids.push(outline, ...islands));
  const framesById = new Map<string, WallFrame>();
  frames.forEach((frame) => framesById.set(frame.wall.id, frame));
  return { walls, frames: framesById, solids, outsides, spaces, enclosure, dividedBy: dividing(spaces) };
}

const layoutFrom = (floor: Floor, { walls, dividedBy, frames, solids, outsides, spaces }: Shell): Layout => ({
  frames,
  solids,
  outsides,
  spaces: floor.dividers?.length ? dividedBy(floor.dividers) : spaces,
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
