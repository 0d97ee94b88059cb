import type { GLSnapshot } from 'expo-gl';
import type { PerspectiveCamera } from 'three';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { advance } from '@planner/plan/geometry';
import type { Point, Units } from '@planner/plan/model';
import type { Storey } from '@planner/plan/storeys';
import * as walking from '@planner/plan/walking';
import type { SceneView } from '@/scene/HomeScene';
import { type CameraView, type ScreenSize, walkFovDeg } from './camera';
import { CameraRig } from './CameraRig';
import { FrameLoop } from './FrameLoop';
import { lastVisits, type ViewMode } from './lastVisit';
import { openingOrbit } from './orbit';
import { pick, tapeAfterTapAt, type Viewpoint } from './picking';
import { type Readings, walkReadings } from './readings';
import type { SceneRenderer } from './renderer';
import { Versions } from './Versions';
import { WalkController } from './WalkController';
import { WalkerPlace } from './WalkerPlace';
import { storeyIn, viewOnto, viewWithin, type World } from './world';

export interface SessionStart {
  /** Names the design, for remembering the place in it. */
  readonly key: string;
  readonly storeys: readonly Storey[];
  readonly floorId: string;
  readonly units: Units;
  readonly viewport: ScreenSize;
  readonly mode?: ViewMode;
  readonly reducesMotion: boolean;
  readonly onBump: () => void;
}

/** Stands in until Walk first places the walker. */
const NOWHERE: walking.Pose = { x: 0, y: 0, floorId: '', footMm: 0, headingDeg: 0 };
const READINGS_EVERY_S = 0.2;
const LOOK_DEG_PER_PT = 0.28;
/** A browser clears a new canvas again as it lays it out. */
const FRAMES_FOR_NEW_SURFACE = 3;

/** One visit to a home in 3D: the scene, the camera in both modes, and the tape. It knows nothing of React. */
export class ViewerSession {
  readonly readings: StoreApi<Readings>;
  private readonly loop = new FrameLoop({
    advance: (seconds) => this.advance(seconds),
    draw: () => this.draw(),
    idle: () => this.buildAhead(),
  });
  private readonly frameListeners = new Set<() => void>();
  private readonly controller: WalkController;
  private readonly rig: CameraRig;
  private readonly versions: Versions;
  /** A flip leaves the walker where it stood, which may be inside a wall, until its next step. */
  private needsFreeFloor = false;
  private renderer?: SceneRenderer;
  private readonly place: WalkerPlace;
  private sinceReadingsS = 0;

  constructor(private readonly start: SessionStart) {
    const last = lastVisits.get(start.key);
    this.versions = new Versions(start.storeys);
    this.rig = new CameraRig(
      { ...openingOrbit(this.world.home.extent), ...last?.orbit },
      start.viewport,
      start.reducesMotion,
    );
    this.controller = new WalkController(NOWHERE, start.onBump);
    this.controller.pitchDeg = last?.pitchDeg ?? this.controller.pitchDeg;
    this.place = new WalkerPlace(last?.pose);
    this.readings = createStore<Readings>(() => ({
      mode: start.mode ?? last?.mode ?? 'orbit',
      floorId: storeyIn(this.world, start.floorId).floor.id,
      walker: walking.ON_FOOT,
      aheadMm: 0,
      acrossMm: 0,
      isOnStair: false,
      isMoving: false,
      tape: null,
    }));
    this.placeWalker();
    this.aim();
  }

  get mode(): ViewMode {
    return this.readings.getState().mode;
  }

  get pose(): walking.Pose {
    return this.controller.pose;
  }

  get camera(): PerspectiveCamera {
    return this.rig.camera;
  }

  get viewport(): ScreenSize {
    return this.rig.viewport;
  }

  /** The one that the walker is on, or in Orbit the highest on show. */
  get storey(): Storey {
    return storeyIn(this.world, this.readings.getState().floorId);
  }

  get viewpoint(): Viewpoint {
    this.world.home.setView(this.sceneView);
    return { world: this.world, camera: this.camera, viewport: this.viewport, eye: this.aim() };
  }

  /** Follows a change to the design, made here or on another device, or a flip to or from its original. */
  show(storeys: readonly Storey[], isOriginal = false): void {
    if (isOriginal !== this.versions.showsOriginal) this.flip(storeys);
    if (this.versions.shows(storeys)) return;
    this.place.isChosen ||= this.mode === 'walk';
    this.rememberPlace();
    this.versions.update(storeys);
    this.readings.setState(({ tape }) => ({ floorId: this.storey.floor.id, tape: tape && [] }));
    this.placeWalker();
  }

  resize(viewport: ScreenSize): void {
    this.rig.viewport = viewport;
    this.loop.wake(FRAMES_FOR_NEW_SURFACE);
  }

  redraw(): void {
    this.loop.wake();
  }

  /** Lets go of the surface that it was drawing on, and takes the next if there is one. */
  setRenderer(createRenderer?: () => SceneRenderer): void {
    this.versions.dispose();
    this.renderer?.dispose();
    this.renderer = undefined;
    this.renderer = createRenderer?.();
    // The meshes are built for the first frame, by when the graphics driver is at work on the shaders.
    this.renderer?.prepare(this.world.home.scene, this.camera);
    this.loop.wake(FRAMES_FOR_NEW_SURFACE);
  }

  /** The view as it is now, with none of the controls. */
  async snapshot(): Promise<GLSnapshot> {
    if (!this.renderer) throw new Error('The 3D view is not ready yet.');
    this.loop.wake();
    return this.renderer.snapshot(this.world.home.scene, this.camera);
  }

  /** While hidden it draws nothing, and whatever was held is let go. */
  setShown(isShown: boolean): void {
    this.controller.halt();
    this.loop.setShown(isShown);
    this.rememberPlace();
    const { headingDeg, tiltDeg } = this.rig.orbit;
    const { pitchDeg } = this.controller;
    lastVisits.set(this.start.key, {
      mode: this.mode,
      pose: this.place.remembered,
      pitchDeg,
      orbit: { headingDeg, tiltDeg },
    });
  }

  onFrame(listener: () => void): () => void {
    this.frameListeners.add(listener);
    listener();
    return () => void this.frameListeners.delete(listener);
  }

  setMode(mode: ViewMode): void {
    if (mode === this.mode) return;
    this.startGlide();
    this.controller.halt();
    this.rememberPlace();
    this.readings.setState({ mode, isMoving: this.rig.isGliding });
    this.placeWalker();
  }

  setWalker(walker: walking.Walker): void {
    this.rememberPlace();
    this.readings.setState({ walker });
    this.placeWalker();
  }

  /** In Orbit, lifts off what is above a floor. In Walk, jumps to the nearest free place on it. */
  showFloor(floorId: string): void {
    if (this.mode === 'walk') return this.goTo(this.pose, floorId);
    this.startGlide();
    this.readings.setState({ floorId });
  }

  /** Gives the walker an order, from now on. */
  steer(order: (controller: WalkController) => void): void {
    if (this.mode !== 'walk') return;
    // Before the first stride, so that none has to wait for the floor that it leads to.
    this.world.home.buildAll();
    this.loop.wake();
    order(this.controller);
    this.place.isChosen ||= this.controller.isMoving;
  }

  /** One finger, or the mouse, dragged: it turns the head or the model. */
  drag(byPt: Point): void {
    this.steer((controller) => controller.look(byPt.x * LOOK_DEG_PER_PT, -byPt.y * LOOK_DEG_PER_PT));
    if (this.mode === 'orbit') this.rig.turn(byPt);
    this.loop.wake();
  }

  pinch(factor: number, slidePt: Point): void {
    if (this.mode === 'orbit') this.rig.pinch(...this.framed, factor, slidePt);
    this.loop.wake();
  }

  /** Walks on from the nearest free place indoors. With no heading, it turns away from a wall that would fill the view. */
  goTo(point: Point, floorId = this.storey.floor.id, headingDeg?: number): void {
    const landed = walking.landingPose(this.obstacles.onFloor(floorId), point, this.aim().headingDeg);
    if (this.mode === 'orbit') this.startGlide();
    this.readings.setState({ mode: 'walk' });
    this.controller.landAt({ ...landed, headingDeg: headingDeg ?? landed.headingDeg });
    this.place.isChosen = true;
    this.publishReadings();
    this.loop.wake();
  }

  /** Walks from what shows at a point of the screen: the floor there, or the floor before the wall there. */
  walkFrom(screenPt: Point): void {
    const picked = pick(this.viewpoint, screenPt);
    if (picked)
      this.goTo(advance(picked.point, picked.normal, this.obstacles.walker.widthMm / 2), picked.storey.floor.id);
  }

  setTape(tape: Readings['tape']): void {
    this.readings.setState({ tape });
    this.loop.wake();
  }

  setTaping(isOn: boolean): void {
    this.setTape(isOn ? [] : null);
  }

  /** Places the tape's next end. After two, it starts afresh. */
  tapeTo(screenPt: Point): void {
    this.setTape(tapeAfterTapAt(this.viewpoint, screenPt, this.readings.getState().tape ?? []));
  }

  private get world(): World {
    return this.versions.shown;
  }

  private get obstacles(): walking.HomeObstacles {
    return this.world.obstaclesFor(this.readings.getState().walker);
  }

  /** Orbit frames the changed design also while its original is on show, so that a flip does not move the camera. */
  private get framed(): [World, Storey] {
    const world = this.versions.changed;
    return [world, storeyIn(world, this.readings.getState().floorId)];
  }

  private flip(storeys: readonly Storey[]): void {
    this.versions.flipTo(storeys);
    this.needsFreeFloor = true;
    this.setTaping(this.readings.getState().tape !== null);
  }

  private startGlide(): void {
    this.loop.wake();
    this.rig.glideFrom(this.aim());
  }

  private rememberPlace(): void {
    if (this.mode === 'walk') this.place.remember(this.obstacles, this.pose);
  }

  private placeWalker(): void {
    if (this.mode === 'walk') this.controller.pose = this.place.resume(this.obstacles, this.storey.floor.id);
    this.publishReadings();
    this.loop.wake();
  }

  private get sceneView(): SceneView {
    const { mode, space, isOnStair } = this.readings.getState();
    // The floors above stay lifted off until the camera has come down through them.
    return mode === 'walk' && !this.rig.isGliding
      ? viewWithin(this.world, this.storey, this.pose.footMm, !space && !isOnStair)
      : viewOnto(this.world, this.storey);
  }

  private aim(): CameraView {
    const { world, rig } = this;
    const { pose, pitchDeg } = this.controller;
    const { mode, walker } = this.readings.getState();
    const view =
      mode === 'orbit'
        ? rig.viewOver(...this.framed)
        : { ...pose, heightMm: pose.footMm + walker.eyeMm, pitchDeg, verticalFovDeg: walkFovDeg(this.viewport) };
    return rig.aim(view, world, world.storeys[this.sceneView.highest]);
  }

  private advance(seconds: number): void {
    if (this.needsFreeFloor && this.controller.isStepping) {
      this.controller.pose = walking.resumePose(this.obstacles, walking.rememberedPose(this.obstacles, this.pose));
      this.needsFreeFloor = false;
    }
    if (this.mode === 'walk' && this.controller.isMoving) this.controller.advance(this.obstacles, seconds);
    this.sinceReadingsS += seconds;
    this.rig.advance(seconds);
  }

  private buildAhead(): boolean {
    const built = this.world.home.buildNext();
    if (built?.isOnShow) this.loop.wake();
    return built !== undefined;
  }

  private draw(): boolean {
    const isMoving = this.controller.isMoving || this.rig.isGliding;
    if (!isMoving || this.sinceReadingsS >= READINGS_EVERY_S) this.publishReadings();
    this.world.home.setView(this.sceneView);
    this.aim();
    const isWaiting = this.renderer?.render(this.world.home.scene, this.camera) === false;
    this.frameListeners.forEach((listener) => listener());
    return isMoving || isWaiting;
  }

  private publishReadings(): void {
    const { controller, rig, start } = this;
    this.sinceReadingsS = 0;
    this.readings.setState((before) => ({
      ...(before.mode === 'walk' && walkReadings(this.obstacles, controller, start.units, before)),
      isMoving: controller.isMoving || rig.isGliding,
    }));
  }
}
