import { useEffect, useState } from 'react';

export interface DeferredCode<Code> {
  /** Answers with nothing if the code could not be fetched. */
  load(): Promise<Code | undefined>;
  /** Loads it if it is not there yet. Unlike `lazy`, it costs no render once it is, and can be tried again. */
  useCode(): { code?: Code; hasFailed: boolean; retry: () => void };
}

/** Code that the first screen does without. A phone has it in its bundle, and a browser fetches it. */
export function deferredCode<Code>(importCode: () => Promise<Code>): DeferredCode<Code> {
  let loaded: Code | undefined;
  const load = (): Promise<Code | undefined> =>
    importCode().then(
      (code) => (loaded = code),
      () => undefined,
    );

  function useCode(): ReturnType<DeferredCode<Code>['useCode']> {
    const [{ code, hasFailed }, setState] = useState({ code: loaded, hasFailed: false });
    useEffect(() => {
      if (!code && !hasFailed) void load().then((found) => setState({ code: found, hasFailed: !found }));
    }, [code, hasFailed]);
    return { code, hasFailed, retry: () => setState({ code, hasFailed: false }) };
  }
  return { load, useCode };
}
