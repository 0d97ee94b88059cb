import { hasSomethingToPrint, NOTHING_TO_EXPORT } from '@planner/plan/printing';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useEditor, useEditorState } from '@/components/editor/useEditor';
import { Callout, MenuRow, ProBadge, Sheet } from '@/components/ui';
import { floorIn } from '@/editor/state';
import { useTask } from '@/hooks/useTask';
import { exportPdf, exportPng } from '@/services/export';
import { useOriginal } from '@/stores/library';
import { useOffscreenRenderer } from './useOffscreenRenderer';

type Format = 'pdf' | 'png';

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor();
  const { design, floor, units, isPro } = useEditorState((state) => ({
    design: state.design,
    floor: floorIn(state),
    units: state.units,
    isPro: state.isPro,
  }));
  const originalFloors = useOriginal(design.variantOf)?.floors;
  const { running, failure, run } = useTask<Format>();
  const { easel, stage } = useOffscreenRenderer();

  function start(format: Format): void {
    if (!isPro) return editor.ports.offerPro('Exporting a plan needs Pro.');
    const shown = { ...design, units, originalFloors };
    run(format, () => (format === 'pdf' ? exportPdf(shown) : exportPng(shown, floor, easel)).then(onClose));
  }

  const markOf = (format: Format): ReactNode =>
    running === format ? <ActivityIndicator aria-label="Exporting" /> : !isPro && <ProBadge />;

  return (
    <Sheet title="Export" onClose={onClose}>
      {stage}
      {design.floors.some(hasSomethingToPrint) ? (
        <>
          <MenuRow
            label="PDF"
            icon="document-outline"
            detail="To print at true scale, one floor to a page"
            onPress={() => start('pdf')}
          >
            {markOf('pdf')}
          </MenuRow>
          <MenuRow
            label="PNG"
            icon="image-outline"
            detail={`A picture of “${floor.name}”`}
            onPress={() => start('png')}
          >
            {markOf('png')}
          </MenuRow>
        </>
      ) : (
        <Callout message={NOTHING_TO_EXPORT} />
      )}
      {failure && <Callout mood="error" message={failure} />}
    </Sheet>
  );
}
