import { edgesOf } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { type GrayImage, isSetAt, quantile } from '../grayImage';
import { convexHullOf } from '../openCv';
import {
  type Bar,
  barBetween,
  holds,
  lengthOf,
  middleOf,
  movedLeft,
  pointOn,
  pxLeftOf,
  reversed,
  squaredUp,
  stretchOf,
} from './bar';
import type { Gap, GapFinder } from './GapFinder';
import { linesAcross } from './symbols';

/** In door widths. */
const DEEPEST_BAY = 2.1;
const THICKEST_FRAME = 0.6;
const RAYS = 40;

/** The window that lies to the left of one of its faces, as thick as the lines that run along it. */
export function paneLeftOf(face: Bar, marks: GrayImage, doorPx: number): Bar {
  const reaches = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8].map((share) => {
    let px = THICKEST_FRAME * doorPx;
    while (px > 0.12 * doorPx && !isSetAt(marks, pointOn(face, share * face.lengthPx, px))) px--;
    return px;
  });
  const thicknessPx = quantile(reaches, 0.3);
  return { ...movedLeft(face, thicknessPx / 2), thicknessPx };
}

/** The windows of a bay that stands to the left of a break in a wall, or none if there is no bay. */
export function bayLeftOf(mouth: Bar, finder: GapFinder, doorPx: number): Gap[] {
  const { marks } = finder.ink;
  const halfPx = mouth.thicknessPx / 2;
  const deepestPx = halfPx + Math.min(DEEPEST_BAY * doorPx, 0.7 * mouth.lengthPx);
  const hits: Point[] = [];
  for (let i = 0; i <= RAYS; i++) {
    const alongPx = 3 + (i * (mouth.lengthPx - 6)) / RAYS;
    let px = 3 - halfPx;
    while (px < deepestPx && !isSetAt(marks, pointOn(mouth, alongPx, px))) px++;
    if (px < deepestPx) hits.push(pointOn(mouth, alongPx, px + 1));
  }
  const depths = hits.map((hit) => pxLeftOf(mouth, hit) + halfPx);
  if (hits.length < 0.85 * RAYS || quantile(depths, 0.8) < Math.max(0.35 * doorPx, 2 * halfPx + 3)) return [];

  // A bay's floor is convex, and its hull passes over the arrowheads and radiators that stand on it.
  const jambs = [0, mouth.lengthPx].map((px) => pointOn(mouth, px, -halfPx));
  const faces = edgesOf(convexHullOf([...jambs, ...hits], 0.08 * doorPx))
    .filter(({ from, to }) => Math.max(pxLeftOf(mouth, from), pxLeftOf(mouth, to)) > halfPx)
    .map(({ from, to }) => squaredUp(barBetween(from, to, 0), 4))
    .map((face) => (pxLeftOf(face, middleOf(mouth)) > 0 ? reversed(face) : face));
  const panes = faces.map((face) => paneLeftOf(face, marks, doorPx));
  const glazed = panes.filter(
    (pane) => linesAcross(finder.fine, stretchOf(pane, 0.3 * pane.lengthPx, 0.7 * pane.lengthPx)) >= 2,
  );
  const drawn = panes.filter((pane) => linesAcross(marks, pane) > 0);
  if (lengthOf(glazed) <= 0.2 * lengthOf(panes) || lengthOf(drawn) < 0.88 * lengthOf(panes)) return [];
  // The short ones run into the wall, which makes them seem thicker than they are.
  const { thicknessPx } = glazed.reduce((a, b) => (b.lengthPx > a.lengthPx ? b : a));
  const isInWall = (pane: Bar): boolean =>
    [0.3, 0.5, 0.7].every((share) => finder.solids().some((bar) => holds(bar, pointOn(pane, share * pane.lengthPx))));
  return faces
    .map((face) => ({ ...movedLeft(face, thicknessPx / 2), thicknessPx, lines: 2 }))
    .filter((pane) => !isInWall(pane));
}
