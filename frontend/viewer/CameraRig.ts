import { PerspectiveCamera } from 'three';
import type { Point } from '@planner/plan/model';
import type { Storey } from '@planner/plan/storeys';
import { aimCamera, type CameraView, type ScreenSize, viewBetween } from './camera';
import { type Orbit, type OrbitTarget, orbitView, pinchedOrbit, turnedOrbit } from './orbit';
import type { World } from './world';

const TRANSITION_S = 0.6;
/** Of a taller house, Orbit frames this much below the floor on show. */
const FRAMED_BELOW_MM = 6_000;

/** The camera: where Orbit holds it, and how it glides from one view to the next. */
export class CameraRig {
  readonly camera = new PerspectiveCamera();
  private transition?: { readonly from: CameraView; share: number };

  constructor(
    public orbit: Orbit,
    public viewport: ScreenSize,
    private readonly reducesMotion: boolean,
  ) {}

  get isGliding(): boolean {
    return this.transition !== undefined;
  }

  glideFrom(from: CameraView): void {
    this.transition = this.reducesMotion ? undefined : { from, share: 0 };
  }

  advance(seconds: number): void {
    if (this.transition) this.transition.share += seconds / TRANSITION_S;
    if (this.transition && this.transition.share >= 1) this.transition = undefined;
  }

  turn(byPt: Point): void {
    this.orbit = turnedOrbit(this.orbit, byPt);
  }

  pinch(world: World, storey: Storey, factor: number, slidePt: Point): void {
    this.orbit = pinchedOrbit(this.orbit, this.targetOn(world, storey), factor, slidePt);
  }

  viewOver(world: World, storey: Storey): CameraView {
    return orbitView(this.orbit, this.targetOn(world, storey));
  }

  /** Points the camera at a view, or as far towards it as a glide has come. `highest` is the top storey that is drawn. */
  aim(wanted: CameraView, world: World, highest: Storey): CameraView {
    const { from = wanted, share = 1 } = this.transition ?? {};
    const view = share < 1 ? viewBetween(from, wanted, share * share * (3 - 2 * share)) : wanted;
    aimCamera(this.camera, view, this.viewport, world.home.extent, highest.elevationMm + highest.ceilingMm);
    return view;
  }

  private targetOn({ home }: World, { elevationMm, ceilingMm }: Storey): OrbitTarget {
    return {
      extent: home.extent,
      bottomMm: Math.max(0, elevationMm - FRAMED_BELOW_MM),
      floorMm: elevationMm,
      topMm: elevationMm + ceilingMm,
      viewport: this.viewport,
    };
  }
}
