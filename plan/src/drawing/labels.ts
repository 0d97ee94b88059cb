import { boxAround, boxesTouch, type Dimension, type Ring, type Segment } from '../geometry';
import { type Face, layoutOf, measuredFaces, spacesNear } from '../layout';
import { dimensionsOf, measurementOn } from '../measuring';
import type { Floor } from '../model';
import type { Storey } from '../storeys';
import { notePin, placesOfNote } from './callouts';
import { boxSeen, toPixels } from './camera';
import { type FaceLength, placedOnFace } from './faceLabels';
import { headroomLabelPlaces } from './headroomLabels';
import { boxOfLabel, type Labels, type LabelView, type LengthLabel, type TakePlace, type Tone } from './labelTypes';
import { dimensionLabel, overallLabels, placedAlong } from './lengthLabels';
import { placedInRoom } from './roomLabels';
import { TakenBoxes } from './TakenBoxes';

/** What must show, whatever else has to make way. */
export interface Emphasis {
  readonly tones?: ReadonlyMap<Face, Tone>;
  readonly measures?: readonly Dimension[];
  /** Leaves out the walls' own lengths, so that the measures stand alone. */
  readonly hidesPlain?: boolean;
  /** The typed distance or diagonal that `measures` shows already. */
  readonly openMeasurementId?: string;
  readonly showsOverall?: boolean;
  /** The floor in its building, to label its headroom. */
  readonly storey?: Storey;
  /** The outlines of the walls that a change takes out, for the rooms' names to keep off. */
  readonly removedWalls?: readonly Ring[];
  /** The pixels that other labels hold. These labels are added to it. */
  readonly taken?: TakenBoxes;
}

const SHORTEST_LABELLED_PX = 20;
const PIN_CLEARANCE_PX = 4;
/** The box round a slanting line is wider than this, and would leave a room's name nowhere to go. */
const WIDEST_LINE_MM = 1000;
/** More than this on one screen would be neither readable nor quick to draw. */
const MOST_LABELS = 160;

/** The labels that fit at this scale without touching, typed lengths before others. The rest appear closer in. */
export function labelsOf(floor: Floor, view: LabelView, emphasis: Emphasis = {}): Labels {
  const { tones, measures = [], hidesPlain, openMeasurementId, showsOverall, storey, removedWalls = [] } = emphasis;
  const layout = layoutOf(floor);
  const seen = boxSeen(view.camera, view.frame);
  const taken = emphasis.taken ?? new TakenBoxes();
  const take: TakePlace = (label) => {
    const box = boxOfLabel(label, 1);
    return boxesTouch(box, view.frame) && taken.take(box);
  };
  function placeEach<T, Label>(subjects: readonly T[], placed: (subject: T) => Label | undefined): Label[] {
    const labels: Label[] = [];
    for (let i = 0; i < subjects.length && taken.count < (view.mostLabels ?? MOST_LABELS); i++) {
      const label = placed(subjects[i]);
      if (label) labels.push(label);
    }
    return labels;
  }
  const shortestMm = hidesPlain ? Infinity : SHORTEST_LABELLED_PX / view.camera.pxPerMm;
  const { minX, minY, maxX, maxY } = seen;
  const isSeen = ({ from, to }: Segment): boolean =>
    (from.x <= maxX || to.x <= maxX) &&
    (from.x >= minX || to.x >= minX) &&
    (from.y <= maxY || to.y <= maxY) &&
    (from.y >= minY || to.y >= minY);
  const lengthOf = (face: Face, tone: Tone): FaceLength => ({ face, tone, typedMm: measurementOn(layout, face)?.mm });
  const onFace = (length: FaceLength): LengthLabel | undefined => placedOnFace(layout, length, view, take);

  const stressed = placeEach([...(tones ?? [])], ([face, tone]) =>
    isSeen(face) ? onFace(lengthOf(face, tone)) : undefined,
  );
  const asked = placeEach(measures, (measure) => [dimensionLabel(measure, view)].find(take));
  const notes = (floor.notes ?? []).filter((note) => boxesTouch(boxAround([note]), seen));
  for (const note of notes) taken.take(boxAround([toPixels(view.camera, note)], PIN_CLEARANCE_PX));
  const wells = storey?.wells ?? [];
  const spans = dimensionsOf(layout);
  const lines = [...removedWalls, ...spans.map(({ from, to }) => [from, to])]
    .map((points) => boxAround(points))
    .filter((box) => Math.min(box.maxX - box.minX, box.maxY - box.minY) <= WIDEST_LINE_MM);
  const rooms = placeEach(spacesNear(layout)(seen), (space) =>
    placedInRoom(layout, space, { wells, lines }, view, take),
  );
  const callouts = notes.map((note) => [...placesOfNote(note, view)].find(take) ?? notePin(note, view));
  const overall = showsOverall && !hidesPlain && layout.spaces.length > 0 ? overallLabels(layout, view) : [];
  const across = spans
    .filter((span) => span.measurement.id !== openMeasurementId && span.measurement.mm >= shortestMm && isSeen(span))
    .map(({ from, to, measurement }) => {
      const typed = { from, to, lengthMm: measurement.mm, isMeasured: true, alongWall: measurement.kind === 'length' };
      return { ...dimensionLabel(typed, view, 'plain'), measurement };
    });
  const free = placeEach([...overall, ...across], (label) => placedAlong(label, take));
  const faces = measuredFaces(layout)
    .filter((face) => face.lengthMm >= shortestMm && isSeen(face) && !tones?.has(face))
    .sort((a, b) => b.lengthMm - a.lengthMm)
    .map((face) => lengthOf(face, 'plain'));
  const typedFirst = [...faces.filter(({ typedMm }) => typedMm), ...faces.filter(({ typedMm }) => !typedMm)];
  const plain = placeEach(typedFirst, onFace);
  const heights = storey && !hidesPlain ? headroomLabelPlaces(storey, rooms, view) : [];
  const headroom = placeEach(heights, (places) => places.find(take));
  return { lengths: [...headroom, ...plain, ...free, ...asked, ...stressed], rooms, callouts };
}
