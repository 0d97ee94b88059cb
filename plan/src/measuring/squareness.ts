import { dot } from '../geometry';
import type { Layout, Space } from '../layout';
import { cornersOfFace } from './corners';
import { facesOfSpace } from './enclosures';
import { locate, measurementsOfWall } from './located';
import { tiltOf } from './pieces';

/**
 * How much wider measurements have made a room at one end than at the other. It is 0 for a room with a typed diagonal
 * or angle, whose shape is meant.
 */
export function outOfSquareMm(layout: Layout, space: Space): number {
  const faces = facesOfSpace(layout, space.whole ?? space);
  const corners = faces.map((face) => cornersOfFace(layout, face).from);
  if (corners.every(({ frame }) => frame.wall.drawnDeg === undefined)) return 0;
  const isShaped = faces
    .flatMap(({ walls }) => walls.flatMap(({ wallId }) => measurementsOfWall(layout.floor.measurements, wallId)))
    .some(
      (each) =>
        (each.kind === 'angle' || each.kind === 'diagonal') &&
        locate(layout, each)?.corners.some(({ face }) => faces.includes(face)),
    );
  if (isShaped) return 0;
  let mostMm = 0;
  for (const a of corners) {
    for (const b of corners.filter(({ inward }) => dot(inward, a.inward) < -0.9)) {
      const spread = 2 * Math.sin(Math.abs(tiltOf(a.frame) - tiltOf(b.frame)) / 2);
      mostMm = Math.max(mostMm, spread * Math.min(a.face.lengthMm, b.face.lengthMm));
    }
  }
  return Math.round(mostMm);
}
