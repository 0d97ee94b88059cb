import { type ReactElement, useState } from 'react';
import { type Finding, viewpointOf } from '@planner/plan/checks';
import { type Design, isRefusal } from '@planner/plan/model';
import { formatSmallLength, parseLength, smallUnit } from '@planner/plan/units';
import { WALKERS, withWidth } from '@planner/plan/walking';
import { Button, Callout, Field, Segmented, Sheet } from '@/components/ui';
import { checkOf, chooseForCheck, NOTHING_FOUND, useCheckChoice, WALKER_NAMES } from '@/stores/checkChoices';
import type { ViewerSession } from '@/viewer/ViewerSession';
import { FindingList } from './FindingList';

export type CheckedDesign = Pick<Design, 'id' | 'floors' | 'ceilingHeightMm' | 'units'>;

interface Props {
  design: CheckedDesign;
  session: ViewerSession;
  onClose: () => void;
}

/** Check, in 3D: who walks, and what is wrong. A finding is tapped to stand before it. */
export function CheckSheet({ design, session, onClose }: Props): ReactElement {
  const { id, units } = design;
  const choice = useCheckChoice(id);
  const { walker } = choice;
  const { findings, floors, onFloor, needsStart } = checkOf(design, choice, units);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function applyWidth(): void {
    if (text.trim() === '') return;
    const mm = parseLength(text, smallUnit(units));
    const next = isRefusal(mm) ? mm : withWidth(walker, mm, units);
    setError(isRefusal(next) ? next.refused : undefined);
    if (!isRefusal(next)) chooseForCheck(id, { walker: next });
  }
  function close(): void {
    applyWidth();
    onClose();
  }
  function standBefore(finding: Finding): void {
    const view = viewpointOf(onFloor(finding.floorId).obstacles, finding);
    session.goTo(view, view.floorId, view.headingDeg);
    close();
  }
  function startHere(): void {
    const { x, y, floorId } = session.pose;
    chooseForCheck(id, { start: { x, y, floorId } });
  }

  return (
    <Sheet title="Check" onClose={close} keepsText>
      <Segmented
        label="Walker"
        choices={WALKER_NAMES.map(([value, label]) => ({ value, label }))}
        value={walker.kind}
        onChange={(kind) => {
          setText('');
          chooseForCheck(id, { walker: WALKERS[kind] });
        }}
      />
      {walker.kind === 'wheelchair' && (
        <Field
          label={`Wheelchair width (${smallUnit(units)})`}
          placeholder={formatSmallLength(walker.widthMm, units)}
          inputMode="decimal"
          value={text}
          error={error}
          onChangeText={setText}
          onBlur={applyWidth}
        />
      )}
      {needsStart && (
        <Callout mood="caution" message="There is no front door. Walk to where you come in, and start there.">
          {session.mode === 'walk' && <Button label="Start here" compact onPress={startHere} />}
        </Callout>
      )}
      <FindingList
        ifNone={needsStart ? undefined : NOTHING_FOUND}
        rows={findings.map((finding) => ({
          message: finding.message,
          detail: floors.length > 1 ? onFloor(finding.floorId).obstacles.storey.floor.name : undefined,
          choose: () => standBefore(finding),
        }))}
      />
    </Sheet>
  );
}
