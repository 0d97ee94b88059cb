import type { DesignSummary } from '@planner/plan/api';
import { type Design, isRefusal } from '@planner/plan/model';
import { createContext, useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import type { Navigation } from '@/config/routes';
import { type DesignLibrary, type SaveState } from '@/services/sync';
import { useConnection } from './connection';

/** The signed-in account's library, set by `startServices`. */
export const useLibrary = create<{ readonly library?: DesignLibrary }>(() => ({}));

export const currentLibrary = (): DesignLibrary | undefined => useLibrary.getState().library;
export const currentDesign = (id: string): Design | undefined => currentLibrary()?.design(id);

/** Derive `design` from the latest one and leave its `updatedAt` alone: that is how a stale edit is noticed. */
export const saveDesign = (design: Design): void => void currentLibrary()?.save(design);

/** The screen that the components under it belong to. While it is covered they are told nothing, and cost an edit nothing. */
export const CoverableScreen = createContext<Pick<Navigation, 'isFocused' | 'addListener'> | undefined>(undefined);

/** `read` must give the same value until the library changes. */
export function useFromLibrary<T>(read: (library: DesignLibrary) => T): T | undefined {
  const { library } = useLibrary();
  const screen = useContext(CoverableScreen);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [
        library?.subscribe(() => screen?.isFocused() !== false && listener()),
        screen?.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [library, screen],
  );
  return useSyncExternalStore(subscribe, () => library && read(library));
}

const NO_SUMMARIES: readonly DesignSummary[] = [];

export const useDesignSummaries = (): readonly DesignSummary[] =>
  useFromLibrary((library) => library.summaries()) ?? NO_SUMMARIES;

export interface OpenDesign {
  readonly design?: Design;
  readonly error?: string;
}

/** Fetches the design if need be, keeps it on the device meanwhile, and follows every save and pull. */
export function useDesign(id: string): OpenDesign {
  const { library } = useLibrary();
  const design = useFromLibrary((from) => from.design(id));
  const { isOnline } = useConnection();
  const [opened, setOpened] = useState<{ id: string; refusal?: string }>();
  const isMissing = !design;

  // It is asked for again when it goes missing, to learn why.
  useEffect(() => {
    void library
      ?.open(id)
      .then((outcome) => setOpened({ id, refusal: isRefusal(outcome) ? outcome.refused : undefined }));
  }, [library, id, isOnline, isMissing]);
  useEffect(() => library?.hold(id), [library, id]);

  return design || opened?.id !== id ? { design } : { error: opened.refusal };
}

/** The design that another tries a change to, if it is on this device. */
export const useOriginal = (originalId?: string): Design | undefined =>
  useFromLibrary((library) => (originalId ? library.design(originalId) : undefined));

const SAVE_LABELS = { saved: 'Saved', saving: 'Saving', offline: 'Offline', failed: 'Not saved' } as const;

export function useSaveState(id: string): SaveState & { readonly label: string } {
  const status = useFromLibrary((library) => library.saveState(id).status) ?? 'saving';
  const reason = useFromLibrary((library) => library.saveState(id).reason);
  return { status, reason, label: SAVE_LABELS[status] };
}
