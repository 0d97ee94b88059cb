import type { ReactElement } from 'react';
import { Callout } from '@/components/ui';
import { useFromLibrary } from '@/stores/library';

/** Gives the first reason in full. The others are in the menus of their designs. */
export function SyncProblems(): ReactElement | null {
  const message = useFromLibrary((library) => {
    const [first, ...others] = library.problems();
    const more = others.length > 0 ? ` (and ${others.length} more)` : '';
    return first && `“${first.name}”${more} is not saved. ${first.reason}`;
  });
  return message ? <Callout mood="error" message={message} /> : null;
}
