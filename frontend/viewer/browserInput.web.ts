import type * as OnPhone from './browserInput';
import { type Keys, STILL } from './WalkController';

const ZOOM_PER_WHEEL_PX = 0.0015;

// Keys are known by their place, so that WASD has the same shape on any layout.
const KEYS: Record<string, Partial<Keys> | undefined> = {
  KeyW: { y: -1 },
  KeyS: { y: 1 },
  KeyA: { x: -1 },
  KeyD: { x: 1 },
  ArrowUp: { y: -1 },
  ArrowDown: { y: 1 },
  ArrowLeft: { turn: -1 },
  ArrowRight: { turn: 1 },
};

export const listenToBrowser: typeof OnPhone.listenToBrowser = (session) => {
  const held = new Set<string>();
  const total = (axis: keyof Keys): number =>
    Math.sign([...held].reduce((sum, code) => sum + (KEYS[code]?.[axis] ?? 0), 0));
  const steer = (): void =>
    session.steer((walker) => (walker.keys = { x: total('x'), y: total('y'), turn: total('turn') }));
  const listening = new AbortController();
  const listen = <Type extends keyof WindowEventMap>(
    type: Type,
    listener: (event: WindowEventMap[Type]) => void,
  ): void => window.addEventListener(type, listener, { signal: listening.signal, capture: true, passive: false });

  listen('keydown', (event) => {
    if (!KEYS[event.code] || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    held.add(event.code);
    steer();
  });
  listen('keyup', ({ code }) => held.delete(code) && steer());
  listen('blur', ({ target }) => {
    if (target !== window) return;
    held.clear();
    steer();
  });
  listen('wheel', ({ deltaY }) => session.pinch(Math.exp(-deltaY * ZOOM_PER_WHEEL_PX), STILL));
  // Chrome takes a quick drag for a fling even where nothing scrolls, and then swallows the next tap to stop it.
  listen('touchmove', (event) => {
    if (event.cancelable && event.target instanceof Element && event.target.getAttribute('role') === 'img')
      event.preventDefault();
  });
  return () => listening.abort();
};
