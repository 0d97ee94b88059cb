import { useEffect } from 'react';
import { moveView, restView } from '@/editor/viewport';
import type { UseWheel } from './useWheel';

const ZOOM_PER_PX = 0.002;
/** A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps. */
const PINCH_ZOOM_PER_PX = 0.01;
const PX_PER_LINE = 16;
const REST_AFTER_MS = 120;

/** Zooms about the pointer. */
export const useWheel: UseWheel = (surface, viewport) => {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    let resting: ReturnType<typeof setTimeout>;
    function zoom(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pointer = { x: event.clientX - left, y: event.clientY - top };
      const turnedPx = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PX_PER_LINE);
      moveView(viewport, pointer, pointer, Math.exp(-turnedPx * (event.ctrlKey ? PINCH_ZOOM_PER_PX : ZOOM_PER_PX)));
      clearTimeout(resting);
      resting = setTimeout(() => restView(viewport), REST_AFTER_MS);
    }
    element.addEventListener('wheel', zoom, { passive: false });
    return () => {
      element.removeEventListener('wheel', zoom);
      clearTimeout(resting);
    };
  }, [surface, viewport]);
};
