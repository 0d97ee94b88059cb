// The lines that a disagreement can be spread over.
import type { WeightedEquation } from './fit';
import type { Lines, Member, WallLine } from './lines';
import type { Piece } from './pieces';
import { arcBetween } from './quantities';
import type { Equation, JointEquation, System } from './System';

export const EQUATION_WEIGHTS = { joint: 100_000, measurement: 2_000, loose: 2 };
/** In a plan larger than any home, a disagreement is spread over only so many pieces of wall, the nearest first. */
const LARGE_PLAN = { walls: 250, pieces: 40 };
const KINK_RADIUS_MM = 3_000;

const weighted = ({ quantity, targetMm }: Equation, kind: keyof typeof EQUATION_WEIGHTS): WeightedEquation => ({
  quantity,
  targetMm,
  weight: EQUATION_WEIGHTS[kind],
  isMeasured: kind === 'measurement',
});

/** A room's face stays flat. An outdoor one may bend, but stays flush. */
function weightedJoint(lines: Lines, equation: JointEquation): WeightedEquation[] {
  const { a, b, at, through } = equation.joint;
  const kink = arcBetween(lines.surfaceOn(a, at), lines.surfaceOn(b, at), 0, KINK_RADIUS_MM);
  return [
    weighted(equation, through ? 'joint' : 'loose'),
    weighted({ quantity: kink, targetMm: 0 }, through?.face.space ? 'joint' : 'loose'),
  ];
}

/** Equations that tie these members' lines together. */
interface Tie {
  readonly members: Member[];
  readonly equations: readonly WeightedEquation[];
}

/** The lines that the missed equations depend on, those that these are tied to, and so on; and all their equations. */
export function tiedLines(
  system: System,
  isMissed: (equation: Equation) => boolean,
): { free: Set<WallLine>; equations: WeightedEquation[] } {
  const { lines, measured, joins, keptSizes, parted } = system;
  const free = new Set<WallLine>();
  const missed = new Set([...measured, ...joins, ...keptSizes, ...parted].filter(isMissed));
  if (missed.size === 0) return { free, equations: [] };

  const taken = new Set<Tie>();
  const tiesOn = new Map<Piece | WallLine, Tie[]>();
  const notedCounts = new Map<readonly Equation[], number>();
  function noteNew<Kind extends Equation>(list: readonly Kind[], weigh: (each: Kind) => WeightedEquation[]): void {
    for (const equation of list.slice(notedCounts.get(list))) {
      const tie: Tie = { members: [], equations: weigh(equation) };
      equation.quantity.valueMm(({ member }) => {
        const part = member.piece ?? member.line;
        if (!part) return;
        tie.members.push(member);
        if (!tiesOn.get(part)?.push(tie)) tiesOn.set(part, [tie]);
      });
      if (missed.has(equation) || tie.members.some(({ line }) => line && free.has(line))) taken.add(tie);
    }
    notedCounts.set(list, list.length);
  }
  function noteAll(): void {
    noteNew(measured, (each) => [weighted(each, 'measurement')]);
    noteNew(joins, (each) => [weighted(each, 'joint')]);
    noteNew(keptSizes, (each) => [weighted(each, 'loose')]);
    noteNew(parted, (each) => weightedJoint(lines, each));
  }

  noteAll();
  const firstTies = new Set(taken);
  let sparePieces = lines.layout.frames.size > LARGE_PLAN.walls ? LARGE_PLAN.pieces : Infinity;
  // A Set's loop also visits what is added to it.
  for (const tie of taken) {
    for (const member of tie.members) {
      if (sparePieces <= 0 && !firstTies.has(tie)) break;
      const line = lines.lineOf(member);
      if (free.has(line)) continue;
      free.add(line);
      sparePieces -= line.pieces.length;
      for (const part of [line, ...line.pieces]) tiesOn.get(part)?.forEach((each) => taken.add(each));
      if (system.reach(line)) noteAll();
    }
  }
  return { free, equations: [...taken].flatMap(({ equations }) => equations) };
}
