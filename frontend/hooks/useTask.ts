import { useState } from 'react';
import { messageOf } from '@/services/http';

interface Task<Name> {
  readonly running?: Name;
  /** What the last task threw. */
  readonly failure?: string;
  run(name: Name, work: () => Promise<void>): void;
}

/** For a group of buttons of which one at a time is at work. */
export function useTask<Name extends string>(): Task<Name> {
  const [state, setState] = useState<Omit<Task<Name>, 'run'>>({});
  return {
    ...state,
    run(name, work) {
      if (state.running) return;
      setState({ running: name });
      work().then(
        () => setState({}),
        (error: unknown) => setState({ failure: messageOf(error) }),
      );
    },
  };
}
