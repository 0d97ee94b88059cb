import type { Unsaved } from '@planner/plan/api';
import { useCallback, useEffect } from 'react';
import { api } from '@/services/api/client';
import { sendWaitingDesigns } from '@/stores/gallery';
import { useAccount } from '@/stores/account';
import { useServerData } from './useServerData';

const POLL_MS = 2_000;

/** The latest result that was counted but never saved. A run that is still under way is followed to its end. */
export function useUnsaved<Result>(kind: 'plan-import' | 'redesign'): Partial<Unsaved<Result>> & { reload(): void } {
  const { body, failure, reload } = useServerData(
    useCallback(() => sendWaitingDesigns().then(() => api.unsaved<Result>(kind)), [kind]),
  );
  const refreshCount = useAccount((account) => account.refresh);
  useEffect(() => {
    if (!body?.isRunning) return undefined;
    const timer = setTimeout(reload, POLL_MS);
    return () => clearTimeout(timer);
  }, [body, failure, reload]);
  useEffect(() => (body?.isRunning ? () => void refreshCount() : undefined), [body?.isRunning, refreshCount]);
  return { ...body, reload };
}
