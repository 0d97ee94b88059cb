// What the builder's drawing adds to the labels that the Editor shows.
import {
  calloutAt,
  type Labels,
  labelsOf,
  type LabelView,
  type LengthLabel,
  outlineOfLabel,
  type RoomLabel,
  TakenBoxes,
  toPixels,
  unbroken,
} from '../drawing';
import { boxAround, directionTo, faceLineMm, leftOf, midpoint, pointOnWall, type Segment } from '../geometry';
import { type Cut, isIndoors, labelPoint, type Layout, measuredFaces, otherSide } from '../layout';
import { measurementOn } from '../measuring';
import { fullHeightOf, type Storey } from '../storeys';
import { formatLength, formatSmallLength } from '../units';
import { CalloutPlacer, type CalloutTarget, targetOnWall } from './CalloutPlacer';
import { overallLabel } from './overallDimensions';
import type { PrintedFloor } from './printedFloor';
import { numberSmallRooms, type RoomNumbers } from './roomKey';
import { markThicknesses } from './wallThicknesses';

export interface Annotations {
  readonly labels: Labels;
  /** The overall dimensions' lines, in pixels. */
  readonly lines: readonly Segment[];
  readonly roomNumbers: RoomNumbers;
  /** Sentences that say how to read the plan. */
  readonly legend: readonly string[];
}

/** A face that is shorter than this on paper cannot be pointed at. Its length is in the room schedule. */
const SHORTEST_CALLED_OUT_PX = 6;
const LENGTH_GAP_PX = 26;
/** The middle of a room is kept this clear of marks, for its label. */
const ROOM_MIDDLE_PX = 9;
const DOWN = { x: 0, y: 1 };

/** A door's mark goes behind its swing and a window's indoors, which leaves the outside for lengths. */
function targetsOf(layout: Layout, { frame, opening }: Cut): CalloutTarget[] {
  const middleMm = opening.offsetMm + opening.widthMm / 2;
  const indoors = isIndoors(layout, pointOnWall(frame, middleMm, faceLineMm(frame, 'left', 10))) ? 'left' : 'right';
  const side = opening.type === 'door' && opening.swing ? otherSide(opening.swing) : indoors;
  return [targetOnWall(frame, middleMm, side), targetOnWall(frame, middleMm, otherSide(side))];
}

function markCeilings(storey: Storey, { units }: LabelView, placer: CalloutPlacer): void {
  const { layout, floor, ceilingMm } = storey;
  for (const { wallId, side, lowMm, reachMm } of floor.slopes ?? []) {
    const frame = layout.frames.get(wallId);
    if (!frame) continue;
    const [low, reach] = [lowMm, reachMm].map((mm) => unbroken(formatLength(mm, units)));
    const text = `Ceiling ${low} at this wall, and level from ${reach} out`;
    const targets = [0.5, 0.25, 0.75].map((share) => targetOnWall(frame, share * frame.lengthMm, side));
    placer.place(text, 'plain', targets);
  }
  for (const space of layout.spaces) {
    const heightMm = fullHeightOf(storey, space);
    if (heightMm === ceilingMm) continue;
    const middle = labelPoint(space);
    const points = [middle, ...space.outline.map((corner) => midpoint(middle, corner))];
    const targets = points.map((point) => ({ point, toward: DOWN }));
    placer.place(`Ceiling ${formatLength(heightMm, units)}`, 'plain', targets);
  }
}

function markStairs({ staircases }: Storey, { units }: LabelView, placer: CalloutPlacer): void {
  for (const { stair, treads, riseMm } of staircases) {
    const [rise, width] = [riseMm, stair.widthMm].map((mm) => unbroken(formatSmallLength(mm, units)));
    const targets = treads
      .slice(0, 4)
      .map(({ front, back }) => ({ point: midpoint(front.from, back.to), toward: DOWN }));
    placer.place(`Up ${treads.length} risers of ${rise}, ${width}${unbroken(' wide')}`, 'plain', targets);
  }
}

/** False if any mark found no place. */
function markOpenings(
  layout: Layout,
  marks: ReadonlyMap<Cut, string>,
  view: LabelView,
  placer: CalloutPlacer,
): boolean {
  const avoided = new TakenBoxes();
  for (const space of layout.spaces)
    avoided.take(boxAround([toPixels(view.camera, labelPoint(space))], ROOM_MIDDLE_PX));
  const missed = [...marks].filter(([cut, mark]) => {
    const tries = [{ avoided, mostGapPx: LENGTH_GAP_PX }, { mayCoverWalls: true }];
    return !tries.some((rules) => placer.place(mark, 'mark', targetsOf(layout, cut), rules));
  });
  return missed.length === 0;
}

/** The number of a room that has no label stands in its middle, or else points there. */
function placeNumbers(rooms: readonly RoomLabel[], placer: CalloutPlacer): RoomLabel[] {
  return rooms.filter((label) => {
    if (label.widthPx > 0) return true;
    const { widthPx, heightPx } = calloutAt(label.centre, label.text, 'plain');
    if (placer.taken.take(boxAround(outlineOfLabel({ ...label, widthPx, heightPx }, -2)))) return true;
    placer.place(label.text, 'plain', [{ point: labelPoint(label.space), toward: DOWN }]);
    return false;
  });
}

/** Points at the faces whose lengths found no place beside them. */
function markOtherLengths(layout: Layout, shown: readonly LengthLabel[], view: LabelView, placer: CalloutPlacer): void {
  const labelled = new Set(shown.map(({ face }) => face));
  const faces = measuredFaces(layout)
    .filter((face) => !labelled.has(face) && face.lengthMm * view.camera.pxPerMm >= SHORTEST_CALLED_OUT_PX)
    .sort((a, b) => b.lengthMm - a.lengthMm);
  for (const face of faces) {
    const typed = measurementOn(layout, face);
    const target = { point: midpoint(face.from, face.to), toward: leftOf(directionTo(face.from, face.to)) };
    const text = formatLength(typed?.mm ?? face.lengthMm, view.units);
    placer.place(text, typed ? 'measured' : 'plain', [target], { mostGapPx: LENGTH_GAP_PX });
  }
}

/** `marks` holds each opening's key to the schedule. */
export function annotationsOf(
  { storey, overall, removedWalls }: PrintedFloor,
  marks: ReadonlyMap<Cut, string>,
  view: LabelView,
): Annotations {
  const { layout } = storey;
  const placer = new CalloutPlacer(layout, view);
  const overallLabels = overall.map((dimension) => overallLabel(dimension, view.camera, view.units));
  const lines = overallLabels.flatMap((label) => label.lines);
  for (const label of overallLabels) placer.taken.take(boxAround(outlineOfLabel(label)));
  for (const label of overallLabels) placer.reserve(label.lines[0]);
  const hasAllMarks = markOpenings(layout, marks, view, placer);

  const {
    lengths,
    rooms: fitted,
    callouts = [],
  } = labelsOf(storey.floor, view, { storey, removedWalls, taken: placer.taken });
  const numbered = numberSmallRooms(layout, fitted, view);
  const rooms = placeNumbers(numbered.rooms, placer);
  markCeilings(storey, view, placer);
  markOtherLengths(layout, lengths, view, placer);
  const thicknesses = markThicknesses(layout, view.units, placer);
  markStairs(storey, view, placer);

  const legend = [
    'Room lengths run between inside faces.',
    lengths.some(({ isMeasured }) => isMeasured) &&
      'Those in bold were measured, and the rest follow from the drawing.',
    thicknesses,
    !hasAllMarks && 'Some doors and windows had no room for a mark: use larger paper.',
  ];
  return {
    labels: {
      lengths: [...lengths, ...overallLabels.map((label) => ({ ...label, lines: [] }))],
      rooms,
      callouts: [...callouts, ...placer.placed],
    },
    lines,
    roomNumbers: numbered.numbers,
    legend: legend.flatMap((sentence) => sentence || []),
  };
}
