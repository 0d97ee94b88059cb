// The unknowns. Pieces that run on from one another make one line, which can shift, tilt and thicken.
import { distance, dot, leftOf, midpoint, pointOnWall, type WallFrame } from '../geometry';
import type { Layout } from '../layout';
import type { Point } from '../model';
import { type Joint, jointsOf, type Piece, pieceAt } from './pieces';
import { type Tip, tipBeyond } from './tips';

export class WallLine {
  /** To its left. */
  offsetMm = 0;
  /** Added to the thickness, half on each side. */
  growthMm = 0;
  /** Clockwise about the origin, in radians. */
  tilt = 0;
  cos = 1;
  sin = 0;

  /** A line with no pieces stands across a wall's free end, and says where that end is. */
  constructor(
    readonly origin: Point,
    readonly left: Point,
    readonly lengthMm: number,
    readonly pieces: readonly Piece[],
    readonly tip?: Tip,
  ) {}

  turnTo(tilt: number): void {
    this.tilt = tilt;
    this.cos = Math.cos(tilt);
    this.sin = Math.sin(tilt);
  }

  get hasMoved(): boolean {
    return Math.abs(this.offsetMm) + Math.abs(this.growthMm) + 10_000 * Math.abs(this.tilt) > 0.02;
  }
}

/** What a typed thickness does to a wall before anything is solved: its middle shifts left, and it grows about that. */
export interface Preset {
  readonly shiftMm: number;
  readonly growthMm: number;
}

/** A piece's place in a line. It has no line until the solve needs to move it, which most pieces never do. */
export interface Member {
  readonly piece?: Piece;
  line?: WallLine;
}

/** A straight edge that moves with a piece, such as a face or a wall's own line. */
export interface LineSurface {
  readonly member: Member;
  /** Where it is before the solve: a point on it, and its normal. */
  readonly through: Point;
  readonly normal: Point;
  /** How far it goes along its normal for the preset, and for a millimetre of growth. */
  readonly presetMm: number;
  readonly perGrowth: number;
}

const NO_PRESETS: ReadonlyMap<WallFrame, Preset> = new Map();

/** One way of grouping the pieces into lines, with the lines' present values. */
export class Lines {
  readonly all: WallLine[] = [];
  private readonly members = new Map<Piece | Tip, Member>();
  private readonly linedWalls = new Set<WallFrame>();

  constructor(
    readonly layout: Layout,
    readonly isParted: (joint: Joint) => boolean = () => false,
    readonly presets = NO_PRESETS,
  ) {}

  isRigid(joint: Joint): boolean {
    return joint.isStraight && !this.isParted(joint);
  }

  mayMove(frame: WallFrame): boolean {
    return this.linedWalls.has(frame) || this.presets.has(frame);
  }

  /** Puts every line back where it was. */
  reset(): void {
    for (const line of this.all) {
      line.offsetMm = line.growthMm = 0;
      line.turnTo(0);
    }
  }

  /** No face has moved further than this. */
  furthestMoveMm(): number {
    let [lineMm, presetMm] = [0, 0];
    for (const { offsetMm, growthMm, tilt, lengthMm } of this.all) {
      lineMm = Math.max(lineMm, Math.abs(offsetMm) + Math.abs(growthMm) + Math.abs(tilt) * lengthMm);
    }
    for (const { shiftMm, growthMm } of this.presets.values()) {
      presetMm = Math.max(presetMm, Math.abs(shiftMm) + Math.abs(growthMm));
    }
    return lineMm + presetMm;
  }

  memberOf(piece: Piece): Member {
    let member = this.members.get(piece);
    if (!member) this.members.set(piece, (member = { piece }));
    return member;
  }

  lineOf({ piece, line }: Member): WallLine {
    if (line || !piece) return line as WallLine;
    const run = new Set([piece]);
    for (const each of run) {
      for (const joint of jointsOf(this.layout, each)) if (this.isRigid(joint)) run.add(joint.a).add(joint.b);
    }
    const { along, left } = piece.frame;
    let [first, last] = [pointOnWall(piece.frame, piece.fromMm), pointOnWall(piece.frame, piece.toMm)];
    for (const { frame, fromMm, toMm } of run) {
      for (const end of [pointOnWall(frame, fromMm), pointOnWall(frame, toMm)]) {
        if (dot(end, along) < dot(first, along)) first = end;
        if (dot(end, along) > dot(last, along)) last = end;
      }
    }
    const made = new WallLine(midpoint(first, last), left, distance(first, last), [...run]);
    for (const each of run) {
      this.memberOf(each).line = made;
      this.linedWalls.add(each.frame);
    }
    this.all.push(made);
    return made;
  }

  /** The edge through a point that runs with a piece. `along` may correct the wall's direction for rounding. */
  surfaceOn(piece: Piece, through: Point, along = piece.frame.along): LineSurface {
    const { frame } = piece;
    const { from, left, wall } = frame;
    const normal = along === frame.along ? left : leftOf(along);
    const hand = normal.x * left.x + normal.y * left.y < 0 ? -1 : 1;
    const depthMm = (through.x - from.x) * left.x + (through.y - from.y) * left.y + frame.rightMm;
    const share = depthMm < 0 ? -0.5 : depthMm > wall.thicknessMm ? 0.5 : depthMm / wall.thicknessMm - 0.5;
    const preset = this.presets.get(frame);
    const presetMm = preset ? hand * (preset.shiftMm + preset.growthMm * share) : 0;
    return { member: this.memberOf(piece), through, normal, presetMm, perGrowth: hand * share };
  }

  /** The edge through a point that moves as a wall's end does: with the wall across it, or else by itself. */
  surfaceAcross(tip: Tip, through: Point): LineSurface {
    const beyond = tip.across.length === 0 ? tipBeyond(this.layout, tip) : undefined;
    const leader = beyond && (beyond.across.length > 0 || beyond.frame.wall.id < tip.frame.wall.id) ? beyond : tip;
    const [guide] = leader.across;
    if (guide) return this.surfaceOn(pieceAt(this.layout, guide, leader.at), through);
    let member = this.members.get(leader);
    if (!member) {
      const line = new WallLine(leader.at, leader.outward, 0, [], leader);
      this.members.set(leader, (member = { line }));
      this.all.push(line);
    }
    return { member, through, normal: leader.outward, presetMm: 0, perGrowth: 0 };
  }
}
