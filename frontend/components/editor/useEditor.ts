import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { formOf } from '@/editor/forms';
import type { Form } from '@/editor/forms/form';
import type { Overlay } from '@/editor/overlay';
import type { EditorState } from '@/editor/state';
import type { Editor } from '@/editor/store';
import type { ViewportState } from '@/editor/viewport';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('This component belongs inside the Editor.');
  return editor;
}

/** An object or array that the selector builds is compared field by field. */
export const useEditorState = <T>(select: (state: EditorState) => T): T => useStore(useEditor(), useShallow(select));

export const useViewport = <T>(select: (state: ViewportState) => T): T =>
  useStore(useEditor().viewport, useShallow(select));

export const usePreview = <T>(select: (preview: Overlay | null) => T): T => useStore(useEditor().preview, select);

export function useOpenForm(): Form | undefined {
  const editor = useEditor();
  const inputs = useEditorState(({ design, floorId, units, selection, entry, pen }) =>
    selection ? [design.floors, design.ceilingHeightMm, floorId, units, selection, entry, pen] : [],
  );
  const pxPerMm = useViewport(({ drawn }) => drawn.pxPerMm);
  // The form reads the stores itself. These are the parts that it depends on.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  return useMemo(() => formOf(editor), [editor, inputs, pxPerMm]);
}
