// The equations of one solve. They are gathered wall by wall as the change spreads, so a large plan costs little more
// than a small one.
import { dot, faceLineMm, mmAlong, pointOnWall, type WallFrame } from '../geometry';
import { type Face, facesOfWall, type Layout, memoize, PARALLEL_SINE, type Space } from '../layout';
import type { Measurement } from '../model';
import { continuationsOf, crossWallsOf, isAcross, neighboursOf, openingsIn, sineBetween } from './contacts';
import { cornersOfFace, type FaceCorner } from './corners';
import { wholeSpaceOf } from './enclosures';
import { faceBeyondFeature, roleOfFace } from './features';
import { faceLimit, landingsBefore, lengthOfFace, slackMmOf, type SpanLimit, voidsBeside, wallLimits } from './limits';
import { clearanceLimits } from './clearances';
import { type WallLine, Lines, type Preset } from './lines';
import { type CornerPlace, locate, type Located, measurementsOfWall, quantityOf, targetMmOf } from './located';
import { type Hemmed, openingLimits, openingsOfRun } from './openingPlaces';
import { type Run, runsOf, vertexAtJoint } from './runs';
import { type Joint, ownJointsOf, pieceAt, tiltOf } from './pieces';
import { isFlush, type Tip, tipsOf } from './tips';
import { gapTo, type LineFunction, vertexOf, vertexOfTip } from './quantities';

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
  readonly focus?: CornerPlace;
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

/** Most walls only run on flush and meet walls of one direction. Their lines keep them joined, with no equation. */
const joinsPlainly = (layout: Layout, frame: WallFrame): boolean =>
  crossWallsOf(layout, frame).every((other, _, all) => !isAcross(other, all[0])) &&
  continuationsOf(layout, frame).every(
    (next) => isFlush(next) && sineBetween(frame, next.other) <= PARALLEL_SINE && tiltOf(frame) === tiltOf(next.other),
  );

export class System {
  readonly lines: Lines;
  /** The walls whose equations have been gathered. */
  readonly walls = new Set<WallFrame>();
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

  private readonly seen = new Set<Measurement | Face | WallLine>();
  private readonly knownLimits: SpanLimit[] = [];
  /** Most attempts fail on their equations, so the limits of these are not gathered until they are asked for. */
  private readonly unlimited = { walls: [] as WallFrame[], faces: [] as Face[], spaces: [] as (Space | null)[] };
  /** Of the corner that is furthest from square. */
  private mostCosine = 0;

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
    const most = 4 * this.walls.size;
    for (const frame of this.walls) if (this.walls.size < most) this.addAround(frame);
  }

  /** The walls that one will become, each with its openings. */
  readonly partsOf = memoize((frame: WallFrame): readonly { run: Run; openings: Hemmed[] }[] =>
    runsOf(this.lines, frame).map((run) => ({
      run,
      openings: openingsOfRun(this.lines, run, this.problem.measurements),
    })),
  );

  private gatherLimits(): void {
    const { lines, knownLimits, unlimited } = this;
    for (const frame of unlimited.walls.splice(0)) {
      if (openingsIn(lines.layout, frame).length > 0) {
        for (const { run, openings } of this.partsOf(frame)) knownLimits.push(...openingLimits(run, openings));
      }
      knownLimits.push(...wallLimits(lines, frame));
      for (const other of neighboursOf(lines.layout, frame)) {
        if (isAcross(frame, other))
          this.mostCosine = Math.max(this.mostCosine, Math.abs(dot(frame.along, other.along)));
      }
    }
    for (const space of unlimited.spaces.splice(0)) knownLimits.push(...clearanceLimits(lines, space));
  }

  /** The limits that the lines could break by moving this far. */
  limitsAtRisk(movedMm = this.lines.furthestMoveMm()): SpanLimit[] {
    if (movedMm === 0) return [];
    this.gatherLimits();
    const { lines, knownLimits, unlimited } = this;
    // Each end of a span moves with two lines, and further than they do where they meet at a slant.
    const reachMm = 3 * movedMm * Math.sqrt((1 + this.mostCosine) / (1 - this.mostCosine));
    for (const face of unlimited.faces.splice(0)) {
      if (slackMmOf(face) > reachMm) unlimited.faces.push(face);
      else knownLimits.push(faceLimit(lines, face));
    }
    return knownLimits.filter(({ quantity, crampedMm }) => quantity.restMm - crampedMm <= reachMm);
  }

  addAround(frame: WallFrame): void {
    this.addWall(frame);
    for (const other of neighboursOf(this.problem.layout, frame)) this.addWall(other);
  }

  private addWall(frame: WallFrame): void {
    if (this.walls.has(frame)) return;
    this.walls.add(frame);
    this.unlimited.walls.push(frame);
    const { layout, measurements } = this.problem;
    measurementsOfWall(measurements, frame.wall.id).forEach((measurement) => this.addMeasurement(measurement));
    facesOfWall(layout, frame.wall.id).forEach((face) => this.addFace(face));
    const isPlain = joinsPlainly(layout, frame);
    if (!isPlain || this.freedoms.isParted) ownJointsOf(layout, frame).forEach((joint) => this.addJoint(joint));
    if (!isPlain) Object.values(tipsOf(layout, frame)).forEach((tip) => this.addTip(tip));
    voidsBeside(this.lines, frame).forEach(({ width, limits }) => {
      this.features.push(unchanged(width));
      this.knownLimits.push(...limits);
    });
  }

  private addTip(tip: Tip): void {
    const { lines } = this;
    const { across, at } = tip;
    for (let i = 1; i < across.length; i++) {
      if (!isAcross(across[i], across[0])) continue;
      const surface = lines.surfaceOn(pieceAt(lines.layout, across[i], at), at);
      this.joins.push(unchanged(gapTo(surface, vertexOfTip(lines, tip))));
    }
    if (!tip.next || isFlush(tip.next)) return;
    for (const { limit, isLevel } of landingsBefore(lines, tip)) {
      this.knownLimits.push(limit);
      if (isLevel) this.features.push(unchanged(limit.quantity));
    }
  }

  private addJoint(joint: Joint): void {
    if (this.lines.isRigid(joint) || this.freedoms.steps?.has(joint)) return;
    const { a, b, at, through } = joint;
    const point = through ? pointOnWall(a.frame, mmAlong(a.frame, at), faceLineMm(a.frame, through.side)) : at;
    const vertex = vertexAtJoint(this.lines, joint, point);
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
    const space = wholeSpaceOf(face);
    if (!this.spaces.has(space)) this.unlimited.spaces.push(space);
    this.spaces.add(space);
    if (!space && layout.frames.get(face.walls[0].wallId)?.wall.body) return;

    const { lines } = this;
    this.unlimited.faces.push(face);
    if (space && keepsSize?.(space)) this.keptSizes.push(unchanged(lengthOfFace(lines, face)));
    const beyond = space && faceBeyondFeature(layout, face, space);
    if (beyond) {
      const { along } = vertexOf(lines, cornersOfFace(layout, face).to);
      this.planes.push(unchanged(gapTo(along, vertexOf(lines, beyond))));
    }
    const role = roleOfFace(layout, face);
    if (role !== 'plain') (role === 'flank' ? this.flanks : this.features).push(unchanged(lengthOfFace(lines, face)));
  }
}
