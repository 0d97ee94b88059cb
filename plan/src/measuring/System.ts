// The equations of one solve. They are gathered wall by wall as the change spreads, so a large plan costs little more
// than a small one.
import {
  cross,
  directionTo,
  distance,
  dot,
  minus,
  faceLineMm,
  mmAlong,
  pointOnWall,
  type WallFrame,
} from '../geometry';
import { type Face, facesOfWall, JOIN_MM, type Layout, type Space } from '../layout';
import type { Measurement, Opening, Point } from '../model';
import { continuationsOf, isAcross, neighboursOf } from './contacts';
import { cornersOfFace, type FaceCorner, isJutting } from './corners';
import { enclosureOf, facesOfSpace } from './enclosures';
import {
  clearanceLimits,
  faceLimit,
  landingsBefore,
  lengthOfFace,
  type SpanLimit,
  voidsBeside,
  wallLimits,
} from './limits';
import { type WallLine, Lines, type Preset } from './lines';
import { locate, type Located, measurementsOfWall, quantityOf, targetMmOf } from './located';
import { type Hemmed, openingLimits, openingsOfRun, type Run, spareMmAt } from './openingPlaces';
import { type Joint, ownJointsOf, pieceAt, piecesOf } from './pieces';
import { tipsOf } from './tips';
import { gapTo, type LineFunction, type Intersection, vertexOf, vertexOfTip } from './quantities';

/** What is to be solved. */
export interface Problem {
  readonly layout: Layout;
  /** All that should hold afterwards, the oldest first. */
  readonly measurements: readonly Measurement[];
  /** Those that were just typed, the newest last. */
  readonly fresh: readonly Located[];
  /** A corner that stays where it is, and one that should rather move than any other. */
  readonly still?: FaceCorner;
  readonly moving?: FaceCorner;
  /** Steps are put, and measurements give way, as near to here as they can be. It is the moving corner if absent. */
  readonly focus?: Point;
  readonly presets?: ReadonlyMap<WallFrame, Preset>;
  /** Whether a room keeps its size though it is not measured. */
  readonly keepsSize?: (space: Space) => boolean;
}

/** How a solve may depart from the walls as they stand. */
export interface Freedoms {
  /** Joints at which the two pieces move separately, though tied together. */
  readonly isParted?: (joint: Joint) => boolean;
  /** Joints at which the wall takes a step. */
  readonly steps?: ReadonlySet<Joint>;
  readonly dropped?: ReadonlySet<Measurement>;
}

export interface Equation {
  readonly quantity: LineFunction;
  readonly targetMm: number;
}

export interface MeasuredEquation extends Equation {
  readonly located: Located;
}

export interface JointEquation extends Equation {
  readonly joint: Joint;
}

export const missMm = ({ quantity, targetMm }: Equation): number => Math.abs(quantity.valueMm() - targetMm);

const unchanged = (quantity: LineFunction): Equation => ({ quantity, targetMm: quantity.restMm });

/** A bay or a chimney breast that stands out no further than this keeps its shape, and moves with its side. */
const DEEPEST_FEATURE_MM = 900;

export class System {
  readonly lines: Lines;
  /** The walls whose equations have been gathered, each as the walls that it will become. */
  readonly runs = new Map<WallFrame, { run: Run; openings: Hemmed[] }[]>();
  /** The enclosures that those walls bound. */
  readonly spaces = new Set<Space | null>();
  /** Every measurement on those walls, whether or not it has an equation. */
  readonly located: Located[] = [];

  readonly measured: MeasuredEquation[] = [];
  /** These keep walls joined where they bend, or where three directions meet. */
  readonly joins: Equation[] = [];
  readonly parted: JointEquation[] = [];
  readonly keptSizes: Equation[] = [];
  /** The faces on either hand of a bay or a chimney breast stay in one plane. */
  readonly planes: Equation[] = [];
  readonly features: Equation[] = [];
  /** The faces on either hand of a bay, which keep it from sliding along its side. */
  readonly flanks: Equation[] = [];
  readonly limits: SpanLimit[] = [];

  private readonly seen = new Set<Measurement | Face | WallLine>();

  constructor(
    readonly problem: Problem,
    readonly freedoms: Freedoms = {},
  ) {
    const { isParted, steps } = freedoms;
    this.lines = new Lines(problem.layout, (joint) => Boolean(steps?.has(joint) || isParted?.(joint)), problem.presets);
    for (const { measurement } of problem.fresh) this.addMeasurement(measurement);
    for (const frame of problem.presets?.keys() ?? []) this.addAround(frame);
  }

  /** Gathers all that moving this line can affect. False if that was done before. */
  reach(line: WallLine): boolean {
    if (this.seen.has(line)) return false;
    this.seen.add(line);
    for (const { frame } of line.tip ? [line.tip] : line.pieces) this.addAround(frame);
    return true;
  }

  /** Gathers four times as many walls, the nearest first, ahead of a change that is spreading. */
  widen(): void {
    const most = 4 * this.runs.size;
    for (const frame of this.runs.keys()) if (this.runs.size < most) this.addAround(frame);
  }

  /** The limits that the lines have moved far enough to break. */
  limitsAtRisk(): SpanLimit[] {
    let movedMm = 0;
    for (const { offsetMm, growthMm, tilt, lengthMm } of this.lines.all) {
      movedMm = Math.max(movedMm, Math.abs(offsetMm) + Math.abs(growthMm) + Math.abs(tilt) * lengthMm);
    }
    // Each end of a span moves with two lines, and at the shallowest corner six times as far as they do.
    const reachMm = this.lines.presets.size > 0 ? Infinity : 24 * movedMm;
    return this.limits.filter(({ quantity, crampedMm }) => quantity.restMm - crampedMm <= reachMm);
  }

  addAround(frame: WallFrame): void {
    this.addWall(frame);
    for (const other of neighboursOf(this.problem.layout, frame)) this.addWall(other);
  }

  private addWall(frame: WallFrame): void {
    if (this.runs.has(frame)) return;
    const { lines, problem } = this;
    const runs = this.runsOf(frame).map((run) => ({ run, openings: openingsOfRun(lines, run, this.typedOn) }));
    this.runs.set(frame, runs);
    for (const { run, openings } of runs) this.limits.push(...openingLimits(run, openings));
    this.limits.push(...wallLimits(lines, frame));
    for (const measurement of measurementsOfWall(problem.measurements, frame.wall.id)) this.addMeasurement(measurement);
    for (const face of facesOfWall(problem.layout, frame.wall.id)) this.addFace(face);
    for (const joint of ownJointsOf(problem.layout, frame)) this.addJoint(joint);
    for (const tip of Object.values(tipsOf(problem.layout, frame))) {
      for (const other of tip.across.filter((each) => isAcross(each, tip.across[0]))) {
        const surface = lines.surfaceOn(pieceAt(problem.layout, other, tip.at), tip.at);
        this.joins.push(unchanged(gapTo(surface, vertexOfTip(lines, tip))));
      }
      for (const { limit, isLevel } of landingsBefore(lines, tip)) {
        this.limits.push(limit);
        if (isLevel) this.features.push(unchanged(limit.quantity));
      }
    }
    for (const { width, limits } of voidsBeside(lines, frame)) {
      this.features.push(unchanged(width));
      this.limits.push(...limits);
    }
  }

  private readonly typedOn = ({ id, wallId }: Opening): Measurement | undefined => {
    const { layout, measurements } = this.problem;
    // The corner may be on another wall of the same face.
    return facesOfWall(layout, wallId)
      .flatMap(({ walls }) => walls.flatMap((shown) => measurementsOfWall(measurements, shown.wallId)))
      .find((measurement) => measurement.kind === 'opening' && measurement.openingId === id);
  };

  private runsOf(frame: WallFrame): Run[] {
    const { layout } = this.problem;
    const tips = tipsOf(layout, frame);
    const spareAt = (startMm: number): number => (startMm === 0 ? spareMmAt(tips.start) : 0);
    const runs: Run[] = [];
    let [fromMm, start] = [0, vertexOfTip(this.lines, tips.start)];
    for (const joint of ownJointsOf(layout, frame).slice(0, piecesOf(layout, frame).length - 1)) {
      if (this.lines.isRigid(joint)) continue;
      const end = this.vertexAt(joint, joint.at);
      runs.push({ frame, fromMm, toMm: joint.a.toMm, start, end, spareMm: { start: spareAt(fromMm), end: 0 } });
      [fromMm, start] = [joint.b.fromMm, { ...end, along: this.lines.surfaceOn(joint.b, joint.at) }];
    }
    const spareMm = { start: spareAt(fromMm), end: spareMmAt(tips.end) };
    return [...runs, { frame, fromMm, toMm: frame.lengthMm, start, end: vertexOfTip(this.lines, tips.end), spareMm }];
  }

  /** A point at a joint, on its first piece. */
  private vertexAt({ a, at, junction }: Joint, point: Point): Intersection {
    const { layout } = this.problem;
    const { start, end } = tipsOf(layout, a.frame);
    const across = junction
      ? this.lines.surfaceOn(pieceAt(layout, junction, at), point)
      : this.lines.surfaceAcross(distance(start.at, at) < distance(end.at, at) ? start : end, point);
    return { along: this.lines.surfaceOn(a, point), across, rest: point };
  }

  private addJoint(joint: Joint): void {
    if (this.lines.isRigid(joint) || this.freedoms.steps?.has(joint)) return;
    const { a, b, at, through } = joint;
    const point = through ? pointOnWall(a.frame, mmAlong(a.frame, at), faceLineMm(a.frame, through.side)) : at;
    const vertex = this.vertexAt(joint, point);
    const surface = this.lines.surfaceOn(b, point);
    // A typed thickness may itself part the two faces. That much is meant.
    const targetMm = vertex.along.presetMm * dot(vertex.along.normal, surface.normal) - surface.presetMm;
    const equation = { quantity: gapTo(surface, vertex), targetMm, joint };
    (this.lines.isParted(joint) ? this.parted : this.joins).push(equation);
  }

  addMeasurement(measurement: Measurement): void {
    if (this.seen.has(measurement)) return;
    this.seen.add(measurement);
    const located = locate(this.problem.layout, measurement);
    if (!located) return;
    this.located.push(located);
    const quantity = !this.freedoms.dropped?.has(measurement) && quantityOf(this.lines, located);
    if (quantity) this.measured.push({ quantity, targetMm: targetMmOf(located), located });
  }

  private addFace(face: Face): void {
    if (this.seen.has(face)) return;
    this.seen.add(face);
    const { layout, keepsSize } = this.problem;
    const space = enclosureOf(face);
    if (!this.spaces.has(space)) this.limits.push(...clearanceLimits(this.lines, space));
    this.spaces.add(space);

    const { from, to } = cornersOfFace(layout, face);
    const isLoose = !from.frame.wall.body;
    if (!space && !isLoose) return;
    const length = lengthOfFace(this.lines, face);
    this.limits.push(faceLimit(length, face));
    if (space && keepsSize?.(space)) this.keptSizes.push(unchanged(length));
    const beyond = space && faceBeyondFeature(layout, face, space);
    if (beyond) this.planes.push(unchanged(gapTo(vertexOf(this.lines, to).along, vertexOf(this.lines, beyond))));
    const juts = [from, to].filter(isJutting).length;
    const isShort = face.lengthMm <= DEEPEST_FEATURE_MM;
    const endsFree = [from, to].some(
      ({ tip }) => tip && tip.across.length === 0 && !continuationsOf(layout, tip.frame).length,
    );
    if (isLoose || endsFree || juts === 2 || (isShort && (juts > 0 || [from, to].some(isSplayed)))) {
      this.features.push(unchanged(length));
    } else if (
      [from, to].some((corner) => isSplayed(corner) && (corner.met?.frame.lengthMm ?? 0) <= 2 * DEEPEST_FEATURE_MM)
    ) {
      this.flanks.push(unchanged(length));
    }
  }
}

/** The start of the face that carries on in this one's plane, beyond a bay or a chimney breast. */
function faceBeyondFeature(layout: Layout, face: Face, space: Space): FaceCorner | undefined {
  const faces = facesOfSpace(layout, space);
  if (faces.length <= 4) return undefined;
  const way = directionTo(face.from, face.to);
  const start = faces.indexOf(face);
  for (let i = 1; i < faces.length; i++) {
    const next = faces[(start + i) % faces.length];
    const [fromMm, toMm] = [next.from, next.to].map((end) => Math.abs(cross(way, minus(end, face.to))));
    if (toMm > DEEPEST_FEATURE_MM) return undefined;
    const carriesOn = Math.max(fromMm, toMm) <= JOIN_MM && dot(minus(next.from, face.to), way) > 0;
    if (carriesOn) return cornersOfFace(layout, next).from;
  }
  return undefined;
}

/** Whether a corner is well off square. */
const isSplayed = ({ frame, met }: FaceCorner): boolean =>
  Boolean(met && Math.abs(dot(frame.along, met.frame.along)) > 0.25);
