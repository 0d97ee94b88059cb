// The stand-alone Hermes is 0.12, with none of the globals that React Native and the app's entry provide.
declare const print: (line: string) => void;

if (typeof print === 'function') globalThis.console = { log: print, warn: print, error: print } as Console;

// The same ids on both engines.
let drawn = 0;
const getRandomValues = (bytes: Uint8Array): Uint8Array => {
  new DataView(bytes.buffer).setUint32(12, drawn++);
  return bytes;
};
Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues } });

// The Hermes in React Native has had this since 0.71.
// eslint-disable-next-line no-extend-native
Array.prototype.at ??= function at(this: unknown[], index: number) {
  return this[index < 0 ? index + this.length : index];
};

// React Native's takes undefined, as a browser's does.
const { clearTimeout: clearTimer } = globalThis;
Object.assign(globalThis, { clearTimeout: (timer?: number) => timer !== undefined && clearTimer(timer) });

// The same time on both engines, which passes only in `runFrames`.
let nowMs = 0;
let nextFrame: FrameRequestCallback | undefined;
Date.now = () => Date.UTC(2030, 0, 1) + nowMs;
Object.defineProperty(globalThis, 'performance', { value: { now: () => nowMs } });
globalThis.requestAnimationFrame = (frame) => ((nextFrame = frame), 1);
globalThis.cancelAnimationFrame = () => (nextFrame = undefined);

export function runFrames(count: number): void {
  for (let done = 0; done < count; done++) {
    const frame = nextFrame;
    nextFrame = undefined;
    nowMs += 16;
    frame?.(nowMs);
  }
}
