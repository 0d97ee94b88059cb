import type { Floor, Wall } from '../model';
import { enclosureOf, fitsCircle, ringsOf } from './enclosedSpaces';
import { wallOutlinesOf } from './wallOutlines';
import { memoize } from './memoize';
import { settleWalls } from './settle';
import type { Layout } from './types';

type Shell = Omit<Layout, 'floor'> & { readonly walls: readonly Wall[] };

/** A hole too narrow for this circle is drawn solid. The half lets one of exactly 380 mm count. */
const STANDING_ROOM_MM = 379.5;

function deriveShell(drawn: readonly Wall[]): Shell {
  const { walls, frames } = settleWalls(drawn);
  const { outsides, enclosed } = enclosureOf(wallOutlinesOf(frames));
  const spaces = enclosed.filter((space) => fitsCircle(space, STANDING_ROOM_MM));
  const solids = [...outsides, ...spaces.flatMap(ringsOf)];
  return { walls, frames: new Map(frames.map((frame) => [frame.wall.id, frame])), solids, outsides, spaces };
}

const layoutFrom = (floor: Floor, { walls, ...shell }: Shell): Layout => ({
  ...shell,
  floor: walls === floor.walls ? floor : { ...floor, walls },
});

export const deriveLayout = (floor: Floor): Layout => layoutFrom(floor, deriveShell(floor.walls));

/** Undo keeps hundreds of floors alive, so only the latest few keep their geometry. */
const SHELLS_KEPT = 12;
const recentShells: { drawn: readonly Wall[]; shell: Shell; layoutOfFloor: (floor: Floor) => Layout }[] = [];

/** The floor's layout. An edit that leaves the walls alone derives nothing again. */
export function layoutOf(floor: Floor): Layout {
  const place = recentShells.findIndex(({ drawn, shell }) => drawn === floor.walls || shell.walls === floor.walls);
  let [recent] = place < 0 ? [] : recentShells.splice(place, 1);
  if (!recent) {
    const shell = deriveShell(floor.walls);
    recent = { drawn: floor.walls, shell, layoutOfFloor: memoize((each: Floor) => layoutFrom(each, shell)) };
  }
  recentShells.unshift(recent);
  recentShells.splice(SHELLS_KEPT);
  return recent.layoutOfFloor(floor);
}
