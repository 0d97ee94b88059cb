import { PerspectiveCamera, type Scene } from 'three';
import { createStore } from 'zustand/vanilla';
import { type Layout, type Space, spaceAt } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import * as walking from '@planner/plan/walking';
import { SHELL } from '@/scene/homeScene';
import { FrameLoop } from './FrameLoop';
import { openingOrbit, type Orbit, orbitView, pinchedOrbit, turnedOrbit } from './orbit';
import { lastPlace, leavePlace, type Mode } from './lastVisit';
import { WalkController } from './WalkController';
import { aimCamera, sightThrough, type CameraView, viewBetween, type ScreenSize, walkFovDeg } from './camera';
import { type World, worldOf } from './world';

/** What the controls show as text. It changes a few times a second at most, and never once a frame. */
export interface Readings extends walking.Clearance {
  readonly mode: Mode;
  readonly space?: Space;
  readonly isMoving: boolean;
  /** The ends placed so far, or null while the tape is put away. */
  readonly tape: readonly walking.TapeEnd[] | null;
}

export interface SceneRenderer {
  render(scene: Scene, camera: PerspectiveCamera): void;
  dispose(): void;
}

export interface SessionStart {
  /** Names the floor, for remembering the place on it. */
  readonly key: string;
  readonly layout: Layout;
  readonly ceilingHeightMm: number;
  readonly viewport: ScreenSize;
  readonly mode?: Mode;
  readonly reducesMotion: boolean;
  readonly onBump: () => void;
}

/** Stands in until Walk first places the walker. */
const NOWHERE: walking.Pose = { x: 0, y: 0, floorId: '', footMm: 0, headingDeg: 0 };
const TRANSITION_S = 0.6;
const READINGS_EVERY_S = 0.2;
const LIVE_PRECISION_MM = 10;
const FINGERTIP_PT = 18;
const LOOK_DEG_PER_PT = 0.28;
/** A browser clears a new canvas again as it lays it out. */
const FRAMES_FOR_NEW_SURFACE = 3;

/** One visit to a floor in 3D: the scene, the camera in both modes, and the tape. It knows nothing of React. */
export class ViewerSession {
  readonly camera = new PerspectiveCamera();
  readonly readings = createStore<Readings>(() => ({
    mode: 'orbit',
    aheadMm: 0,
    acrossMm: 0,
    isMoving: false,
    tape: null,
  }));
  private readonly loop = new FrameLoop({ advance: (seconds) => this.advance(seconds), draw: () => this.draw() });
  private readonly frameListeners = new Set<() => void>();
  private readonly walker: WalkController;
  private world: World;
  private orbit: Orbit;
  private transition?: { readonly from: CameraView; share: number };
  private renderer?: SceneRenderer;
  private hasWalked: boolean;
  private sinceReadingsS = 0;

  constructor(private readonly start: SessionStart) {
    const last = lastPlace(start.key, start.layout);
    this.world = worldOf(start.layout, start.ceilingHeightMm, start.viewport);
    this.orbit = openingOrbit(this.world.extent);
    this.walker = new WalkController(last.pose ?? NOWHERE, start.onBump);
    this.hasWalked = last.pose !== undefined;
    this.readings.setState({ mode: start.mode ?? last.mode ?? 'orbit' });
    if (this.mode === 'walk') this.placeWalker();
    this.aim();
    this.publishReadings();
  }

  get mode(): Mode {
    return this.readings.getState().mode;
  }

  get pose(): walking.Pose {
    return this.walker.pose;
  }

  get viewport(): ScreenSize {
    return this.world.viewport;
  }

  /** Follows a change to the plan, such as one that another device made. */
  show(layout: Layout, ceilingHeightMm: number): void {
    if (layout === this.world.layout && ceilingHeightMm === this.world.ceilingHeightMm) return;
    this.world.home.dispose();
    this.world = worldOf(layout, ceilingHeightMm, this.viewport);
    if (this.mode === 'walk') this.placeWalker();
    this.setTaping(this.readings.getState().tape !== null);
  }

  resize(viewport: ScreenSize): void {
    this.world = { ...this.world, viewport };
    this.loop.wake(FRAMES_FOR_NEW_SURFACE);
  }

  /** Lets go of the surface that it was drawing on, and takes the next if there is one. */
  setRenderer(createRenderer?: () => SceneRenderer): void {
    this.world.home.dispose();
    this.renderer?.dispose();
    this.renderer = undefined;
    this.renderer = createRenderer?.();
    this.loop.wake(FRAMES_FOR_NEW_SURFACE);
  }

  /** While hidden it draws nothing, and whatever was held is let go. */
  setShown(isShown: boolean): void {
    this.walker.halt();
    this.loop.setShown(isShown);
    leavePlace(this.start.key, this.world.layout, this.mode, this.hasWalked ? this.pose : undefined);
  }

  onFrame(listener: () => void): () => void {
    this.frameListeners.add(listener);
    listener();
    return () => void this.frameListeners.delete(listener);
  }

  setMode(mode: Mode): void {
    if (mode === this.mode) return;
    if (mode === 'walk') this.placeWalker();
    this.loop.wake();
    this.transition = this.start.reducesMotion ? undefined : { from: this.view(), share: 0 };
    this.walker.halt();
    if (mode === 'orbit') this.orbit = openingOrbit(this.world.extent);
    this.readings.setState({ mode });
    this.publishReadings(this.transition !== undefined);
  }

  /** Gives the walker an order, from now on. */
  steer(order: (walker: WalkController) => void): void {
    if (this.mode !== 'walk') return;
    this.loop.wake();
    order(this.walker);
    this.hasWalked ||= this.walker.isMoving;
  }

  /** One finger, or the mouse, dragged: it turns the head or the model. */
  drag(byPt: Point): void {
    this.steer((walker) => walker.look(byPt.x * LOOK_DEG_PER_PT, -byPt.y * LOOK_DEG_PER_PT));
    if (this.mode === 'orbit') this.setOrbit(turnedOrbit(this.orbit, byPt));
  }

  pinch(factor: number, slidePt: Point): void {
    if (this.mode === 'orbit') this.setOrbit(pinchedOrbit(this.orbit, this.world, factor, slidePt));
  }

  goTo({ x, y }: Point): void {
    const { headingDeg } = this.view();
    this.setMode('walk');
    this.walker.landAt(walking.landingPose(this.world.obstacles().onFloor(this.pose.floorId), { x, y }, headingDeg));
    this.hasWalked = true;
    this.publishReadings(this.transition !== undefined);
    this.loop.wake();
  }

  /** Walks from what shows at a point of the screen: the floor there, or the floor before the wall there. */
  walkFrom(screenPt: Point): void {
    const { eye, towards, look } = this.aimAt(screenPt);
    const hit = look(towards);
    if (!hit) return;
    const { x, y } = walking.pointAlongRay(eye, towards, hit.distanceMm);
    this.goTo(walking.pointAlongRay({ x, y, heightMm: 0 }, hit.normal, walking.ON_FOOT.widthMm / 2));
  }

  setTaping(isOn: boolean): void {
    this.readings.setState({ tape: isOn ? [] : null });
    this.loop.wake();
  }

  /** Places the tape's next end. After two, it starts afresh. */
  tapeTo(screenPt: Point): void {
    const tape = walking.tapeAfterTap(this.aimAt(screenPt), this.world.marks(), this.readings.getState().tape ?? []);
    this.readings.setState({ tape });
    this.loop.wake();
  }

  /** Puts the walker on free floor: where it was, or at the best start if it has been nowhere yet. */
  private placeWalker(): void {
    const home = this.world.obstacles();
    this.walker.pose =
      this.pose === NOWHERE
        ? walking.startPose(home.onFloor(this.world.layout.floor.id))
        : walking.resumePose(home, walking.rememberedPose(home, this.pose));
  }

  private aimAt(screenPt: Point): walking.Aim {
    const eye = this.aim();
    const towards = sightThrough(this.camera, this.viewport, screenPt);
    const beside = sightThrough(this.camera, this.viewport, { x: screenPt.x + FINGERTIP_PT, y: screenPt.y });
    return {
      eye,
      towards,
      slackRad: walking.spanMm(towards, beside),
      look: (direction) => this.world.home.look([...SHELL, 'furniture', 'glass'], eye, direction),
    };
  }

  private setOrbit(orbit: Orbit): void {
    this.orbit = orbit;
    this.loop.wake();
  }

  private view(): CameraView {
    const { pose, pitchDeg } = this.walker;
    const view =
      this.mode === 'orbit'
        ? orbitView(this.orbit, this.world)
        : { ...pose, heightMm: walking.ON_FOOT.eyeMm, pitchDeg, verticalFovDeg: walkFovDeg(this.viewport) };
    if (!this.transition) return view;
    const { from, share } = this.transition;
    return viewBetween(from, view, share * share * (3 - 2 * share));
  }

  private aim(): CameraView {
    const view = this.view();
    aimCamera(this.camera, view, this.viewport, this.world.extent, this.world.ceilingHeightMm);
    return view;
  }

  private advance(seconds: number): void {
    if (this.mode === 'walk') this.walker.advance(this.world.obstacles(), seconds);
    this.sinceReadingsS += seconds;
    if (this.transition) this.transition.share += seconds / TRANSITION_S;
    if (this.transition && this.transition.share >= 1) this.transition = undefined;
  }

  private draw(): boolean {
    const isMoving = this.walker.isMoving || this.transition !== undefined;
    this.aim();
    this.renderer?.render(this.world.home.scene, this.camera);
    this.frameListeners.forEach((listener) => listener());
    if (!isMoving || this.sinceReadingsS >= READINGS_EVERY_S) this.publishReadings(isMoving);
    return isMoving;
  }

  private publishReadings(isMoving = false): void {
    this.sinceReadingsS = 0;
    if (this.mode === 'orbit') return this.readings.setState({ isMoving });
    const { aheadMm, acrossMm } = walking.clearanceAt(this.world.obstacles(), this.pose);
    const shown = (mm: number): number => Math.round(mm / LIVE_PRECISION_MM) * LIVE_PRECISION_MM;
    const { layout } = this.world;
    // A doorway belongs to no room. The last one stays, so that the name does not blink on the way through.
    const space =
      spaceAt(layout, this.pose) ??
      (walking.isInDoorway(layout, this.pose) ? this.readings.getState().space : undefined);
    this.readings.setState({ aheadMm: shown(aheadMm), acrossMm: shown(acrossMm), space, isMoving });
  }
}
