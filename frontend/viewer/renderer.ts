import { type ExpoWebGLRenderingContext, type GLSnapshot, GLView } from 'expo-gl';
import Renderer from 'expo-three/build/Renderer';
import { Platform } from 'react-native';
import type { Camera, Scene } from 'three';

export interface SceneRenderer {
  /** Starts the scene's shaders compiling. Its meshes may still be empty. */
  prepare(scene: Scene, camera: Camera): void;
  /** False if it is not ready yet, and should be asked again. */
  render(scene: Scene, camera: Camera): boolean;
  /** Draws a frame for a picture file, in place of the screen. */
  snapshot(scene: Scene, camera: Camera): Promise<GLSnapshot>;
  dispose(): void;
}

/** three's types leave this out. Where a driver cannot tell, `isReady` answers true and the first frame waits. */
interface CompilingProgram {
  readonly program: WebGLProgram;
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
  // three's own check fetches three logs for each program, and waits for each.
  renderer.debug.checkShaderErrors = false;
  // Asked with the first texture, this would wait for all that had been sent before it.
  renderer.capabilities.getMaxAnisotropy();
  const prepared = new WeakSet<Scene>();
  let isCompiling = false;

  /** Drawing would compile the shaders one by one and wait for each. Asked for together, they compile side by side. */
  function prepare(scene: Scene, camera: Camera): void {
    if (prepared.has(scene)) return;
    prepared.add(scene);
    renderer.compile(scene, camera);
    gl.flush();
    isCompiling = true;
  }

  function areShadersReady(): boolean {
    if (!isCompiling) return true;
    const programs = renderer.info.programs as unknown as CompilingProgram[];
    if (!programs.every((each) => each.isReady())) return false;
    isCompiling = false;
    // A lost context answers null, and is no failure.
    if (programs.some(({ program }) => gl.getProgramParameter(program, gl.LINK_STATUS) === false)) onFailure();
    return true;
  }

  return {
    prepare,
    render(scene, camera) {
      // expo-gl queues frames without limit, so a slow phone would fall ever further behind the thumbs. This waits for
      // the last one. On iOS it would also wait for as long as the app is not in front.
      try {
        prepare(scene, camera);
        if (!areShadersReady()) return false;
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
