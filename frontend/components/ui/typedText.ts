import { createContext, useContext, useEffect, useState } from 'react';

/** A sheet gives its fields this, and counts those that hold text which closing would lose. */
export const CountTyped = createContext<((change: 1 | -1) => void) | undefined>(undefined);

export function useTypedText(text: string | undefined): void {
  const count = useContext(CountTyped);
  const [first] = useState(text);
  const isTyped = Boolean(text) && text !== first;
  useEffect(() => {
    if (!isTyped) return undefined;
    count?.(1);
    return () => count?.(-1);
  }, [isTyped, count]);
}
