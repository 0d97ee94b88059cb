import { readFile } from 'node:fs/promises';
import { layoutOf } from '@planner/plan/layout';
import { AI_TIME_LIMIT_MS, emptyFloor, refuse } from '@planner/plan/model';
import type { Imaging } from '../../backend/src/imaging';

let imaging: Imaging | undefined;

export async function trace({ image }: { image: string }): Promise<object> {
  // Loaded only when asked for, as the other ops also run without WebAssembly.
  const { ImagingError, startImaging } = await import('../../backend/src/imaging');
  imaging ??= startImaging();
  try {
    const { bytes } = await imaging.admit(await readFile(image));
    const { walls, openings } = await imaging.trace(bytes, AbortSignal.timeout(AI_TIME_LIMIT_MS));
    return { rooms: layoutOf({ ...emptyFloor(), walls, openings }).spaces.length };
  } catch (error) {
    if (error instanceof ImagingError) return refuse(error.message);
    throw error;
  }
}
