import { type Paper, PAPERS } from '@planner/plan/printing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

const PAPER_KEY = 'planner.paper';
const ALL_PAPERS = Object.values(PAPERS).flat();

/** The paper that was last picked on this device. If storage fails, it has only to be picked again. */
export function usePaperChoice(): [Paper | undefined, (paper: Paper) => void] {
  const [paper, setPaper] = useState<Paper>();
  useEffect(
    () =>
      void AsyncStorage.getItem(PAPER_KEY).then(
        (stored) => stored && setPaper((picked) => picked ?? ALL_PAPERS.find(({ name }) => name === stored)),
        () => undefined,
      ),
    [],
  );
  function pick(picked: Paper): void {
    setPaper(picked);
    AsyncStorage.setItem(PAPER_KEY, picked.name).catch(() => undefined);
  }
  return [paper, pick];
}
