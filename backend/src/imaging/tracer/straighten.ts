import {
  boxAround,
  cross,
  directionAt,
  directionTo,
  distance,
  dot,
  magnitude,
  midpoint,
  minus,
  type Ring,
  type Segment,
  toRadians,
} from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import type { Pixels } from '../types';
import { straightEdgesOf } from './edges';
import { asDarkOnLight, blackOf, contrastStretched, evenlyLit } from './lighting';
import { pageCorners } from './page';
import { bestBy, mapImage, type GrayImage, sum } from '../grayImage';
import { greyOf, homographyOf, unwarped, withLongEdge } from '../openCv';

/** Every picture is traced at this size, so that tolerances in pixels mean the same for all. */
const SHEET_PX = 1600;
/** A phone's main camera, in long edges. It says how much a tilt foreshortens; an error here is of second order. */
const FOCAL_PX = 0.85 * SHEET_PX;
const PARALLEL_SINE = Math.sin(toRadians(0.4));
const SLIGHT_TURN_SINE = Math.sin(toRadians(2));
const FAMILY_COSINE = Math.cos(toRadians(12));

export interface Sheet {
  readonly photo: Pixels;
  /** The same picture in grey, evenly lit. */
  readonly tones: GrayImage;
  /** If it was turned by more than a little: its tones before, and where its corners lay on those. */
  readonly turned?: { readonly from: GrayImage; readonly corners: Ring };
}

/** A stretch of edge, placed from the picture's centre. */
interface ImageEdge {
  readonly middle: Point;
  readonly along: Point;
  readonly lengthPx: number;
}

/** Where a family of parallel lines heads: at a point p they run along (x, y) - w p, so w = 0 is no perspective. */
interface VanishingPoint extends Point {
  readonly w: number;
}

const linesTowards = (lines: readonly ImageEdge[], { x, y, w }: VanishingPoint): ImageEdge[] =>
  lines.filter(({ middle, along }) => {
    const expected = { x: x - w * middle.x, y: y - w * middle.y };
    return Math.abs(cross(along, expected)) < PARALLEL_SINE * magnitude(expected);
  });

const totalPx = (lines: readonly ImageEdge[]): number => sum(lines.map(({ lengthPx }) => lengthPx));
const quarterTurned = ({ x, y }: Point): Point => ({ x: -y, y: x });

/** The direction, within 45° of the x axis, that most edges follow or are square to. */
function mainAxis(lines: readonly ImageEdge[]): Point {
  const squareTo = (axis: Point): ImageEdge[] =>
    [axis, quarterTurned(axis)].flatMap((way) => linesTowards(lines, { ...way, w: 0 }));
  const upright = squareTo(directionAt(0));
  const most = squareTo(bestBy(lines, ({ along }) => totalPx(squareTo(along)))?.along ?? directionAt(0));
  // A plan with a slanted wing stays the way up that it was drawn.
  const agreeing = totalPx(upright) > 0.35 * totalPx(most) ? upright : most;
  // Four times the angle is the same for all four ways of a square grid.
  const part = (wave: (radians: number) => number): number =>
    sum(agreeing.map(({ along, lengthPx }) => lengthPx ** 2 * wave(4 * Math.atan2(along.y, along.x))));
  const radians = Math.atan2(part(Math.sin), part(Math.cos)) / 4;
  return { x: Math.cos(radians), y: Math.sin(radians) };
}

/** A vanishing point, if it explains the lines near an axis far better than the axis itself. */
function vanishingPointNear(lines: readonly ImageEdge[], axis: Point): VanishingPoint {
  const family = lines.filter(({ along }) => Math.abs(dot(along, axis)) > FAMILY_COSINE);
  const longest = family.slice(0, 24);
  const through = (a: ImageEdge, b: ImageEdge): VanishingPoint => {
    const [ca, cb] = [cross(a.along, a.middle), cross(b.along, b.middle)];
    const meeting = { x: ca * b.along.x - cb * a.along.x, y: ca * b.along.y - cb * a.along.y };
    const scale = Math.sign(dot(meeting, axis)) / magnitude(meeting);
    return { x: meeting.x * scale, y: meeting.y * scale, w: cross(a.along, b.along) * scale };
  };
  const candidates = longest
    .flatMap((a, i) => longest.slice(i + 1).map((b) => through(a, b)))
    .filter((point) => Math.abs(point.w) < 0.6 / SHEET_PX && dot(point, axis) > FAMILY_COSINE);
  const flat = { ...axis, w: 0 };
  const best = bestBy(candidates, (point) => totalPx(linesTowards(family, point))) ?? flat;
  const agreeing = linesTowards(family, best);
  // Any two walls meet somewhere, so it takes a third to tell perspective from a room that tapers.
  const offsets = agreeing
    .map(({ middle }) => cross(best, middle) / (1 - best.w * dot(best, middle)))
    .sort((a, b) => a - b);
  const walls = 1 + offsets.filter((offset, i) => offset - offsets[i - 1] > SHEET_PX / 25).length;
  const isConvincing =
    walls >= 3 && totalPx(agreeing) > Math.max(0.7 * totalPx(family), 1.25 * totalPx(linesTowards(family, flat)));
  return isConvincing ? best : flat;
}

const trueLength = ({ x, y, w }: VanishingPoint): number => Math.hypot(x, y, FOCAL_PX * w);

function vanishingPointsOf(lines: readonly ImageEdge[], axis: Point): VanishingPoint[] {
  const axes = [axis, quarterTurned(axis)];
  const [u, v] = axes.map((way) => {
    const point = vanishingPointNear(lines, way);
    const length = trueLength(point);
    return { x: point.x / length, y: point.y / length, w: point.w / length };
  });
  // A camera skews right angles only as it makes lines converge. Any more than that is the building's own shape.
  const mostSkew = 0.02 + 0.5 * SHEET_PX * (Math.abs(u.w) + Math.abs(v.w));
  return Math.abs(dot(u, v)) < mostSkew ? [u, v] : axes.map((way) => ({ ...way, w: 0 }));
}

/** Undoes the turn and the tilt that the drawing's own lines show. */
function squared({ photo, tones }: Sheet): Sheet {
  const centre = { x: tones.width / 2, y: tones.height / 2 };
  const toLine = ({ from, to }: Segment): ImageEdge => ({
    middle: minus(midpoint(from, to), centre),
    along: directionTo(from, to),
    lengthPx: distance(from, to),
  });
  const inkTone = 255 - 0.4 * (255 - blackOf(tones));
  const ink = mapImage(tones, (value) => value < inkTone);
  const lines = straightEdgesOf(ink, 2.5, SHEET_PX / 30)
    .map(toLine)
    .sort((a, b) => b.lengthPx - a.lengthPx)
    .slice(0, 300);
  const axis = mainAxis(lines);
  const [u, v] = vanishingPointsOf(lines, axis);
  if (u.w === 0 && v.w === 0 && Math.abs(axis.y) * SHEET_PX < 1) return { photo, tones };

  const onPlan = (p: Point): Point => {
    const [a, b] = [u, v].map(({ x, y, w }) => ({ x: x - w * p.x, y: y - w * p.y }));
    return { x: cross(p, b) / cross(a, b), y: cross(a, p) / cross(a, b) };
  };
  const onPhoto = (x: number, y: number): Point => {
    const depth = 1 + u.w * x + v.w * y;
    return { x: centre.x + (u.x * x + v.x * y) / depth, y: centre.y + (u.y * x + v.y * y) / depth };
  };
  const whole = boxAround([-1, 1].flatMap((i) => [-1, 1].map((j) => onPlan({ x: i * centre.x, y: j * centre.y }))));
  const [minX, minY] = [whole.minX, whole.minY].map((px) => Math.max(px, -0.75 * SHEET_PX));
  const [maxX, maxY] = [whole.maxX, whole.maxY].map((px) => Math.min(px, 0.75 * SHEET_PX));
  const corners = [onPhoto(minX, minY), onPhoto(maxX, minY), onPhoto(maxX, maxY), onPhoto(minX, maxY)];
  return {
    photo: unwarped(photo, corners, maxX - minX, maxY - minY),
    tones: unwarped(tones, corners, maxX - minX, maxY - minY),
    turned: Math.abs(axis.y) > SLIGHT_TURN_SINE ? { from: tones, corners } : undefined,
  };
}

function croppedToPage(photo: Pixels, corners: Ring): Pixels {
  const unitSquare = [0, 1, 2, 3].map((i) => ({ x: +(i === 1 || i === 2), y: +(i > 1) }));
  const centred = corners.map(({ x, y }) => ({ x: x - photo.width / 2, y: y - photo.height / 2 }));
  const matrix = homographyOf(unitSquare, centred);
  const [width, height] = [0, 1].map((i) => trueLength({ x: matrix[i], y: matrix[3 + i], w: matrix[6 + i] }));
  const factor = SHEET_PX / Math.max(width, height);
  return unwarped(photo, corners, width * factor, height * factor);
}

/** The drawing as if scanned: flat, square to the frame and evenly lit. */
export function straightened(upload: Pixels): Sheet {
  const whole = withLongEdge(upload, SHEET_PX);
  const corners = pageCorners(greyOf(whole));
  const photo = corners ? croppedToPage(whole, corners) : whole;
  return squared({ photo, tones: contrastStretched(evenlyLit(asDarkOnLight(greyOf(photo)))) });
}
