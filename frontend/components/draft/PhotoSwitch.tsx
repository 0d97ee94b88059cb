import type { ReactElement } from 'react';
import { useEditor, useEditorState } from '@/components/editor/useEditor';
import { RoundButton } from '@/components/ui';
import { togglePhoto } from '@/editor/draft';
import { draftIn, readOnlyReason } from '@/editor/state';

/** Shows or hides the photo that a plan lies on, if it has one. */
export function PhotoSwitch(): ReactElement | null {
  const editor = useEditor();
  const draft = useEditorState((state) => (readOnlyReason(state) ? undefined : draftIn(state)));
  if (!draft) return null;
  return (
    <RoundButton
      label="Photo"
      icon="image-outline"
      look="floating"
      on={!draft.hidden}
      onPress={() => togglePhoto(editor)}
    />
  );
}
