import type { RedesignRequest } from '@planner/plan/api';
import { type Outcome, refuse } from '@planner/plan/model';
import { promptRule } from '@planner/plan/schema';
import { messageOf } from '@/services/api/failures';

/** What the user wants done to a photo. Both kinds are remembered, and the one on show is sent. */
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
  if (kind === 'items') return catalogIds.length > 0 ? { prompt: '', catalogIds } : refuse('Choose at least one item.');
  if (!prompt.trim()) return refuse('Describe the change first.');
  return promptProblem(prompt) ? refuse('Shorten the description first.') : { prompt: prompt.trim(), catalogIds: [] };
}
