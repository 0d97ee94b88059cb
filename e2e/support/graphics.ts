import type { BrowserContext } from '@playwright/test';
import type { PerspectiveCamera, Scene, WebGLRenderer } from 'three';

/** What a page has drawn, as seen from outside the app. */
export interface Graphics {
  renderer?: WebGLRenderer;
  scene?: Scene;
  camera?: PerspectiveCamera;
  renders: number;
  endedFrames: number;
}

declare global {
  var graphics: Graphics;
}

const MISSING_FROM_EXPO_GL = [
  'clientWaitSync',
  'compressedTexImage2D',
  'compressedTexImage3D',
  'compressedTexSubImage2D',
  'compressedTexSubImage3D',
  'deleteSync',
  'fenceSync',
  'getActiveUniformBlockParameter',
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getRenderbufferParameter',
  'getSyncParameter',
  'getTexParameter',
  'getUniform',
  'getVertexAttrib',
  'getVertexAttribOffset',
  'isSync',
  'renderbufferStorageMultisample',
  'waitSync',
];

/** Makes WebGL as strict as expo-gl is on a phone, and watches three through the hook that it has for its devtools. */
export async function watchGraphics(context: BrowserContext): Promise<void> {
  await context.addInitScript((missing) => {
    const seen: Graphics = (globalThis.graphics = { renders: 0, endedFrames: 0 });
    for (const name of missing) {
      Object.assign(WebGL2RenderingContext.prototype, {
        [name]: () => {
          console.error(`expo-gl has no ${name}.`);
          throw new Error(`expo-gl has no ${name}.`);
        },
      });
    }
    Object.defineProperty(WebGL2RenderingContext.prototype, 'endFrameEXP', {
      get: () => () => seen.endedFrames++,
      set: () => undefined,
    });

    const devtools = new EventTarget();
    devtools.addEventListener('observe', (event) => {
      const renderer = (event as CustomEvent).detail;
      if (!renderer.isWebGLRenderer) return;
      const { render } = renderer;
      renderer.render = (scene: Scene, camera: PerspectiveCamera) => {
        render.call(renderer, scene, camera);
        Object.assign(seen, { renderer, scene, camera, renders: seen.renders + 1 });
      };
    });
    Object.assign(globalThis, { __THREE_DEVTOOLS__: devtools });
  }, MISSING_FROM_EXPO_GL);
}
