import { unbroken } from '../drawing';
import { advance, boxAround, distance, dot, type WallFrame } from '../geometry';
import { facesOnSide, framesNear, isIndoors, type Layout, spaceAt } from '../layout';
import { isOutsideWall, thicknessMeasurement } from '../measuring';
import { type Point, SIDES, type Units } from '../model';
import { formatLength, formatSmallLength } from '../units';
import { type CalloutPlacer, type CalloutTarget, targetOnWall } from './CalloutPlacer';

const SHARES_ALONG = [0.25, 0.75, 0.5, 0.1, 0.9, 0.38, 0.62];
/** A wall that carries on from another within about 30° needs no callout of its own. */
const IN_LINE_COSINE = 0.86;

/** Points on the wall's faces, off its openings and any chimney breast, the outdoor ones first. */
function targetsOn(layout: Layout, frame: WallFrame): CalloutTarget[] {
  const openings = layout.floor.openings.filter(({ wallId }) => wallId === frame.wall.id);
  const beside = ({ point, toward }: CalloutTarget): Point => advance(point, toward, 10);
  const isOpenFloor = (point: Point): boolean => !isIndoors(layout, point) || Boolean(spaceAt(layout, point));
  const isBare = (mm: number): boolean => SIDES.every((side) => isOpenFloor(beside(targetOnWall(frame, mm, side))));
  const solidMm = SHARES_ALONG.map((share) => share * frame.lengthMm).filter(
    (mm) => !openings.some(({ offsetMm, widthMm }) => mm > offsetMm && mm < offsetMm + widthMm) && isBare(mm),
  );
  const targets = (solidMm.length > 0 ? solidMm : [0]).flatMap((mm) =>
    SIDES.map((side) => targetOnWall(frame, mm, side)),
  );
  return [
    ...targets.filter((target) => !isIndoors(layout, beside(target))),
    ...targets.filter((target) => spaceAt(layout, beside(target))),
  ];
}

/** A side of a chimney breast or a duct shows one face only, and its thickness means nothing on site. A wall that
 * bounds no room is in the layout as one face along its line, but shows both. */
const showsBothFaces = (layout: Layout, { wall }: WallFrame): boolean =>
  !wall.body || SIDES.every((side) => facesOnSide(layout, wall.id, side).length > 0);

function carriesOn(a: WallFrame, b: WallFrame): boolean {
  const gapsMm = [a.from, a.to].flatMap((end) => [distance(end, b.from), distance(end, b.to)]);
  return Math.abs(dot(a.along, b.along)) > IN_LINE_COSINE && Math.min(...gapsMm) <= a.wall.thicknessMm;
}

/**
 * Marks the longest wall of the usual outside and inside thicknesses, every wall that differs, and low walls with their
 * height. Answers with the sentence that covers the rest.
 */
export function markThicknesses(layout: Layout, units: Units, placer: CalloutPlacer): string {
  const frames = [...layout.frames.values()]
    .filter((frame) => showsBothFaces(layout, frame))
    .sort((a, b) => b.lengthMm - a.lengthMm);
  const thicknessOf = ({ wall }: WallFrame): string =>
    formatSmallLength(thicknessMeasurement(layout.floor, wall.id)?.mm ?? wall.thicknessMm, units);
  const textOf = (frame: WallFrame): string => {
    const { heightMm } = frame.wall;
    return `${thicknessOf(frame)} wall${heightMm ? `, ${unbroken(formatLength(heightMm, units))} high` : ''}`;
  };
  const mark = (frame: WallFrame): boolean => placer.place(textOf(frame), 'plain', targetsOn(layout, frame));

  const covered = new Set<WallFrame>();
  const usual = ['outside', 'inside'].flatMap((kind) => {
    const ofKind = frames.filter((each) => !each.wall.heightMm && isOutsideWall(layout, each) === (kind === 'outside'));
    const lengthsMm = new Map<string, number>();
    for (const frame of ofKind) {
      lengthsMm.set(thicknessOf(frame), (lengthsMm.get(thicknessOf(frame)) ?? 0) + frame.lengthMm);
    }
    const [thickness] = [...lengthsMm].sort((a, b) => b[1] - a[1]).at(0) ?? [];
    const alike = ofKind.filter((frame) => thicknessOf(frame) === thickness);
    for (const frame of alike) covered.add(frame);
    return thickness ? [{ phrase: `${kind} walls ${thickness}`, alike }] : [];
  });

  const marked = new Set<WallFrame>();
  const follows = (frame: WallFrame): boolean =>
    framesNear(layout)(boxAround([frame.from, frame.to], frame.wall.thicknessMm)).some(
      (other) => marked.has(other) && textOf(other) === textOf(frame) && carriesOn(frame, other),
    );
  const others = frames.filter((frame) => !covered.has(frame));
  for (const frame of others) if (follows(frame) || mark(frame)) marked.add(frame);
  for (const { alike } of usual) alike.slice(0, 3).some(mark);

  if (usual.length === 0) return '';
  const unmarked = [
    ...new Set(
      others
        .filter((frame) => !marked.has(frame))
        .sort((a, b) => a.wall.thicknessMm - b.wall.thicknessMm)
        .map(thicknessOf),
    ),
  ];
  const exceptions =
    unmarked.length > 0
      ? ` Some walls of ${[...new Set([unmarked[0], unmarked.at(-1)])].join(' to ')} had no room for a mark.`
      : '';
  return `Thickness, unless marked: ${usual.map(({ phrase }) => phrase).join(', ')}.${exceptions}`;
}
