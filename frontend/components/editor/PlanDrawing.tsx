import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { boxSeen, frameOfSize, gridShapes, pictureOf, svgTransform, untintedPictureOf } from '@planner/plan/drawing';
import { WallChangesLayer } from '@/components/comparison/WallChangesLayer';
import { LabelLayer } from '@/components/plan/LabelLayer';
import { ShapeLayer } from '@/components/plan/ShapeLayer';
import { visibleLabels } from '@/editor/labels';
import { shapesOfOverlay, warningsOf } from '@/editor/overlay';
import { storeyIn, visiblePhoto, wallChangesIn } from '@/editor/state';
import { OVERSCAN_PX } from '@/editor/viewport';
import { useEditor, useEditorState, useOpenForm, usePreview, useViewport } from './useEditor';

/** The plan at rest: grid, floor, warnings, selection and labels. */
export const PlanDrawing = memo(function PlanDrawing({ underlay }: { underlay?: ReactNode }): ReactElement {
  const editor = useEditor();
  const form = useOpenForm();
  const { drawn, widthPx, heightPx } = useViewport(({ drawn, widthPx, heightPx }) => ({ drawn, widthPx, heightPx }));
  const { changes, storey, units, pen, showsLooseEnds, isOverPhoto } = useEditorState((state) => ({
    // Not the design itself, which is a new one each time it has been stored or sent.
    floors: state.design.floors,
    draft: state.design.draft,
    changes: wallChangesIn(state),
    storey: storeyIn(state),
    units: state.units,
    pen: state.pen,
    showsLooseEnds: state.showsLooseEnds,
    changed: state.changed,
    isOverPhoto: visiblePhoto(state) !== undefined,
  }));
  const isDragging = usePreview((preview) => preview !== null);
  const isRemeasuring = usePreview((preview) => preview?.measures !== undefined);
  const { pxPerMm } = drawn;

  const grid = useMemo(
    () => gridShapes(boxSeen(drawn, frameOfSize(widthPx, heightPx, -OVERSCAN_PX)), drawn.pxPerMm, units),
    [drawn, widthPx, heightPx, units],
  );
  const selection = isDragging ? {} : (form?.overlay ?? { anchors: pen ? [pen.run.at] : [] });
  const marks = [warningsOf(editor.getState().design, storey.floor, showsLooseEnds), selection].flatMap((overlay) =>
    shapesOfOverlay(overlay, pxPerMm),
  );
  const labels = visibleLabels(editor, form);

  return (
    <Svg width={widthPx + 2 * OVERSCAN_PX} height={heightPx + 2 * OVERSCAN_PX} style={styles.overscan}>
      <G transform={`translate(${OVERSCAN_PX} ${OVERSCAN_PX})`}>
        <G testID="plan-millimetres" transform={svgTransform(drawn)}>
          {!isOverPhoto && <ShapeLayer shapes={grid} pxPerMm={pxPerMm} />}
          {underlay}
          <ShapeLayer shapes={(isOverPhoto ? untintedPictureOf : pictureOf)(storey)} pxPerMm={pxPerMm} />
          {changes && <WallChangesLayer changes={changes} pxPerMm={pxPerMm} />}
          <ShapeLayer shapes={marks} pxPerMm={pxPerMm} />
        </G>
        {/* Hidden and not removed, so that the end of a drag has only the changed labels to render. */}
        <G opacity={isRemeasuring ? 0 : 1}>
          <LabelLayer labels={labels} isOverPhoto={isOverPhoto} />
        </G>
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  overscan: { position: 'absolute', left: -OVERSCAN_PX, top: -OVERSCAN_PX },
});
