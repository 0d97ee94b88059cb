import type { RedesignRequest } from '@planner/plan/api';
import { type Outcome, refuse } from '@planner/plan/model';
import { promptRule } from '@planner/plan/schema';
import { messageOf } from '@/services/api/failures';

/** What the user wants done to a photo. One kind is on show at a time, and both are sent. */
export interface RedesignChoice {
  readonly kind: 'items' | 'prompt';
  readonly catalogIds: readonly string[];
  readonly prompt: string;
}

export const NO_CHOICE: RedesignChoice = { kind: 'items', catalogIds: [], prompt: '' };

export function promptProblem(prompt: string): string | undefined {
  try {
    return void promptRule.validateSync(prompt);
  } catch (error) {
    return messageOf(error);
  }
}

export function askedFor({
  kind,
  catalogIds,
  prompt,
}: RedesignChoice): Outcome<Pick<RedesignRequest, 'prompt' | 'catalogIds'>> {
  if (catalogIds.length === 0 && !prompt.trim()) {
    return refuse(kind === 'items' ? 'Choose at least one item.' : 'Describe the change first.');
  }
  return promptProblem(prompt) ? refuse('Shorten the description first.') : { prompt: prompt.trim(), catalogIds };
}
