import { type CarryAnswer, carryWordsOf, outlineOfCarried } from '@planner/plan/checks';
import { itemSizeRefusal } from '@planner/plan/edits';
import { boxAround, itemOutline } from '@planner/plan/geometry';
import { chooseForCheck } from '@/stores/checkChoices';
import type { Field, Form } from '../forms/form';
import { highlightShape, type Overlay } from '../overlay';
import { type CarrySelection, storeyIn } from '../state';
import type { Editor } from '../store';
import { askIfItGetsIn, playCarry } from './carrying';
import { ASK_FOR_START } from './checkForm';
import { asInSentence, routeShape } from './checkOverlay';

const SIZES = [
  ['widthMm', 'Carried width'],
  ['depthMm', 'Depth'],
  ['heightMm', 'Height'],
] as const;

function overlayOf(answer: CarryAnswer | undefined): Overlay {
  switch (answer?.verdict) {
    case 'fits': {
      const turn = answer.tightTurn ? [outlineOfCarried(answer.stance, answer.tightTurn)] : [];
      return {
        shapes: [routeShape(answer.path), highlightShape(turn, 'caution')],
        measures: [asInSentence(answer.pinch)],
      };
    }
    case 'tooWide':
      return { measures: [asInSentence(answer.pinch)], cautions: [answer.pinch.from, answer.pinch.to] };
    case 'sticks':
      return { shapes: [highlightShape([outlineOfCarried(answer.stance, answer.at)], 'caution')] };
    default:
      return {};
  }
}

export function carryForm(editor: Editor, selection: CarrySelection): Form | undefined {
  const state = editor.getState();
  const { design, floorId, units } = state;
  const { itemId, size, entrance, answer, share } = selection;
  const storey = storeyIn(state);
  const item = storey.floor.items.find(({ id }) => id === itemId);
  // After an undo the answer would be about another plan.
  if (!item || design.floors !== selection.floors) return undefined;
  const words = entrance && answer && carryWordsOf(storey, entrance, answer, units);
  const isSearching = entrance !== undefined && !answer;
  const { shapes = [], ...marks } = overlayOf(answer);
  const cancel = (): void => editor.updateSelection({ ...selection, answer: { verdict: 'undecided' } });

  return {
    title: words?.verdict ?? 'Will it get in?',
    caution: entrance ? undefined : { message: ASK_FOR_START },
    report: { answer: words?.detail, progress: isSearching ? share : undefined },
    // Agents draw doors as symbols, so the scale can be right while they are far out.
    note: words && design.source === 'photo' ? 'Doors read from a photo are rough. Measure the tight ones.' : undefined,
    fields: SIZES.map(([key, label]): Field => ({
      key,
      label,
      quantity: 'size',
      value: size[key],
      apply: (mm) => itemSizeRefusal(mm, units) ?? void askIfItGetsIn(editor, item, { ...size, [key]: mm }),
    })),
    actions: [
      ...(isSearching ? [{ label: 'Cancel', run: cancel }] : []),
      ...(answer?.verdict === 'fits' ? [{ label: 'Play', run: () => playCarry(editor, answer) }] : []),
      ...(answer?.verdict === 'undecided'
        ? [{ label: 'Try again', run: () => askIfItGetsIn(editor, item, size) }]
        : []),
    ],
    onTap:
      entrance && entrance.kind !== 'chosen'
        ? undefined
        : (point) => {
            chooseForCheck(design.id, { start: { ...point, floorId } });
            askIfItGetsIn(editor, item, size);
          },
    overlay: { ...marks, shapes: [highlightShape([itemOutline(item)]), ...shapes] },
    extent: boxAround(
      [
        ...itemOutline(item),
        ...(entrance ? [entrance.point] : storey.layout.outsides.flat()),
        ...(answer?.verdict === 'fits' ? answer.path : answer?.verdict === 'sticks' ? [answer.at] : []),
      ],
      600,
    ),
  };
}
