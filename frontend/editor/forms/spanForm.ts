import { boxAround, distance, distanceToSegment, nearest } from '@planner/plan/geometry';
import { type Face, facesOf, faceWithKey, keyOfFace, type Layout, layoutOf, spaceAt } from '@planner/plan/layout';
import { type Between, between, endsOf, measure, type SpanEnd } from '@planner/plan/measuring';
import { isRefusal, type Measurement, type Point } from '@planner/plan/model';
import { facesShape } from '../overlay';
import { floorIn, type SpanSelection, type SpanEndKey } from '../state';
import type { Editor } from '../store';
import { mmIn, REACH_PX } from '../tools/tool';
import type { Field, Form } from './form';
import { keptAs, keyAfter } from './measuredFields';
import { measureRoom } from './measureRoomForm';

const CORNER_REACH_PX = 14;
/** Inside a room a wall reaches less far, so that a small room can still be tapped. */
const INDOOR_REACH_PX = 14;
/** A fingertip cannot tell apart two faces that are this near on screen. */
const DOUBT_PX = 5;
const FIELD_KEY = 'span';
const LABELS: Record<Between['kind'], string> = {
  distance: 'Distance',
  diagonal: 'Corner to corner',
  angle: 'Corner angle',
};

const keyOf = (layout: Layout, { face, end }: SpanEnd): SpanEndKey => ({ face: keyOfFace(layout, face), end });

const endsWithKeys = (layout: Layout, keys: readonly SpanEndKey[]): SpanEnd[] =>
  keys.flatMap((key) => {
    const face = faceWithKey(layout, key.face);
    return face ? { face, end: key.end } : [];
  });

/** What a tap may mean, likeliest first. */
function tapped(editor: Editor, layout: Layout, point: Point, kind: 'corner' | 'face', reachPx: number): SpanEnd[] {
  const awayMm = ({ face, end }: SpanEnd): number =>
    end ? distance(point, face[end]) : distanceToSegment(point, face);
  const ends = facesOf(layout)
    .flatMap((face: Face): SpanEnd[] =>
      kind === 'face'
        ? [{ face }]
        : [
            { face, end: 'from' },
            { face, end: 'to' },
          ],
    )
    .filter((end) => awayMm(end) <= mmIn(editor, reachPx))
    .sort((a, b) => awayMm(a) - awayMm(b));
  return ends.filter((end) => awayMm(end) <= awayMm(ends[0]) + mmIn(editor, DOUBT_PX));
}

function pickFirst(editor: Editor, layout: Layout, point: Point): void {
  const space = spaceAt(layout, point);
  const corners = tapped(editor, layout, point, 'corner', CORNER_REACH_PX);
  const ends = corners.length > 0 ? corners : tapped(editor, layout, point, 'face', space ? INDOOR_REACH_PX : REACH_PX);
  if (ends.length === 0 && space) measureRoom(editor, space);
  else editor.select({ kind: 'span', from: ends.map((end) => keyOf(layout, end)) });
}

/** Where a tap left doubt as to the side of a wall, the two ends that look at each other are meant. */
function pickSecond(editor: Editor, layout: Layout, firsts: readonly SpanEnd[], point: Point): void {
  const seconds = tapped(editor, layout, point, firsts[0].end ? 'corner' : 'face', REACH_PX);
  if (seconds.length === 0) return editor.select({ kind: 'span', from: [] });
  const pairs = firsts.flatMap((from) =>
    seconds.flatMap((to) => {
      const found = between(layout, from, to);
      return found ? { from, to, mm: found.tape ? found.value : Number(!from.face.space) } : [];
    }),
  );
  const pair = nearest(pairs, ({ mm }) => mm);
  if (pair) editor.select({ kind: 'span', from: [keyOf(layout, pair.from)], to: keyOf(layout, pair.to) });
  else editor.setEntry({ problem: 'Tap a wall that faces the first one, or that meets it at a corner.' });
}

export function openMeasurement(editor: Editor, measurement: Measurement): void {
  const layout = layoutOf(floorIn(editor.getState()));
  const [from, to] = endsOf(layout, measurement).map((end) => keyOf(layout, end));
  if (to) editor.select({ kind: 'span', from: [from], to }, FIELD_KEY);
}

function fieldOf(editor: Editor, found: Between, ends: readonly SpanEnd[]): Field {
  return {
    key: FIELD_KEY,
    label: LABELS[found.kind],
    quantity: found.kind === 'angle' ? 'angle' : 'length',
    value: found.value,
    ...keptAs(editor, found.measurement),
    apply(value) {
      const state = editor.getState();
      const solution = measure(floorIn(state), [found.readingOf(value)], state.units);
      if (isRefusal(solution)) return solution;
      const [from, to] = ends.map(({ face, end }) => ({ face: keyAfter(solution, face), end }));
      return editor.applySolution(solution, { selection: { kind: 'span', from: [from], to } });
    },
  };
}

function promptFor(first: SpanEnd | undefined): string {
  if (!first) return 'Tap a room to measure all its walls. Or tap two walls, or two corners, for what lies between.';
  return first.end ? 'Now tap the other corner.' : 'Now tap the other wall.';
}

/** Measures between two faces or two corners, which are tapped in turn. A third tap starts again. */
export function spanForm(editor: Editor, selection: SpanSelection): Form {
  const state = editor.getState();
  const layout = layoutOf(floorIn(state));
  const firsts = endsWithKeys(layout, selection.from);
  const ends = [...firsts.slice(0, 1), ...endsWithKeys(layout, selection.to ? [selection.to] : [])];
  const found = ends.length === 2 ? between(layout, ends[0], ends[1]) : undefined;
  const corners = ends.flatMap(({ face, end }) => (end ? face[end] : []));
  const faces = ends.flatMap(({ face, end }) => (end ? [] : face));
  const tape = found?.tape;
  const subject = tape ? [tape.from, tape.to] : faces.flatMap(({ from, to }) => [from, to]);
  const { problem } = state.entry;
  return {
    title: 'Measure',
    fields: found ? [fieldOf(editor, found, ends)] : [],
    note: found || problem ? undefined : promptFor(firsts.at(0)),
    caution: !found && problem ? { message: problem } : undefined,
    onTap: (point) =>
      firsts.length > 0 && !selection.to ? pickSecond(editor, layout, firsts, point) : pickFirst(editor, layout, point),
    overlay: {
      shapes: [facesShape(faces)],
      handles: corners,
      measures: tape && [{ ...tape, lengthMm: found.value, isMeasured: Boolean(found.measurement) }],
    },
    measurementId: found?.measurement?.id,
    // Until both ends are chosen the view stays as it is, since the next one may be anywhere.
    extent: found ? boxAround(subject) : undefined,
  };
}
