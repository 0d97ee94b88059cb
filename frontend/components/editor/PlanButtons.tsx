import type { ReactElement } from 'react';
import { useEditor } from '@/components/editor/useEditor';
import { RoundButton } from '@/components/ui';
import { openCheck } from '@/editor/checks/checkForm';
import { leaveField } from '@/editor/entry';

/** Check, Floors and Export, over the plan. */
export function PlanButtons(): ReactElement {
  const editor = useEditor();
  function open(kind: 'floors' | 'export'): void {
    if (leaveField(editor)) editor.openSheet({ kind });
  }
  return (
    <>
      <RoundButton
        label="Check"
        icon="checkmark-done"
        look="floating"
        onPress={() => leaveField(editor) && openCheck(editor)}
      />
      <RoundButton label="Floors" icon="layers-outline" look="floating" onPress={() => open('floors')} />
      <RoundButton label="Export" icon="share-outline" look="floating" onPress={() => open('export')} />
    </>
  );
}
