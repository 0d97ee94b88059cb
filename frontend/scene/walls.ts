import {
  advance,
  boxAround,
  directionTo,
  distance,
  edgesOf,
  leftOf,
  openingOutline,
  rayDistanceMm,
  type Segment,
} from '@planner/plan/geometry';
import { ROUNDING_MM, solidsWithout, subtract } from '@planner/plan/layout';
import { type Facade, FLAT } from './facades';
import { CEILING, JOINERY, WALL_TOP } from './finishes';
import { addThreshold } from './floors';
import { addLevelRings } from './levels';
import { type MeshBuilder, METRES_PER_MM } from './MeshBuilder';
import { holesIn, type Panel, panelsAround } from './panels';
import { OVERRUN_MM, type Site, type Void } from './site';

/** How far from a corner its shade is taken to start where the corner is not an inside one, so that none shows. */
const UNSHADED_M = 3;
const BEHIND_MM = ROUNDING_MM + 0.5;

/**
 * Panels side by side on one facade. Each side of a panel has a vertex wherever a neighbour's edge meets it, or the
 * seam between them would sparkle.
 */
function addPanels(mesh: MeshBuilder, facade: Facade, panels: readonly Panel[]): void {
  const { from, along, lit, lengthMm, start, end, finish } = facade;
  const startM = UNSHADED_M * (1 - start.depth) ** 3;
  const endM = UNSHADED_M * (1 - end.depth) ** 3;
  const vertexAt = (alongMm: number, heightMm: number): number =>
    mesh.vertex(
      from.x + along.x * alongMm,
      from.y + along.y * alongMm,
      heightMm,
      startM + alongMm * METRES_PER_MM,
      endM + (lengthMm - alongMm) * METRES_PER_MM,
      finish.tiledWalls ? 1 : 0,
    );
  const seamsAt = (alongMm: number, { bottomMm, topMm }: Panel): number[] =>
    panels
      .filter(({ fromMm, toMm }) => fromMm === alongMm || toMm === alongMm)
      .flatMap((other) => [other.bottomMm, other.topMm])
      .filter((mm) => mm > bottomMm && mm < topMm)
      .sort((a, b) => a - b);

  mesh.facing(lit.y, -lit.x, 0);
  mesh.paint(finish.wall);
  for (const panel of panels) {
    let atStart = vertexAt(panel.fromMm, panel.bottomMm);
    let atEnd = vertexAt(panel.toMm, panel.bottomMm);
    const isAlone = panels.length === 1;
    for (const heightMm of isAlone ? [panel.topMm] : [...seamsAt(panel.fromMm, panel), panel.topMm]) {
      mesh.triangle(atEnd, atStart, (atStart = vertexAt(panel.fromMm, heightMm)));
    }
    for (const heightMm of isAlone ? [panel.topMm] : [...seamsAt(panel.toMm, panel), panel.topMm]) {
      mesh.triangle(atEnd, atStart, (atEnd = vertexAt(panel.toMm, heightMm)));
    }
  }
}

export function addFacade({ meshes, ceilingHeightMm }: Site, facade: Facade): void {
  const whole = { fromMm: 0, toMm: facade.lengthMm, bottomMm: -OVERRUN_MM, topMm: ceilingHeightMm + OVERRUN_MM };
  addPanels(meshes.walls, facade, panelsAround(whole, facade.holes));
}

/** The stretches of a line that lie in masonry, as distances along it. */
function buriedStretches(site: Site, { from, to }: Segment): [fromMm: number, toMm: number][] {
  const along = directionTo(from, to);
  const lengthMm = distance(from, to);
  const crossingsMm = site
    .masonry()
    .edgesIn(boxAround([from, to]))
    .map((edge) => rayDistanceMm(from, along, edge))
    .filter((mm) => mm > BEHIND_MM && mm < lengthMm - BEHIND_MM)
    .sort((a, b) => a - b);
  return [...crossingsMm, lengthMm]
    .map((toMm, i): [number, number] => [i ? crossingsMm[i - 1] : 0, toMm])
    .filter(([fromMm, toMm]) => site.masonry().covers(advance(from, along, (fromMm + toMm) / 2)));
}

/** The masonry that an opening lays bare at its sides: its jambs, and any wall that runs on behind it. */
function addReveals(site: Site, cut: Void): void {
  for (const { from: to, to: from } of edgesOf(cut.outline)) {
    const along = directionTo(from, to);
    const inwards = leftOf(along);
    const behind = { from: advance(from, inwards, -BEHIND_MM), to: advance(to, inwards, -BEHIND_MM) };
    const stretches = buriedStretches(site, behind);
    if (stretches.length === 0) continue;
    // Where two openings share a jamb, the earlier one draws it.
    const holes = [
      ...holesIn(site, behind).filter((hole) => hole.cut !== cut),
      ...holesIn(site, { from, to }).filter((hole) => hole.cut.order < cut.order),
    ];
    const finish = { flooring: 'boards', wall: JOINERY } as const;
    const reveal = { from, to, along, lit: along, lengthMm: distance(from, to), start: FLAT, end: FLAT, holes, finish };
    for (const [fromMm, toMm] of stretches) {
      addPanels(
        site.meshes.walls,
        reveal,
        panelsAround({ fromMm, toMm, bottomMm: cut.bottomMm, topMm: cut.topMm }, holes),
      );
    }
  }
}

/** An opening's head and sill, less what other openings have taken of them or have drawn already. */
function addHeadAndSill(site: Site, cut: Void): void {
  const { meshes, ceilingHeightMm } = site;
  const others = site.voidsNear(boxAround(cut.outline)).filter((other) => other !== cut);
  const outlineOf = ({ frame, opening }: Void): Void['outline'] => openingOutline(frame, opening, ROUNDING_MM);
  const less = (takes: (other: Void) => boolean): Void['outline'][] => {
    const taken = others.filter(takes).map(outlineOf);
    return taken.length > 0 ? subtract([outlineOf(cut)], taken) : [outlineOf(cut)];
  };
  const head = less(
    ({ bottomMm, topMm, order }) =>
      bottomMm <= cut.topMm && (topMm > cut.topMm || (topMm === cut.topMm && order < cut.order)),
  );
  const sill = less(
    ({ bottomMm, topMm, order }) =>
      topMm >= cut.bottomMm && (bottomMm < cut.bottomMm || (bottomMm === cut.bottomMm && order < cut.order)),
  );

  meshes.ceilings.paint(CEILING);
  addLevelRings(meshes.ceilings, head, Math.min(cut.topMm, ceilingHeightMm), -1);
  meshes.wallTops.paint(JOINERY);
  if (cut.bottomMm > 0) addLevelRings(meshes.wallTops, sill, cut.bottomMm, 1);
  else addThreshold(site, sill);
}

export function addLining(site: Site, cut: Void): void {
  addReveals(site, cut);
  addHeadAndSill(site, cut);
}

export function addWallTops({ layout, voids, ceilingHeightMm, meshes }: Site): void {
  const fullHeight = voids.filter(({ topMm }) => topMm > ceilingHeightMm);
  meshes.wallTops.paint(WALL_TOP);
  addLevelRings(meshes.wallTops, solidsWithout(layout, fullHeight), ceilingHeightMm + OVERRUN_MM, 1);
}
