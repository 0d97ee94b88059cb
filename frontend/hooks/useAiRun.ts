import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Navigation } from '@/config/routes';
import { ALLOWANCE_SPENT, hasRunsLeft, NoReply, type RunStage } from '@/services/api/ai';
import { messageOf, serverErrorOf } from '@/services/api/http';
import { useAccount } from '@/stores/account';
import { type Task, useTask } from './useTask';

type Work = (report: (stage: RunStage) => void) => Promise<unknown>;

export interface AiRun extends Pick<Task<'run'>, 'error' | 'forgetFailure'> {
  readonly isBusy: boolean;
  readonly stage?: RunStage;
  /** Asks the server for the count. If no run is left, it opens the Paywall and resolves to false. */
  checkAllowance(): Promise<boolean>;
  /** `isFree` is for work that takes no new run. */
  start(work: Work, isFree?: boolean): void;
}

/** An AI run, from the check of the allowance to the new count. */
export function useAiRun(): AiRun {
  const navigation = useNavigation<Navigation>();
  const refresh = useAccount((account) => account.refresh);
  const { run, running, error, forgetFailure } = useTask<'run'>();
  const [stage, setStage] = useState<RunStage>();
  const [isAnswerOwed, setAnswerOwed] = useState(false);

  const offerPro = useCallback(
    (reason: string) => navigation.isFocused() && navigation.navigate('Paywall', { reason }),
    [navigation],
  );
  const checkAllowance = useCallback(async () => {
    await refresh();
    const { user } = useAccount.getState();
    if (user && hasRunsLeft(user)) return true;
    offerPro(ALLOWANCE_SPENT);
    return false;
  }, [refresh, offerPro]);

  async function perform(work: Work, isFree: boolean): Promise<void> {
    // A run whose answer was lost may have been the month's last. Collecting it must not need another.
    if (!isFree && !isAnswerOwed && !(await checkAllowance())) return;
    try {
      setStage(0);
      await work(setStage);
      setAnswerOwed(false);
    } catch (thrown) {
      const code = serverErrorOf(thrown)?.code;
      if (thrown instanceof NoReply) setAnswerOwed(true);
      if (code !== 'quota_reached' && code !== 'pro_required') throw thrown;
      offerPro(messageOf(thrown));
    } finally {
      setStage(undefined);
      void refresh();
    }
  }

  return {
    error,
    forgetFailure,
    isBusy: Boolean(running),
    stage,
    checkAllowance,
    start: (work, isFree = false) => run('run', () => perform(work, isFree)),
  };
}
