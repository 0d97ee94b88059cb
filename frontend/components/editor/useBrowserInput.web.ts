import { useEffect } from 'react';
import { moveView, redrawView } from '@/editor/viewport';
import type { UseBrowserInput } from './useBrowserInput';

const ZOOM_PER_PX = 0.002;
/** A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps. */
const PINCH_ZOOM_PER_PX = 0.01;
const PX_PER_LINE = 16;
const REST_AFTER_MS = 120;

/**
 * Left to itself, a browser takes a quick stroke for a fling and swallows the next tap, and follows a tap with a click
 * on whatever that tap has just opened under the finger.
 */
const keepFromBrowser = (event: TouchEvent): void => event.preventDefault();

/** react-native-web would look for a responder to each of these among all the views round the canvas. */
const TOUCH_EVENTS = ['touchstart', 'touchmove', 'touchend', 'touchcancel', 'pointermove'];
const keepFromViews = (event: Event): void => event.stopPropagation();

/** The wheel zooms about the pointer, and touches are the canvas's alone. */
export const useBrowserInput: UseBrowserInput = (surface, viewport) => {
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
      resting = setTimeout(() => redrawView(viewport), REST_AFTER_MS);
    }
    element.addEventListener('wheel', zoom, { passive: false });
    element.addEventListener('touchstart', keepFromBrowser, { passive: false });
    for (const name of TOUCH_EVENTS) element.addEventListener(name, keepFromViews, { passive: true });
    return () => {
      for (const name of TOUCH_EVENTS) element.removeEventListener(name, keepFromViews);
      element.removeEventListener('touchstart', keepFromBrowser);
      element.removeEventListener('wheel', zoom);
      clearTimeout(resting);
    };
  }, [surface, viewport]);
};
