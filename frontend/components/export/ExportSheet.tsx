import { isRefusal } from '@planner/plan/model';
import { formatScale, hasSomethingToPrint, NOTHING_TO_EXPORT, pageSetupOf } from '@planner/plan/printing';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useEditor, useEditorState } from '@/components/editor/useEditor';
import { LinkSettings } from '@/components/links/LinkSettings';
import { Callout, MenuRow, ProBadge, Sheet } from '@/components/ui';
import { floorIn } from '@/editor/state';
import { useTask } from '@/hooks/useTask';
import { exportPdf, exportPng } from '@/services/export';
import { PaperPicker } from './PaperPicker';
import { useOffscreenRenderer } from './useOffscreenRenderer';
import { usePaperChoice } from './usePaperChoice';

type Format = 'pdf' | 'png';

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor();
  const { design, floor, units, isPro, originalFloors } = useEditorState((state) => ({
    design: state.design,
    floor: floorIn(state),
    units: state.units,
    isPro: state.isPro,
    originalFloors: state.originalFloors,
  }));
  const { running, failure, run } = useTask<Format>();
  const { renderOffscreen, offscreenView } = useOffscreenRenderer();
  const [paper, setPaper] = usePaperChoice();
  const [isLinking, setLinking] = useState(false);
  const shown = useMemo(() => ({ ...design, units, originalFloors }), [design, units, originalFloors]);
  const setup = useMemo(() => pageSetupOf(shown, paper), [shown, paper]);
  const scaleText = (scale: number): string =>
    design.draft?.scaleSet === false ? 'not to scale' : `at ${formatScale(scale)}`;

  function start(format: Format): void {
    if (!isPro) return editor.ports.offerPro('Exporting a plan needs Pro.');
    run(format, () =>
      (format === 'pdf' ? exportPdf(shown, paper) : exportPng(shown, floor, renderOffscreen)).then(onClose),
    );
  }

  function shareLink(): void {
    editor.saveUnits();
    setLinking(true);
  }

  const markOf = (format: Format): ReactNode =>
    running === format ? <ActivityIndicator aria-label="Exporting" /> : !isPro && <ProBadge />;

  if (isLinking) {
    return (
      <Sheet title="Share a link" onClose={onClose}>
        <LinkSettings designId={design.id} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Export" onClose={onClose}>
      {offscreenView}
      {design.floors.some(hasSomethingToPrint) ? (
        <>
          <PaperPicker units={units} name={isRefusal(setup) ? paper?.name : setup.paper.name} onChange={setPaper} />
          <MenuRow
            label="PDF"
            icon="document-outline"
            detail={
              isRefusal(setup)
                ? setup.refused
                : `The builder’s drawing, on ${setup.paper.name} ${scaleText(setup.scale)}`
            }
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
          <MenuRow label="Share a link" icon="link-outline" detail="To walk through in a browser" onPress={shareLink} />
        </>
      ) : (
        <Callout message={NOTHING_TO_EXPORT} />
      )}
      {failure && <Callout mood="error" message={failure} />}
    </Sheet>
  );
}
