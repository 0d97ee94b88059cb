import { boxAround, boxesTouch, type Dimension, type Segment } from '../geometry';
import { type Face, layoutOf, measuredFaces, spacesNear } from '../layout';
import { dimensionsOf, measurementOn } from '../measuring';
import type { Floor } from '../model';
import type { Storey } from '../storeys';
import { notePin, placesOfNote } from './callouts';
import { boxSeen, toPixels } from './camera';
import { headroomLabelPlaces } from './headroomLabels';
import { type LabelBox, type Labels, type LabelView, type LengthLabel, outlineOfLabel, type Tone } from './labelTypes';
import { dimensionLabel, overallLabels, placesOnFace, slidAlong } from './lengthLabels';
import { placesInRoom } from './roomLabels';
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
  /** The pixels that other labels hold. These labels are added to it. */
  readonly taken?: TakenBoxes;
}

const SHORTEST_LABELLED_PX = 20;
const PIN_CLEARANCE_PX = 4;
/** More than this on one screen would be neither readable nor quick to draw. */
const MOST_LABELS = 160;

/** The labels that fit at this scale without touching, typed lengths before others. The rest appear closer in. */
export function labelsOf(floor: Floor, view: LabelView, emphasis: Emphasis = {}): Labels {
  const { tones, measures = [], hidesPlain, openMeasurementId, showsOverall, storey } = emphasis;
  const layout = layoutOf(floor);
  const seen = boxSeen(view.camera, view.frame);
  const taken = emphasis.taken ?? new TakenBoxes();
  function place<T extends LabelBox>(places: Iterable<T>): T[] {
    if (taken.count >= (view.mostLabels ?? MOST_LABELS)) return [];
    for (const label of places) {
      const box = boxAround(outlineOfLabel(label, 1));
      if (boxesTouch(box, view.frame) && taken.take(box)) return [label];
    }
    return [];
  }
  const isLegible = ({ from, to }: Segment, lengthMm: number): boolean =>
    !hidesPlain && lengthMm * view.camera.pxPerMm >= SHORTEST_LABELLED_PX && boxesTouch(boxAround([from, to]), seen);
  const onFace = (face: Face, tone: Tone): LengthLabel[] =>
    place(placesOnFace(layout, face, measurementOn(layout, face)?.mm, view, tone));

  const stressed = [...(tones ?? [])].flatMap(([face, tone]) => onFace(face, tone));
  const asked = measures.flatMap((measure) => place([dimensionLabel(measure, view)]));
  const notes = (floor.notes ?? []).filter((note) => boxesTouch(boxAround([note]), seen));
  for (const note of notes) taken.take(boxAround([toPixels(view.camera, note)], PIN_CLEARANCE_PX));
  const rooms = spacesNear(layout)(seen).flatMap((space) => place(placesInRoom(layout, space, view)));
  const callouts = notes.map((note) => place(placesOfNote(note, view)).at(0) ?? notePin(note, view));
  const overall = showsOverall && !hidesPlain && layout.spaces.length > 0 ? overallLabels(layout, view) : [];
  const across = dimensionsOf(layout)
    .filter((span) => span.measurement.id !== openMeasurementId && isLegible(span, span.measurement.mm))
    .map(({ from, to, measurement }) => {
      const typed = { from, to, lengthMm: measurement.mm, isMeasured: true, alongWall: measurement.kind === 'length' };
      return { ...dimensionLabel(typed, view, 'plain'), measurement };
    });
  const free = [...overall, ...across].flatMap((label) => place(slidAlong(label)));
  const faces = measuredFaces(layout)
    .filter((face) => isLegible(face, face.lengthMm) && !tones?.has(face))
    .sort((a, b) => b.lengthMm - a.lengthMm);
  const typed = new Set(faces.filter((face) => measurementOn(layout, face)));
  const plain = [...typed, ...faces.filter((face) => !typed.has(face))].flatMap((face) => onFace(face, 'plain'));
  const headroom = storey && !hidesPlain ? headroomLabelPlaces(storey, rooms, view).flatMap(place) : [];
  return { lengths: [...headroom, ...plain, ...free, ...asked, ...stressed], rooms, callouts };
}
