import { unbroken } from '../drawing';
import { boxAround, directionTo, doorKindOf, faceLineMm, mmAlong, pointOnWall, stretchOf } from '../geometry';
import {
  type Cut,
  cutsOf,
  type Face,
  facesOnSide,
  isIndoors,
  type Layout,
  measuredFaces,
  roomOf,
  type Space,
  spaceAt,
} from '../layout';
import { measurementOn, openingMeasurement } from '../measuring';
import { type Opening, OPENING_NAMES, type Point, SIDES, type Units } from '../model';
import { fullHeightOf, spacesUnder, type Storey } from '../storeys';
import { formatArea, formatLength, formatSmallLength } from '../units';
import type { RoomNumbers } from './roomKey';
import type { PrintedTable } from './tables';

/** Openings whose middles are this near in y are numbered as one row, from the left. */
const ROW_MM = 500;

const middleOf = ({ frame, opening }: Cut): Point => pointOnWall(frame, opening.offsetMm + opening.widthMm / 2);

/** D1, D2… for doors and doorways, and W1, W2… for windows, counted on through the floors. */
export function openingMarks(layouts: readonly Layout[]): Map<Cut, string>[] {
  const counts = { D: 0, W: 0 };
  const rowOf = (cut: Cut): number => Math.round(middleOf(cut).y / ROW_MM);
  return layouts.map((layout) => {
    const cuts = [...cutsOf(layout)].sort(
      (a, b) => rowOf(a) - rowOf(b) || middleOf(a).x - middleOf(b).x || middleOf(a).y - middleOf(b).y,
    );
    const marksOf = (letter: 'D' | 'W'): [Cut, string][] =>
      cuts
        .filter(({ opening }) => (opening.type === 'window') === (letter === 'W'))
        .map((cut) => [cut, `${letter}${++counts[letter]}`]);
    return new Map([...marksOf('D'), ...marksOf('W')]);
  });
}

function kindOf(opening: Opening): string {
  const kind = doorKindOf(opening);
  return kind ? `${kind[0].toUpperCase()}${kind.slice(1)} door` : OPENING_NAMES[opening.type];
}

function endCalled({ x, y }: Point): string {
  if (Math.abs(x) >= Math.abs(y)) return x < 0 ? 'left' : 'right';
  return y < 0 ? 'top' : 'bottom';
}

/** From a corner to the opening's nearer edge: the distance that was typed, or else the shortest one indoors. */
function positionOf(layout: Layout, { frame, opening }: Cut): { mm: number; face: Face; end: string } | undefined {
  const { offsetMm, widthMm } = opening;
  const gaps = SIDES.flatMap((side) => facesOnSide(layout, frame.wall.id, side)).flatMap((face) => {
    const { fromMm, toMm } = stretchOf(frame, face);
    if (offsetMm + widthMm / 2 < fromMm || offsetMm + widthMm / 2 > toMm) return [];
    const [start, end] = [face.from, face.to].map((corner) => mmAlong(frame, corner)).sort((a, b) => a - b);
    return [
      { face, mm: offsetMm - start, end: endCalled(directionTo(frame.to, frame.from)) },
      { face, mm: end - offsetMm - widthMm, end: endCalled(frame.along) },
    ].filter(({ mm }) => mm > -1);
  });
  const typedMm = openingMeasurement(layout.floor, opening.id)?.mm;
  const indoorsFirst = (a: { face: Face }, b: { face: Face }): number => Number(!a.face.space) - Number(!b.face.space);
  const best =
    typedMm === undefined
      ? gaps.sort((a, b) => indoorsFirst(a, b) || a.mm - b.mm).at(0)
      : gaps.sort((a, b) => Math.abs(a.mm - typedMm) - Math.abs(b.mm - typedMm)).at(0);
  return best && { ...best, mm: typedMm ?? Math.max(0, best.mm) };
}

/** Clockwise, from the face that starts nearest to the room's top left. */
function clockwise(space: Space, faces: readonly Face[]): Face[] {
  // A room's faces run anticlockwise.
  const turned = [...faces].reverse();
  const { minX, minY } = boxAround(space.outline);
  const awayMm = turned.map(({ to }) => Math.hypot(to.x - minX, to.y - minY));
  const first = awayMm.indexOf(Math.min(...awayMm));
  return [...turned.slice(first), ...turned.slice(0, first)];
}

/** The doors and windows, rooms and notes of one floor. A table with no rows is left out. */
export function schedulesOf(
  storey: Storey,
  marks: ReadonlyMap<Cut, string>,
  numbers: RoomNumbers,
  units: Units,
): PrintedTable[] {
  const { layout, floor } = storey;
  const length = (mm: number): string => unbroken(formatLength(mm, units));
  const size = (mm: number): string => formatSmallLength(mm, units);
  const nameOf = (space: Space): string => {
    const [name, number] = [roomOf(layout, space)?.name, numbers.get(space)];
    if (number) return name ? `${number} ${name}` : `Room ${number}`;
    return name ?? `Room of ${unbroken(formatArea(space.areaMm2, units))}`;
  };
  const placeAt = (point: Point): string | undefined => {
    const space = spaceAt(layout, point);
    return space ? nameOf(space) : isIndoors(layout, point) ? undefined : 'Outside';
  };

  const openings = [...marks].map(([cut, mark]) => {
    const { frame, opening } = cut;
    const middleMm = opening.offsetMm + opening.widthMm / 2;
    const places = SIDES.flatMap((side) => placeAt(pointOnWall(frame, middleMm, faceLineMm(frame, side, 20))) ?? []);
    const position = positionOf(layout, cut);
    const room = position?.face.space ? `of ${nameOf(position.face.space)}` : 'outside';
    return [
      mark,
      kindOf(opening),
      size(opening.widthMm),
      size(opening.heightMm),
      opening.sillMm > 0 ? size(opening.sillMm) : '',
      places.sort((a, b) => Number(a === 'Outside') - Number(b === 'Outside')).join(' / '),
      position ? `${size(position.mm)} from the ${position.end} corner ${room}` : '',
    ];
  });

  const facesBySpace = new Map<Space | null, Face[]>();
  for (const face of measuredFaces(layout)) {
    if (!facesBySpace.get(face.space)?.push(face)) facesBySpace.set(face.space, [face]);
  }
  const slopes = (floor.slopes ?? []).map((slope) => ({ ...slope, spaces: spacesUnder(storey, slope) }));
  const rooms = layout.spaces.map((space) => {
    const lowsMm = new Set(slopes.filter(({ spaces }) => spaces.includes(space)).map(({ lowMm }) => lowMm));
    const sloping = lowsMm.size > 0 ? `, sloping to ${[...lowsMm].map(length).join(' and ')}` : '';
    const faces = clockwise(space, facesBySpace.get(space) ?? []);
    return [
      nameOf(space),
      formatArea(space.areaMm2, units),
      formatLength(fullHeightOf(storey, space), units) + sloping,
      faces.map((face) => length(measurementOn(layout, face)?.mm ?? face.lengthMm)).join(', '),
    ];
  });

  const tables: PrintedTable[] = [
    {
      title: 'Doors and windows',
      headings: ['Mark', 'Kind', 'Width', 'Height', 'Sill', 'Between', 'Position of nearer edge'],
      widthShares: [0.06, 0.11, 0.085, 0.085, 0.085, 0.235, 0.34],
      rows: openings,
    },
    {
      title: 'Rooms',
      headings: ['Room', 'Area', 'Ceiling', 'Walls, clockwise from the top left corner'],
      widthShares: [0.22, 0.1, 0.17, 0.51],
      rows: rooms.sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true })),
    },
    {
      title: 'Notes',
      headings: ['Place', 'Note'],
      widthShares: [0.22, 0.78],
      rows: (floor.notes ?? []).map((note) => [placeAt(note) ?? 'On a wall', note.text]),
    },
  ];
  return tables.filter(({ rows }) => rows.length > 0);
}
