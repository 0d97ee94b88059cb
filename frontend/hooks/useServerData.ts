import { isRecord } from '@planner/plan/schema';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { UNREACHABLE } from '@/services/api/failures';
import { http } from '@/services/api/http';
import { useIsOnline } from './useIsOnline';

export interface ServerData<Body> {
  readonly body?: Body;
  readonly failure?: unknown;
  reload(): void;
}

/** Asks the server whenever the screen comes into view or the connection returns. The last answer stays meanwhile. */
export function useServerData<Body>(path: string, before?: () => Promise<void>): ServerData<Body> {
  const isOnline = useIsOnline();
  const [state, setState] = useState<Omit<ServerData<Body>, 'reload'>>({});
  const reload = useCallback(() => {
    Promise.resolve(before?.())
      .then(() => http.get<Body>(path))
      .then(({ data }) => (isRecord(data) ? setState({ body: data }) : Promise.reject(new Error(UNREACHABLE))))
      .catch((failure: unknown) => setState(({ body }) => ({ body, failure })));
  }, [path, before]);
  useFocusEffect(useCallback(() => (isOnline ? reload() : undefined), [isOnline, reload]));
  return { ...state, reload };
}
