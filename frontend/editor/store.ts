import { createStore, type StoreApi } from 'zustand';
import { guideFloorOf, withSlopesCarried } from '@planner/plan/edits';
import { withFittingsCarried } from '@planner/plan/fit';
import { boundsOf, changedFaces, layoutOf, settled } from '@planner/plan/layout';
import {
  type Design,
  type Floor,
  isRefusal,
  type Outcome,
  type Refusal,
  refuse,
  type Units,
} from '@planner/plan/model';
import { carryMeasurements, type Solution } from '@planner/plan/measuring';
import { boxOfDraft } from '@planner/plan/photoDraft';
import { editRefusal, isNewerFormat, NEWER_FORMAT, proRefusal } from '@planner/plan/schema';
import { nextStep, panelAt, stepOf } from './history';
import type { Overlay } from './overlay';
import {
  type EditorState,
  floorIn,
  type KeypadEntry,
  NO_ENTRY,
  NO_PANEL,
  type OpenSheet,
  type Pen,
  type PenMode,
  type Ports,
  readOnlyReason,
  type Selection,
  type ToolName,
  type UndoStep,
  visiblePhoto,
  type WallKind,
} from './state';
import { createViewport, fitView } from './viewport';

export const UNDO_STEPS = 200;

const UNMARKED = { changed: [], showsLooseEnds: false } as const;
/** Cleared whenever the plan or the selection changes. */
const TRANSIENT = { ...UNMARKED, preview: null } as const;
const IDLE = { ...TRANSIENT, ...NO_PANEL, pen: null } as const;

/** What is shown once an edit has been accepted. A refused edit changes none of it. */
export type AfterEdit = Partial<Pick<EditorState, 'selection' | 'entry' | 'pen' | 'tool' | 'changed' | 'notice'>>;

const EXTRA_FLOORS_STAY = 'Without Pro, changes to the other floors stay as they are.';

/** The Editor's store. Anything may read it, and only these actions write to it. */
export class Editor {
  readonly viewport = createViewport();
  /** What a drag in progress would do. It has a store of its own, so that a frame wakes only what draws it. */
  readonly preview = createStore<Overlay | null>(() => null);
  readonly getState: () => EditorState;
  readonly getInitialState: () => EditorState;
  readonly subscribe: StoreApi<EditorState>['subscribe'];
  private readonly set: (change: Partial<EditorState> & { preview?: null }) => void;
  /** The Paywall gives this reason itself, and a notice would cover it. */
  private shownOnPaywall?: Refusal;

  constructor(
    design: Design,
    isPro: boolean,
    readonly ports: Ports,
  ) {
    const store = createStore<EditorState>(() => ({
      ...UNMARKED,
      ...NO_PANEL,
      pen: null,
      notice: null,
      design,
      floorId: design.floors[0].id,
      past: [],
      future: [],
      units: design.units,
      isPro,
      tool: design.floors[0].walls.length === 0 ? 'wall' : 'select',
      wallKind: 'full',
      isSnapping: true,
      sheet: null,
    }));
    this.getState = store.getState;
    this.getInitialState = store.getInitialState;
    this.subscribe = store.subscribe;
    this.set = ({ preview, ...change }) => {
      if (preview === null) this.setPreview(null);
      store.setState(change);
    };
  }

  setTool(tool: ToolName): void {
    this.set({ ...IDLE, tool, wallKind: 'full' });
  }

  setWallKind(wallKind: WallKind): void {
    this.set({ ...IDLE, wallKind, sheet: null });
  }

  /** Opens the panel for something, with the keypad up if a field is named. */
  select(selection: Selection | null, fieldKey: string | null = null): void {
    this.set({ ...TRANSIENT, selection, entry: { ...NO_ENTRY, fieldKey } });
  }

  /** Changes an option of the open panel. What has been typed is kept, but not the reason why it was refused. */
  updateSelection(selection: Selection | null): void {
    const { entry } = this.getState();
    this.set({ selection, entry: entry.problem ? { ...entry, problem: undefined } : entry });
  }

  closePanel(): void {
    this.set(NO_PANEL);
  }

  /** Closes the panel, and also ends the run of walls. */
  cancel(): void {
    this.set({ ...IDLE, notice: null });
  }

  setEntry(change: Partial<KeypadEntry>): void {
    this.set({ entry: { ...this.getState().entry, problem: undefined, ...change } });
  }

  setPen(pen: Pen | null): void {
    this.set({ pen });
  }

  dismissNotice(): void {
    this.set({ notice: null });
  }

  showPenPanel(pen: Pen, mode: PenMode, entry: KeypadEntry): void {
    this.set({ tool: 'wall', selection: { kind: 'pen', mode }, pen, entry });
  }

  setPreview(preview: Overlay | null): void {
    this.preview.setState(preview, true);
  }

  showLooseEnds(): void {
    this.set({ ...TRANSIENT, ...NO_PANEL, showsLooseEnds: true });
  }

  openSheet(sheet: OpenSheet): void {
    this.set({ sheet });
  }

  closeSheet(): void {
    this.set({ sheet: null });
  }

  setUnits(units: Units): void {
    this.set({ units });
  }

  setPro(isPro: boolean): void {
    this.set({ isPro });
  }

  compareWith(originalFloors: readonly Floor[] | undefined): void {
    if (originalFloors !== this.getState().originalFloors) this.set({ originalFloors });
  }

  toggleSnapping(): void {
    this.set({ isSnapping: !this.getState().isSnapping });
  }

  showFloor(floorId: string): void {
    this.set({ ...IDLE, notice: null, floorId });
  }

  /** Makes one undo step of a changed design, or hands back the refusal and changes nothing. */
  editDesign(next: Outcome<Design>, after: AfterEdit = {}): Refusal | undefined {
    if (isRefusal(next)) return next;
    const state = this.getState();
    if (next === state.design) return undefined;
    const needsPro = state.isPro || isNewerFormat(state.design) ? undefined : proRefusal(state.design, next);
    if (needsPro) {
      this.ports.offerPro(needsPro.refused);
      this.shownOnPaywall = needsPro;
      return needsPro;
    }
    const past = [...state.past, stepOf(state, state.floorId)].slice(-UNDO_STEPS);
    return editRefusal(state.design, next) ?? this.save(next, { past, future: [], pen: null, ...after });
  }

  /** As `editDesign`, for the floor on show. */
  editFloor(next: Outcome<Floor>, after: AfterEdit = {}): Refusal | undefined {
    const state = this.getState();
    const reason = readOnlyReason(state);
    if (reason) return refuse(reason);
    if (isRefusal(next)) return next;
    const before = floorIn(state);
    if (next === before) return undefined;
    const floors = state.design.floors.map((floor) =>
      floor === before
        ? settled(withFittingsCarried(before, withSlopesCarried(before, carryMeasurements(before, next))), before)
        : floor,
    );
    return this.editDesign({ ...state.design, floors }, after);
  }

  /** As `editFloor`, and highlights each length that the edit alters. */
  reshapeFloor(next: Outcome<Floor>, after: AfterEdit = {}): Refusal | undefined {
    if (isRefusal(next)) return next;
    const changed = after.changed ?? changedFaces(layoutOf(floorIn(this.getState())), layoutOf(next));
    return this.editFloor(next, { ...after, changed });
  }

  /** As `reshapeFloor`, and tells of what gave way, what was left undone and a room that is now out of square. */
  applySolution(solution: Outcome<Solution>, after: AfterEdit = {}): Refusal | undefined {
    if (isRefusal(solution)) return solution;
    // The rooms beside a skewed one lean with it, so only the worst is named.
    const skewed = [...solution.outOfSquare].sort((a, b) => b.mm - a.mm).slice(0, 1);
    const fresh = [...solution.gaveWay, ...skewed].map(({ message }) => message).concat(solution.leftUndone ?? []);
    // While a room is measured the eye is on the tape, so what an earlier wall caused stays up.
    const { notice: last, selection } = this.getState();
    const messages = [...fresh, ...(selection?.kind === 'measureRoom' ? (last?.messages ?? []) : [])];
    const notice =
      messages.length > 0 ? { messages, isOfLastEdit: fresh.length > 0, keepBoth: solution.keepBoth } : null;
    return this.reshapeFloor(solution.floor, { ...after, notice });
  }

  /** Makes the last edit again in its own undo step, with a room out of square in place of what gave way. */
  keepBoth(): void {
    const { notice, selection, entry, pen } = this.getState();
    const solution = notice?.keepBoth?.();
    if (!solution || isRefusal(solution)) return this.showRefusal(solution);
    this.undo();
    this.showRefusal(this.applySolution(solution, { selection, entry, pen }));
  }

  /** For a stored setting that changes only the view. */
  saveWithoutUndo(next: Design): Refusal | undefined {
    return editRefusal(this.getState().design, next) ?? this.save(next, {});
  }

  undo(): void {
    const { past, future } = this.getState();
    this.restore([...past].reverse(), (rest, now) => ({ past: rest.reverse(), future: [now, ...future] }));
  }

  redo(): void {
    const { past, future } = this.getState();
    this.restore(future, (rest, now) => ({ past: [...past, now], future: rest }));
  }

  saveUnits(): void {
    const { design, units } = this.getState();
    if (units !== design.units && !isNewerFormat(design)) this.set({ design: this.ports.save({ ...design, units }) });
  }

  /** Takes the library's copy. If another device changed the floors, undoing would wipe its work, so history goes. */
  adoptDesign(design: Design): void {
    const { design: known, units, floorId } = this.getState();
    if (design === known) return;
    this.set({
      design,
      units: design.units === known.units ? units : design.units,
      floorId: floorIn({ design, floorId }).id,
      ...(design.floors === known.floors ? {} : { ...IDLE, notice: null, past: [], future: [] }),
    });
  }

  /** Shows a refusal that has no field to appear beside. */
  showRefusal(refusal: Refusal | undefined): void {
    if (refusal && refusal !== this.shownOnPaywall) this.ports.notify(refusal.refused, 'error');
  }

  /** An empty floor is fitted to the one below, which shows through it. */
  zoomToFit(animates = true): void {
    const state = this.getState();
    const below = guideFloorOf(state.design, state.floorId);
    const [layout, photo] = [layoutOf(floorIn(state)), visiblePhoto(state)];
    // Until a room is closed, the photo is what is being traced.
    const own = photo && layout.spaces.length === 0 ? boxOfDraft(photo) : boundsOf(layout);
    fitView(this.viewport, own ?? (below ? boundsOf(layoutOf(below)) : null), animates);
  }

  private save(next: Design, change: Partial<EditorState>): Refusal | undefined {
    const { design, units } = this.getState();
    if (isNewerFormat(design)) return refuse(NEWER_FORMAT);
    this.set({ ...TRANSIENT, notice: null, design: this.ports.save({ ...next, units }), ...change });
    return undefined;
  }

  /** It never asks for Pro, since a design may always hold again what it has held. */
  private restore(
    steps: readonly UndoStep[],
    historyAfter: (rest: UndoStep[], now: UndoStep) => Pick<EditorState, 'past' | 'future'>,
  ): void {
    const state = this.getState();
    const found = nextStep(state, steps);
    if (steps.length > 0 && found?.skipped !== 0) this.ports.notify(EXTRA_FLOORS_STAY);
    if (!found) return;
    const { step, skipped } = found;
    const view = { floorId: floorIn(step).id, pen: state.tool === 'wall' ? step.pen : null };
    const history = historyAfter(steps.slice(skipped + 1), stepOf(state, step.floorId));
    this.showRefusal(this.save(step.design, { ...history, ...view, ...panelAt(state, step) }));
    if (this.getState().floorId !== state.floorId) this.zoomToFit();
  }
}
