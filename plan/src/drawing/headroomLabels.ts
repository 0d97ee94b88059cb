import { advance, directionTo, distance, headingDeg, midpoint, plus } from '../geometry';
import type { Point } from '../model';
import { lowZonesOf, type Storey, USABLE_HEIGHT_MM, usableAreaMm2 } from '../storeys';
import { formatArea, formatLength } from '../units';
import { toPixels } from './camera';
import { type LabelView, LENGTH_FONT_PX, type LengthLabel, type RoomLabel, textWidthPx } from './labelTypes';

const HEIGHT_PX = 14;
const PADDING_PX = 8;
/** Where a label may stand along its line, as shares of the line from its middle. */
const SHARES_ALONG = [0, -0.3, 0.3];

const noteAt = (text: string, centre: Point, angleDeg: number): LengthLabel => ({
  text,
  centre,
  angleDeg,
  widthPx: textWidthPx(text, LENGTH_FONT_PX) + PADDING_PX,
  heightPx: HEIGHT_PX,
  tone: 'plain',
  isMeasured: false,
  lines: [],
});

/** For each headroom line and each room that has low parts, the places where its label may go, best first. */
export function headroomLabelPlaces(storey: Storey, rooms: readonly RoomLabel[], view: LabelView): LengthLabel[][] {
  const { camera, units } = view;
  const areas = rooms.flatMap(({ space, centre, angleDeg, heightPx }) => {
    const areaMm2 = usableAreaMm2(storey, space);
    if (areaMm2 === undefined || angleDeg !== 0) return [];
    const text = `${formatArea(areaMm2, units)} above ${formatLength(USABLE_HEIGHT_MM, units)}`;
    const offsetPx = (heightPx + HEIGHT_PX) / 2 + 3;
    const note = (y: number): LengthLabel => noteAt(text, plus(centre, { x: 0, y }), 0);
    return note(0).widthPx < Math.sqrt(space.areaMm2) * camera.pxPerMm ? [[note(offsetPx), note(-offsetPx)]] : [];
  });
  const heights = lowZonesOf(storey).flatMap(({ heightMm, contours }) =>
    contours.map((contour) => {
      const [from, to] = [toPixels(camera, contour.from), toPixels(camera, contour.to)];
      const along = directionTo(from, to);
      const text = `${formatLength(heightMm, units)} high`;
      // Text reads from the left or from below.
      const angleDeg = ((headingDeg(along) + 455) % 180) - 95;
      return SHARES_ALONG.map((share) =>
        noteAt(text, advance(midpoint(from, to), along, share * distance(from, to)), angleDeg),
      ).filter(({ widthPx }) => widthPx < distance(from, to));
    }),
  );
  return [...areas, ...heights];
}
