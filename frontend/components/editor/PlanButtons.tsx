import type { ReactElement } from 'react';
import { useEditor } from '@/components/editor/useEditor';
import { RoundButton } from '@/components/ui';
import { leaveField } from '@/editor/entry';

/** Floors and Export, over the plan. */
export function PlanButtons(): ReactElement {
  const editor = useEditor();
  function open(kind: 'floors' | 'export'): void {
    if (leaveField(editor)) editor.openSheet({ kind });
  }
  return (
    <>
      <RoundButton label="Floors" icon="layers-outline" look="floating" onPress={() => open('floors')} />
      <RoundButton label="Export" icon="share-outline" look="floating" onPress={() => open('export')} />
    </>
  );
}
