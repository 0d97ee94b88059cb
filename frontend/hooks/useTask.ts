import { useRef, useState } from 'react';
import { messageOf } from '@/services/api/http';

export interface Task<Name> {
  readonly running?: Name;
  /** What the last task threw. */
  readonly failure?: string;
  readonly error?: unknown;
  run(name: Name, work: () => Promise<unknown>): void;
  forgetFailure(): void;
}

/** For a group of buttons of which one at a time is at work. */
export function useTask<Name extends string>(): Task<Name> {
  const [state, setState] = useState<Pick<Task<Name>, 'running' | 'failure' | 'error'>>({});
  // Two quick taps can both come before the next render.
  const isRunning = useRef(false);
  return {
    ...state,
    run(name, work) {
      if (isRunning.current) return;
      isRunning.current = true;
      setState({ running: name });
      work()
        .finally(() => (isRunning.current = false))
        .then(
          () => setState({}),
          (error: unknown) => setState({ failure: messageOf(error), error }),
        );
    },
    forgetFailure: () => setState(({ running }) => ({ running })),
  };
}
