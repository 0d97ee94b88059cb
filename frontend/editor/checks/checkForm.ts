import { type Finding, viewpointOf, WHEELCHAIR_GUIDES_MM } from '@planner/plan/checks';
import { boxAround } from '@planner/plan/geometry';
import { isRefusal, type Units } from '@planner/plan/model';
import { formatSmallLength } from '@planner/plan/units';
import { extentOf, type Walker, WALKERS, withWidth } from '@planner/plan/walking';
import { checkChoiceFor, checkOf, chooseForCheck, NOTHING_FOUND, WALKER_NAMES } from '@/stores/checkChoices';
import { type Field, type Form, optionsOf } from '../forms/form';
import { turnToFloor } from '../openEditors';
import type { CheckSelection } from '../state';
import type { Editor } from '../store';
import { accessOverlay, findingOverlay } from './checkOverlay';

export const ASK_FOR_START = 'There is no front door. Tap the plan where you come in.';
const AROUND_FINDING_MM = 1_500;

export function openCheck(editor: Editor): void {
  editor.setTool('select');
  editor.select({ kind: 'check' });
}

function guidesNote(units: Units): string {
  const { door, route, circle } = WHEELCHAIR_GUIDES_MM;
  const [atDoor, onRoute, toTurn] = [door, route, circle].map((mm) => formatSmallLength(mm, units));
  return `ADA guides: ${atDoor} at a door, ${onRoute} on a route, ${toTurn} to turn.`;
}

export function checkForm(editor: Editor, selection: CheckSelection): Form {
  const { design, floorId, units } = editor.getState();
  const choice = checkChoiceFor(design.id);
  const { walker } = choice;
  const { findings, floors, onFloor, needsStart } = checkOf(design, choice, units);
  const here = onFloor(floorId);
  const shown = findings.find((finding) => finding === selection.finding);

  function setWalker(next: Walker): void {
    chooseForCheck(design.id, { walker: next });
    editor.updateSelection({ kind: 'check' });
  }
  function show(finding: Finding): void {
    turnToFloor(editor, finding.floorId);
    editor.select({ kind: 'check', finding: finding === shown ? undefined : finding });
  }
  const width: Field = {
    key: 'width',
    label: 'Wheelchair width',
    quantity: 'size',
    value: walker.widthMm,
    apply(mm) {
      const next = withWidth(walker, mm, units);
      return isRefusal(next) ? next : void setWalker(next);
    },
  };
  const isWheelchair = walker.kind === 'wheelchair';
  const floorName = (finding: Finding): string | undefined =>
    floors.length > 1 ? onFloor(finding.floorId).obstacles.storey.floor.name : undefined;

  return {
    title: 'Check',
    modes: optionsOf('Walker', WALKER_NAMES, walker.kind, (kind) => setWalker(WALKERS[kind])),
    caution: needsStart ? { message: ASK_FOR_START } : undefined,
    fields: isWheelchair && !shown ? [width] : [],
    // Each finding gives its own guide.
    note: isWheelchair && findings.length === 0 ? guidesNote(units) : undefined,
    report: {
      viewpoint: shown && (() => viewpointOf(onFloor(shown.floorId).obstacles, shown)),
      findings: {
        ifNone: needsStart ? undefined : NOTHING_FOUND,
        rows: findings.map((finding) => ({
          message: finding.message,
          detail: floorName(finding),
          chosen: finding === shown,
          choose: () => show(finding),
        })),
      },
    },
    onTap:
      (needsStart && !here.entrance) || here.entrance?.kind === 'chosen'
        ? (point) => {
            chooseForCheck(design.id, { start: { ...point, floorId } });
            editor.select({ kind: 'check' });
          }
        : undefined,
    overlay: shown
      ? findingOverlay(shown)
      : isWheelchair
        ? accessOverlay(here)
        : { cautions: findings.flatMap((each) => (each.floorId === floorId ? each.at : [])) },
    extent: shown
      ? boxAround([shown.at, ...shown.outlines.flat()], AROUND_FINDING_MM)
      : extentOf(here.obstacles.layout),
    isCloseUp: true,
  };
}
