import { useEffect, useRef } from 'react';
import type { Box } from '@planner/plan/geometry';
import { formOf } from '@/editor/forms';
import type { Form } from '@/editor/forms/form';
import { type CoveredEdges, forgetReveal, reveal, undoReveal } from '@/editor/viewport';
import { useEditor, useViewport } from './useEditor';

/** Moves the plan so that a panel does not hide its subject, and back again as the panel shrinks or closes. */
export function KeepInView({ form }: { form: Form | undefined }): null {
  const editor = useEditor();
  const cover = useViewport((state) => state.cover);
  const extentKey = form && JSON.stringify([form.extent]);
  const last = useRef<{ extent?: Box; cover: CoveredEdges }>({ cover });
  useEffect(() => {
    const { viewport } = editor;
    const open = formOf(editor);
    const before = last.current;
    if (open) {
      last.current = { extent: open.extent ?? before.extent, cover };
      const move = cover.bottomPx < before.cover.bottomPx ? undoReveal : reveal;
      if (open.extent) move(viewport, open.extent, open.isCloseUp);
    } else if (before.cover !== cover) {
      // The dock has now taken the panel's place, and has been measured.
      if (before.extent && viewport.getState().beforePanel) undoReveal(viewport, before.extent);
      forgetReveal(viewport);
      last.current = { cover };
    }
  }, [editor, extentKey, cover]);
  return null;
}
