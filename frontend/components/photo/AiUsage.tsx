import { FREE_AI_RUNS_PER_MONTH } from '@planner/plan/model';
import type { ReactElement } from 'react';
import { Txt } from '@/components/ui';
import { useAccount, useIsPro } from '@/stores/account';

/** The server's count, as a sentence. */
export function useAiUsage(): string {
  const used = useAccount(({ user }) => user?.aiRunsThisMonth ?? 0);
  return useIsPro()
    ? 'Unlimited AI runs with Pro'
    : `${used} of ${FREE_AI_RUNS_PER_MONTH} free AI runs used this month`;
}

export function AiUsage(): ReactElement {
  return (
    <Txt kind="caption" color="softInk" centred>
      {useAiUsage()}
    </Txt>
  );
}
