import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useIsOnline } from './useIsOnline';

export interface ServerData<Body> {
  readonly body?: Body;
  readonly failure?: unknown;
  reload(): void;
}

/**
 * Asks the server whenever the screen comes into view or the connection returns. The last answer stays meanwhile.
 * `load` must be the same function from one render to the next.
 */
export function useServerData<Body>(load: () => Promise<Body>): ServerData<Body> {
  const isOnline = useIsOnline();
  const [state, setState] = useState<Omit<ServerData<Body>, 'reload'>>({});
  const reload = useCallback(() => {
    load().then(
      (body) => setState({ body }),
      (failure: unknown) => setState(({ body }) => ({ body, failure })),
    );
  }, [load]);
  useFocusEffect(useCallback(() => (isOnline ? reload() : undefined), [isOnline, reload]));
  return { ...state, reload };
}
