import {
  advance,
  clamp,
  directionTo,
  distance,
  dot,
  leftOf,
  midpoint,
  minus,
  ringContains,
  type Segment,
} from '@planner/plan/geometry';
import { spaceAt } from '@planner/plan/layout';
import { type Point, SIDES } from '@planner/plan/model';
import {
  ceilingHeightAt,
  soffitHeightAt,
  type Staircase,
  type StairSide,
  type Tread,
  treadAt,
} from '@planner/plan/storeys';
import type { Point3 } from '@planner/plan/walking';
import { besideLine } from './facets';
import { CEILING, finishOf, FLOOR_COLOURS, FLOORING, type Flooring, JOINERY } from './finishes';
import { METRES_PER_MM } from './MeshBuilder';
import { addRailings, type Railing } from './railings';
import type { SceneContext } from './sceneContext';

const NOSING = { proudMm: 20, thicknessMm: 32 };
/** Baked shade, without which a flight seen from above is one flat colour. */
const SHADE = { atFrontOfTread: 1.1, atBackOfTread: 0.66, atTopOfRiser: 0.84, nosing: 0.88 };
/** A wall this near to a stair's side takes the place of a railing. */
const BESIDE_MM = 60;

const at = ({ x, y }: Point, heightMm: number): Point3 => ({ x, y, heightMm });

/** The edge of a stair as seen from outside it: with the open side to its left. */
const outwards = ({ from, to, side, fromMm, toMm }: StairSide): StairSide =>
  side === 'left' ? { from, to, side, fromMm, toMm } : { from: to, to: from, side, fromMm: toMm, toMm: fromMm };

/** The walking surface, with its grain along the nosing. */
function addTreadTop({ meshes: { floors } }: SceneContext, tread: Tread, topMm: number, flooring: Flooring): void {
  const { front, outline } = tread;
  const across = directionTo(front.from, front.to);
  const depthOf = (point: Point): number => dot(minus(point, front.from), leftOf(across));
  const deepestMm = Math.max(...outline.map(depthOf));
  const vertexAt = (point: Point, heightMm: number, brightness: number): number => {
    floors.paint(FLOOR_COLOURS[flooring], brightness);
    const alongM = (dot(minus(point, front.from), across) + 7 * topMm) * METRES_PER_MM;
    const acrossM = (depthOf(point) + heightMm) * METRES_PER_MM;
    return floors.vertex(point.x, point.y, heightMm, alongM, acrossM, FLOORING[flooring]);
  };
  const onTop = (point: Point): number =>
    vertexAt(
      point,
      topMm,
      SHADE.atFrontOfTread + (SHADE.atBackOfTread - SHADE.atFrontOfTread) * clamp(depthOf(point) / deepestMm, 0, 1),
    );
  const nose = besideLine(front, -NOSING.proudMm);
  const lowMm = topMm - NOSING.thicknessMm;
  floors.facing(0, 0, 1);
  floors.fan([...outline].reverse().map(onTop));
  floors.fan([nose.from, nose.to, front.to, front.from].map(onTop));
  for (const [from, to] of [
    [front.from, nose.from],
    [nose.from, nose.to],
    [nose.to, front.to],
  ]) {
    floors.fan(
      [at(from, lowMm), at(to, lowMm), at(to, topMm), at(from, topMm)].map((corner) =>
        vertexAt(corner, corner.heightMm, SHADE.nosing),
      ),
    );
  }
}

/** The riser, the sides, the back and the soffit. */
function addTreadBody({ meshes: { stairs } }: SceneContext, staircase: Staircase, tread: Tread, topMm: number): void {
  const { front, back, outline } = tread;
  const middle = midpoint(midpoint(front.from, front.to), midpoint(back.from, back.to));
  // A hair inside, since a corner that the tread turns about has no direction of its own.
  const underAt = (point: Point): Point3 =>
    at(point, clamp(soffitHeightAt(staircase, tread, advance(point, directionTo(point, middle), 0.01)), 0, topMm));

  const footMm = tread.heightMm - staircase.riseMm;
  const downstairs = leftOf(directionTo(front.to, front.from));
  stairs.facing(downstairs.x, downstairs.y, 0);
  stairs.paint(JOINERY);
  const feet = [front.from, front.to].map(({ x, y }) => stairs.vertex(x, y, footMm));
  stairs.paint(JOINERY, SHADE.atTopOfRiser);
  stairs.fan([...feet, ...[front.to, front.from].map(({ x, y }) => stairs.vertex(x, y, topMm))]);

  stairs.paint(JOINERY, 0.96);
  for (const { from, to } of [...tread.sides.map(outwards), back] as Segment[]) {
    stairs.polygon([underAt(to), underAt(from), at(from, topMm), at(to, topMm)]);
  }
  stairs.paint(CEILING);
  stairs.polygon(outline.map(underAt));
}

/** Railings on the open sides. Beside a well they end in the ceiling, and the well's own take over above. */
function railingsOf(context: SceneContext, staircase: Staircase, hand: StairSide['side']): Railing[] {
  const { storey, holesInCeiling } = context;
  const { riseMm, treads } = staircase;
  const climbMm = treads[treads.length - 1].heightMm;
  const sides = staircase.sides.filter(({ side }) => side === hand).map(outwards);
  return (hand === 'left' ? sides : sides.reverse()).flatMap((side) => {
    const beside = besideLine(side, BESIDE_MM);
    const probe = midpoint(beside.from, beside.to);
    const near = besideLine(side, 1);
    if ([probe, midpoint(near.from, near.to)].some(context.masonry().covers) || distance(side.from, side.to) < 1)
      return [];
    const isUnderWell = holesInCeiling.some((hole) => ringContains(hole, probe));
    return {
      from: side.from,
      to: side.to,
      fromMm: Math.min(climbMm, side.fromMm + riseMm),
      toMm: Math.min(climbMm, side.toMm + riseMm),
      stringMm: 2 * riseMm,
      limitMm: isUnderWell ? Infinity : ceilingHeightAt(storey, probe),
      isSlim: treadAt(staircase, probe) !== undefined,
    };
  });
}

/** The stairs that rise from this floor, and the railings round the wells in it. */
export function addStairs(context: SceneContext): void {
  const { storey, layout, meshes } = context;
  // With no floor above, a stair ends at the ceiling.
  const limitMm = storey.isTop ? storey.ceilingMm : Infinity;
  for (const staircase of storey.staircases) {
    const { flooring } = finishOf(layout, spaceAt(layout, staircase.walkingLine[1]));
    for (const tread of staircase.treads.filter(({ heightMm }) => heightMm - staircase.riseMm < limitMm)) {
      const topMm = Math.min(limitMm, tread.heightMm);
      addTreadTop(context, tread, topMm, flooring === 'carpet' ? 'carpet' : 'plank');
      addTreadBody(context, staircase, tread, topMm);
    }
    for (const hand of SIDES) addRailings(meshes.railings, railingsOf(context, staircase, hand));
  }
  for (const { rails } of storey.wells) {
    const level = { fromMm: 0, toMm: 0, stringMm: 0, isSlim: false };
    addRailings(
      meshes.railings,
      rails.map((rail) => ({ ...rail, ...level, limitMm: storey.ceilingMm })),
    );
  }
}
