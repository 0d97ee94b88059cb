import { readFile } from 'node:fs/promises';
import { boxAround } from '@planner/plan/geometry';
import { layoutOf, roomOf } from '@planner/plan/layout';
import { AI_TIME_LIMIT_MS, refuse } from '@planner/plan/model';
import { isScaleRead, tracedStart } from '@planner/plan/photoDraft';
import type { Imaging } from '../../backend/src/imaging';

let imaging: Imaging | undefined;

export async function trace({ image }: { image: string }): Promise<object> {
  // Loaded only when asked for, as the other ops also run without WebAssembly.
  const { ImagingError, startImaging } = await import('../../backend/src/imaging');
  imaging ??= startImaging();
  try {
    const { bytes } = await imaging.admit(await readFile(image));
    const { underlay, ...plan } = await imaging.trace(bytes, AbortSignal.timeout(AI_TIME_LIMIT_MS));
    const { floors: [floor] = [], draft } = tracedStart({
      ...plan,
      designId: '',
      underlay: { ...underlay, imageUrl: '' },
    });
    const layout = layoutOf(floor);
    const named = layout.spaces.flatMap((space) => {
      const { minX, minY, maxX, maxY } = boxAround(space.outline);
      const name = roomOf(layout, space)?.name;
      return name ? { name, acrossMm: Math.round(maxX - minX), downMm: Math.round(maxY - minY) } : [];
    });
    return { rooms: layout.spaces.length, scaleRead: isScaleRead(draft), named };
  } catch (error) {
    if (error instanceof ImagingError) return refuse(error.message);
    throw error;
  }
}
