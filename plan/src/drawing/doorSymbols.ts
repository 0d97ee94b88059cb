import {
  advance,
  cross,
  doorKindOf,
  type DoorLeaf,
  doorLeaves,
  faceLineMm,
  pointOnWall,
  type Segment,
} from '../geometry';
import type { Cut } from '../layout';
import type { Point } from '../model';
import { linesPath, pathPoint } from './shapes';

export type Placement = Pick<Cut, 'frame' | 'opening'>;

/** A sliding door hangs this far off the wall's face, and is drawn this share open. */
const SLIDING_OFF_FACE_MM = 40;
const SLIDING_OPEN_SHARE = 0.35;
const SLIDING_ARROW_MM = 70;
/** How far into the room the overhead tracks of a garage door are drawn. */
const GARAGE_TRACK_MM = 900;

function arcPath({ hinge, shut, open, widthMm }: DoorLeaf): string {
  const arc = `A${widthMm} ${widthMm} 0 0 ${cross(open, shut) > 0 ? 1 : 0}`;
  return `M${pathPoint(advance(hinge, open, widthMm))}${arc} ${pathPoint(advance(hinge, shut, widthMm))}`;
}

/** Two panels, part folded. */
function foldedPanels({ hinge, shut, open, widthMm }: DoorLeaf): Segment[] {
  const knuckle = advance(advance(hinge, shut, widthMm / 2), open, (widthMm * Math.sqrt(3)) / 2);
  return [
    { from: hinge, to: knuckle },
    { from: knuckle, to: advance(hinge, shut, widthMm) },
  ];
}

/** A door as SVG paths. */
export interface DoorSymbol {
  readonly leaves: string;
  /** The arcs that they sweep, or the track that they run on. */
  readonly travel: string;
  /** What runs overhead. */
  readonly overhead: string;
}

const NO_DOOR: DoorSymbol = { leaves: '', travel: '', overhead: '' };

export function doorSymbolOf(placement: Placement): DoorSymbol {
  const { frame, opening } = placement;
  const { offsetMm, widthMm, swing = 'right' } = opening;
  const at = (alongMm: number, leftMm: number): Point => pointOnWall(frame, offsetMm + alongMm, leftMm);
  const line = (fromMm: number, toMm: number, leftMm: number): Segment => ({
    from: at(fromMm, leftMm),
    to: at(toMm, leftMm),
  });
  const middleMm = (frame.leftMm - frame.rightMm) / 2;
  const leaves = doorLeaves(placement);
  switch (doorKindOf(opening)) {
    case undefined:
      return NO_DOOR;
    case 'sliding': {
      // Measured from the jamb that it slides past.
      const on = (mm: number, outMm: number): Point =>
        at(opening.hinge === 'end' ? widthMm - mm : mm, faceLineMm(frame, swing, outMm));
      const openMm = widthMm * SLIDING_OPEN_SHARE;
      const panel = { from: on(-openMm, SLIDING_OFF_FACE_MM), to: on(widthMm - openMm, SLIDING_OFF_FACE_MM) };
      const arrowMm = SLIDING_OFF_FACE_MM + 1.5 * SLIDING_ARROW_MM;
      const tails = [
        on(widthMm / 2, arrowMm),
        ...[-0.7, 0.7].map((way) => on(SLIDING_ARROW_MM, arrowMm + way * SLIDING_ARROW_MM)),
      ];
      const arrow = tails.map((from) => ({ from, to: on(0, arrowMm) }));
      return { ...NO_DOOR, leaves: linesPath([panel]), travel: linesPath(arrow) };
    }
    case 'garage': {
      const [faceMm, endMm] = [faceLineMm(frame, swing), faceLineMm(frame, swing, GARAGE_TRACK_MM)];
      const tracks = [at(0, faceMm), at(0, endMm), at(widthMm, endMm), at(widthMm, faceMm)];
      const overhead = `M${tracks.map(pathPoint).join('L')}`;
      return { ...NO_DOOR, leaves: linesPath([line(0, widthMm, middleMm)]), overhead };
    }
    case 'folding': {
      const travel = linesPath([line(0, widthMm, faceLineMm(frame, swing))]);
      return { ...NO_DOOR, leaves: linesPath(leaves.flatMap(foldedPanels)), travel };
    }
    default: {
      const open = leaves.map((leaf) => ({ from: leaf.hinge, to: advance(leaf.hinge, leaf.open, leaf.widthMm) }));
      return { ...NO_DOOR, leaves: linesPath(open), travel: leaves.map(arcPath).join('') };
    }
  }
}

/** The whole symbol as one path, to mark a door. */
export const doorPath = (placement: Placement): string => Object.values(doorSymbolOf(placement)).join('');
