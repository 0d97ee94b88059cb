import { shallow } from 'zustand/shallow';
import { formOf } from './forms';
import type { Editor } from './store';
import type { CoveredEdges } from './viewport';

/** Records how much of the canvas the controls hide. A fitted plan takes the room that a panel or a notice gives back. */
export function setCover(editor: Editor, edges: Partial<CoveredEdges>): void {
  const { cover: known, isUntouched, isFitted, animates } = editor.viewport.getState();
  const cover = { ...known, ...edges };
  editor.viewport.setState({ cover });
  if (isUntouched) editor.zoomToFit(animates);
  else if (isFitted && !shallow(cover, known) && !formOf(editor)) editor.zoomToFit();
}
