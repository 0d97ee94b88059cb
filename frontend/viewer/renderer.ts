import { type ExpoWebGLRenderingContext, type GLSnapshot, GLView } from 'expo-gl';
import Renderer from 'expo-three/build/Renderer';
import { Platform } from 'react-native';
import type { Camera, Scene } from 'three';

export interface SceneRenderer {
  /** False if it is not ready yet, and should be asked again. */
  render(scene: Scene, camera: Camera): boolean;
  /** Draws a frame for a picture file, in place of the screen. */
  snapshot(scene: Scene, camera: Camera): Promise<GLSnapshot>;
  dispose(): void;
}

/** three's types leave this out. Where a driver cannot tell, it answers true and the first frame waits. */
interface CompilingProgram {
  isReady(): boolean;
}

/** Older Expo Go builds derive their WebGL 2 context from WebGL 1's class, and three refuses it on sight of that. */
function rendererOn(gl: ExpoWebGLRenderingContext): Renderer {
  const { WebGLRenderingContext } = globalThis;
  Object.assign(globalThis, { WebGLRenderingContext: undefined });
  try {
    return new Renderer({ gl, width: gl.drawingBufferWidth, height: gl.drawingBufferHeight });
  } finally {
    Object.assign(globalThis, { WebGLRenderingContext });
  }
}

export function createRenderer(gl: ExpoWebGLRenderingContext, onFailure: () => void): SceneRenderer {
  const renderer = rendererOn(gl);
  renderer.debug.onShaderError = onFailure;
  const compiled = new WeakSet<Scene>();

  /** Drawing would compile the shaders one by one and wait for each. Asked for together, they compile side by side. */
  function isReadyFor(scene: Scene, camera: Camera): boolean {
    if (compiled.has(scene))
      return (renderer.info.programs as unknown as CompilingProgram[]).every((each) => each.isReady());
    compiled.add(scene);
    renderer.compile(scene, camera);
    return false;
  }

  return {
    render(scene, camera) {
      // expo-gl queues frames without limit, so a slow phone would fall ever further behind the thumbs. This waits for
      // the last one. On iOS it would also wait for as long as the app is not in front.
      try {
        if (!isReadyFor(scene, camera)) return false;
        if (Platform.OS === 'android') gl.flushEXP();
        renderer.render(scene, camera);
        gl.endFrameEXP();
      } catch {
        onFailure();
      }
      return true;
    },
    snapshot(scene, camera) {
      // It is read before the frame ends, since a buffer that has been shown may be cleared.
      renderer.render(scene, camera);
      return GLView.takeSnapshotAsync(gl, { format: 'png' });
    },
    dispose: () => renderer.dispose(),
  };
}
