import {
  type CarriedSize,
  type CarryAnswer,
  carriedSizeOf,
  carryIn,
  entranceFor,
  outlineOfCarried,
  poseBetween,
} from '@planner/plan/checks';
import { distance } from '@planner/plan/geometry';
import type { PlacedItem } from '@planner/plan/model';
import { storeysOf } from '@planner/plan/storeys';
import { checkChoiceFor } from '@/stores/checkChoices';
import { highlightShape } from '../overlay';
import { type CarrySelection, storeyIn } from '../state';
import type { Editor } from '../store';
import { routeShape } from './checkOverlay';

const SLICE_MS = 12;
const PLAY_MM_PER_MS = 2.4;
const PLAY_DEG_PER_MS = 0.12;

/** Searches in slices, for as long as its panel stays open and the plan stays as it is. */
export function askIfItGetsIn(editor: Editor, item: PlacedItem, size: CarriedSize = carriedSizeOf(item)): void {
  const state = editor.getState();
  const { design } = state;
  const storey = storeyIn(state);
  const entrance = entranceFor(storeysOf(design), storey, checkChoiceFor(design.id).start);
  let selection: CarrySelection = { kind: 'carry', itemId: item.id, floors: design.floors, size, entrance, share: 0 };
  editor.select(selection);
  if (!entrance) return;
  const search = carryIn(storey, entrance, item, size);

  function work(): void {
    if (editor.getState().selection !== selection || editor.getState().design.floors !== design.floors) return;
    const endMs = Date.now() + SLICE_MS;
    let step = search.next();
    while (!step.done && Date.now() < endMs) step = search.next();
    const next = step.done ? { answer: step.value } : { share: Math.round(step.value * 20) / 20 };
    if (next.share !== selection.share) editor.updateSelection((selection = { ...selection, ...next }));
    if (step.done) playCarry(editor, step.value);
    else setTimeout(work);
  }
  setTimeout(work);
}

/** Moves the item along its way on the plan. A change of panel, or any other preview, ends it. */
export function playCarry(editor: Editor, answer: CarryAnswer): void {
  if (answer.verdict !== 'fits') return;
  const { path, stance } = answer;
  const { selection } = editor.getState();
  let preview = editor.preview.getState();
  const legsMs = path
    .slice(1)
    .map((to, i) =>
      Math.max(
        1,
        distance(path[i], to) / PLAY_MM_PER_MS,
        Math.abs(to.headingDeg - path[i].headingDeg) / PLAY_DEG_PER_MS,
      ),
    );
  const startMs = Date.now();

  function frame(): void {
    const state = editor.getState();
    if (editor.preview.getState() !== preview) return;
    let [leg, ms] = [0, Date.now() - startMs];
    while (leg < legsMs.length && ms >= legsMs[leg]) ms -= legsMs[leg++];
    if (leg === legsMs.length || state.selection !== selection) return editor.setPreview(null);
    const pose = poseBetween(path[leg], path[leg + 1], ms / legsMs[leg]);
    preview = { shapes: [routeShape(path), { ...highlightShape([outlineOfCarried(stance, pose)]), fillOpacity: 0.5 }] };
    editor.setPreview(preview);
    requestAnimationFrame(frame);
  }
  frame();
}
