import { createStore } from 'zustand';
import { floorBelow } from '@planner/plan/edits';
import { boundsOf, changedFaces, layoutOf, settled } from '@planner/plan/layout';
import { type Design, type Floor, isRefusal, type Outcome, type Refusal, refuse } from '@planner/plan/model';
import { boxOfDraft } from '@planner/plan/photoDraft';
import { isNewerFormat, NEWER_FORMAT, parseDesign, proRefusal, sizeRefusal } from '@planner/plan/schema';
import {
  type Editor,
  type EditorState,
  floorIn,
  NO_ENTRY,
  photoOnShow,
  type Ports,
  type UndoStep,
} from '@/editor/state';
import { createViewport, showAll } from '@/editor/viewport';

export const UNDO_STEPS = 200;

const EXTRA_FLOOR = 'Editing more than one floor needs Pro. You can still view this floor and walk through it.';

/** Cleared whenever the plan changes. */
const PASSING = { preview: null, changed: [], showsLooseEnds: false } as const;
const AT_REST = { ...PASSING, pen: null, selection: null, entry: NO_ENTRY } as const;

export function createEditor(design: Design, isPro: boolean, ports: Ports): Editor {
  const store = createStore<EditorState>(() => ({
    ...AT_REST,
    design,
    floorId: design.floors[0].id,
    past: [],
    future: [],
    units: design.units,
    isPro,
    tool: design.floors[0].walls.length === 0 ? 'wall' : 'select',
    guided: true,
    sheet: null,
  }));
  return { ...store, viewport: createViewport(), ports };
}

/** Why the floor on show cannot be edited, if it cannot. */
export function readOnlyReason(state: EditorState): string | undefined {
  if (isNewerFormat(state.design)) return NEWER_FORMAT;
  return state.isPro || floorIn(state) === state.design.floors[0] ? undefined : EXTRA_FLOOR;
}

/** A step keeps the floor that its edit was made on, so that undoing and redoing it are both seen. */
const stepOf = ({ design, pen }: EditorState, floorId: string): UndoStep => ({ design, floorId, pen });

/** Nothing is stored that the server would turn away. */
function store(editor: Editor, next: Design, patch: Partial<EditorState>): Refusal | undefined {
  const { design, units, isPro } = editor.getState();
  if (isNewerFormat(design)) return refuse(NEWER_FORMAT);
  const needsPro = isPro ? undefined : proRefusal(design, next);
  if (needsPro) {
    editor.ports.offerPro(needsPro.refused);
    return needsPro;
  }
  const checked = sizeRefusal(next) ?? parseDesign(next);
  if (isRefusal(checked)) return checked;
  editor.setState({ ...PASSING, design: editor.ports.save({ ...next, units }), ...patch });
  return undefined;
}

/** Makes one undo step of a changed design, or hands back the refusal and changes nothing. */
export function editDesign(
  editor: Editor,
  next: Outcome<Design>,
  patch: Partial<EditorState> = {},
): Refusal | undefined {
  if (isRefusal(next)) return next;
  const state = editor.getState();
  if (next === state.design) return undefined;
  return store(editor, next, {
    past: [...state.past, stepOf(state, state.floorId)].slice(-UNDO_STEPS),
    future: [],
    pen: null,
    ...patch,
  });
}

/** As `editDesign`, for the floor on show. */
export function editFloor(editor: Editor, next: Outcome<Floor>, patch: Partial<EditorState> = {}): Refusal | undefined {
  const state = editor.getState();
  const reason = readOnlyReason(state);
  if (reason) return refuse(reason);
  if (isRefusal(next)) return next;
  const before = floorIn(state);
  if (next === before) return undefined;
  const floors = state.design.floors.map((floor) => (floor === before ? settled(next) : floor));
  return editDesign(editor, { ...state.design, floors }, patch);
}

/** As `editFloor`, and highlights each length that the edit alters. */
export function reshapeFloor(editor: Editor, next: Outcome<Floor>): Refusal | undefined {
  if (isRefusal(next)) return next;
  return editFloor(editor, next, { changed: changedFaces(layoutOf(floorIn(editor.getState())), layoutOf(next)) });
}

/** Shows a refusal that has no field to appear beside. */
export function showRefusal(editor: Editor, refusal: Refusal | undefined): void {
  if (refusal) editor.ports.notify(refusal.refused, 'error');
}

function goBackTo(editor: Editor, step: UndoStep, history: Pick<EditorState, 'past' | 'future'>): void {
  const { design, floorId, tool, entry } = editor.getState();
  // The version and the time stay the library's, so that it sees a new edit and not a stale copy.
  const { name, ceilingHeightMm, floors } = step.design;
  const draft = step.design.draft && { ...step.design.draft, hidden: design.draft?.hidden };
  const view = { floorId: floorIn(step).id, pen: tool === 'wall' ? step.pen : null };
  const patch = { ...history, ...view, entry: { fieldKey: entry.fieldKey, texts: {} } };
  showRefusal(editor, store(editor, { ...design, name, ceilingHeightMm, floors, draft }, patch));
  if (editor.getState().floorId !== floorId) zoomToFit(editor);
}

export function undo(editor: Editor): void {
  const state = editor.getState();
  const step = state.past[state.past.length - 1];
  if (step)
    goBackTo(editor, step, { past: state.past.slice(0, -1), future: [stepOf(state, step.floorId), ...state.future] });
}

export function redo(editor: Editor): void {
  const state = editor.getState();
  const [step, ...future] = state.future;
  if (step) goBackTo(editor, step, { past: [...state.past, stepOf(state, step.floorId)], future });
}

export function saveUnits(editor: Editor): void {
  const { design, units } = editor.getState();
  if (units !== design.units && !isNewerFormat(design)) {
    editor.setState({ design: editor.ports.save({ ...design, units }) });
  }
}

/** Takes the library's copy. If another device changed the floors, undoing would wipe its work, so history goes. */
export function adoptDesign(editor: Editor, design: Design): void {
  const { design: known, units, floorId } = editor.getState();
  if (design === known) return;
  editor.setState({
    design,
    units: design.units === known.units ? units : design.units,
    floorId: floorIn({ design, floorId }).id,
    ...(design.floors === known.floors ? {} : { ...AT_REST, past: [], future: [] }),
  });
}

export function showFloor(editor: Editor, floorId: string): void {
  editor.setState({ ...AT_REST, floorId });
}

/** An empty floor is fitted to the one below, which shows through it. */
export function zoomToFit(editor: Editor, glides = true): void {
  const state = editor.getState();
  const below = floorBelow(state.design, state.floorId);
  const [layout, photo] = [layoutOf(floorIn(state)), photoOnShow(state)];
  // Until a room is closed, the photo is what is being traced.
  const own = photo && layout.spaces.length === 0 ? boxOfDraft(photo) : boundsOf(layout);
  showAll(editor.viewport, own ?? (below ? boundsOf(layoutOf(below)) : null), glides);
}
