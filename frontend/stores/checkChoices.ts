import { create } from 'zustand';
import { checkHome, type ChosenStart, type HomeCheck } from '@planner/plan/checks';
import type { Units } from '@planner/plan/model';
import type { Building } from '@planner/plan/storeys';
import { ON_FOOT, type Walker } from '@planner/plan/walking';

/** What was chosen in Check. The Editor and Walk share it, for as long as the app runs. */
export interface CheckChoice {
  readonly walker: Walker;
  readonly start?: ChosenStart;
}

export const WALKER_NAMES: readonly (readonly [Walker['kind'], string])[] = [
  ['foot', 'On foot'],
  ['wheelchair', 'Wheelchair'],
];
export const NOTHING_FOUND = 'Nothing is wrong with this layout.';

const USUAL: CheckChoice = { walker: ON_FOOT };
const useChoices = create<Readonly<Record<string, CheckChoice>>>(() => ({}));

export const checkChoiceFor = (designId: string): CheckChoice => useChoices.getState()[designId] ?? USUAL;
export const useCheckChoice = (designId: string): CheckChoice => useChoices((choices) => choices[designId] ?? USUAL);

export const chooseForCheck = (designId: string, change: Partial<CheckChoice>): void =>
  useChoices.setState({ [designId]: { ...checkChoiceFor(designId), ...change } });

let latest: { inputs: readonly unknown[]; check: HomeCheck } | undefined;

/** A panel asks again whenever it is drawn, so the latest answer is kept. */
export function checkOf(
  { floors, ceilingHeightMm }: Building,
  { walker, start }: CheckChoice,
  units: Units,
): HomeCheck {
  const inputs = [floors, ceilingHeightMm, walker, start, units];
  if (!latest?.inputs.every((input, i) => input === inputs[i])) {
    latest = { inputs, check: checkHome({ floors, ceilingHeightMm }, walker, units, start) };
  }
  return latest.check;
}
