import type { PageSize } from '@planner/plan/printing';

/** For browsers only. */
export function blankCanvas({ widthPx, heightPx }: PageSize): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width: widthPx, height: heightPx });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser could not draw the plan.');
  return context;
}
