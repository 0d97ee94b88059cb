import { clamp, rounded, times } from '../geometry';
import { type Floor, SLOPE_REACH_MM } from '../model';

/** Dividers and slopes scale with the walls. Furniture and stairs move with them and keep their sizes. */
export function scaleParts(floor: Floor, factor: number): Floor {
  const mm = (value: number): number => Math.round(value * factor) + 0;
  const dividers = floor.dividers?.map((line) => ({
    ...line,
    x1: mm(line.x1),
    y1: mm(line.y1),
    x2: mm(line.x2),
    y2: mm(line.y2),
  }));
  const slopes = floor.slopes?.map((slope) => ({
    ...slope,
    reachMm: clamp(mm(slope.reachMm), SLOPE_REACH_MM.min, SLOPE_REACH_MM.max),
  }));
  const stairs = floor.stairs?.map((stair) => ({ ...stair, ...rounded(times(stair, factor)) }));
  const items = floor.items.map((item) => ({ ...item, ...rounded(times(item, factor)) }));
  const rooms = floor.rooms.map((room) => ({
    ...room,
    ...(room.anchor && { anchor: rounded(times(room.anchor, factor)) }),
    areaMm2: Math.round(room.areaMm2 * factor ** 2),
  }));
  const notes = floor.notes?.map((note) => ({ ...note, ...rounded(times(note, factor)) }));
  return {
    ...floor,
    rooms,
    items,
    ...(dividers && { dividers }),
    ...(slopes && { slopes }),
    ...(stairs && { stairs }),
    ...(notes && { notes }),
  };
}
