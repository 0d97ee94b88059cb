import { type ReactElement, type ReactNode } from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DraftBar } from '@/components/draft/DraftBar';
import { PhotoSwitch } from '@/components/draft/PhotoSwitch';
import { Callout } from '@/components/ui';
import { COLUMN_WIDTH_PT, floatingCard, GAP, RADIUS } from '@/config/theme';
import { setCover } from '@/editor/cover';
import { floorIn, readOnlyReason } from '@/editor/state';
import type { CoveredEdges } from '@/editor/viewport';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { usePalette } from '@/hooks/usePalette';
import { useSaveState } from '@/stores/library';
import { CanvasControls } from './CanvasControls';
import { FirstSteps } from './FirstSteps';
import { Inspector, InspectorNotes } from './Inspector';
import { KeepInView } from './KeepInView';
import { SolveNotice } from './SolveNotice';
import { ToolDock } from './ToolDock';
import { useEditor, useEditorState, useOpenForm, usePreview } from './useEditor';

const SIDE_PANEL_PT = 360;
/** The panel leaves at least this much of the canvas. */
const LEAST_CANVAS_PT = 224;
/** On a screen that is wider than this share of its height, the panel stands at the side. */
const WIDE_SHARE = 1.2;
/** Under this height, the keypad leaves room for only one row of fields. */
const SHORT_PT = 700;

interface Props {
  /** Shown under the top row. The plan is kept clear of it. */
  banner?: ReactNode;
}

function SaveProblem(): ReactElement | null {
  const { reason } = useSaveState(useEditorState(({ design }) => design.id));
  return reason ? <Callout mood="error" message={reason} /> : null;
}

/** Everything that lies over the canvas. It tells the viewport how much it covers, and keeps the selection in view. */
export function EditorControls({ banner }: Props): ReactElement {
  const editor = useEditor();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const form = useOpenForm();
  const { lock, isBlank, isTyping, isScaling, hasNotice } = useEditorState((state) => ({
    lock: readOnlyReason(state),
    isTyping: state.entry.fieldKey !== null,
    isScaling: state.selection?.kind === 'scale',
    hasNotice: state.notice !== null,
    isBlank:
      !state.design.draft &&
      state.design.floors.length === 1 &&
      floorIn(state).walls.length + floorIn(state).items.length === 0,
  }));
  const showsFirstSteps = usePreview((preview) => isBlank && !preview);
  const isWide = width > height * WIDE_SHARE;
  const isLandscape = useIsLandscape();

  const measure =
    (coverOf: (layout: LayoutRectangle) => Partial<CoveredEdges>) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
      // A browser reports a screen that is hidden behind another as having no size.
      if (layout.width > 0) setCover(editor, coverOf(layout));
    };

  const sides = { paddingLeft: insets.left + GAP.s, paddingRight: insets.right + GAP.s };
  const isAside = form ? isWide : isLandscape;
  const isShort = height < SHORT_PT;
  const notesApart = form !== undefined && isAside && isLandscape && isTyping;
  // A short screen has no room for the notice and the keypad in one panel.
  const noticeOnTop = hasNotice && isShort && !isAside && form !== undefined;
  // What a panel leaves of a small screen is all needed for the plan.
  const isCramped = form !== undefined && isShort;
  return (
    <View style={[styles.controls, isAside && styles.sideBySide]}>
      <KeepInView form={form} />
      <View style={styles.open}>
        <View onLayout={measure(({ height: topPx }) => ({ topPx }))} style={[styles.top, sides]}>
          {noticeOnTop && <SolveNotice />}
          {!isCramped && !isLandscape && <CanvasControls />}
          <SaveProblem />
          {lock ? <Callout mood="caution" message={lock} /> : null}
          {!isCramped && banner}
          <DraftBar />
        </View>
        {(!isCramped || (isScaling && !isTyping)) && (
          <View style={[styles.corner, sides]}>
            <PhotoSwitch />
          </View>
        )}
        {showsFirstSteps && !form && !lock && <FirstSteps />}
        {isAside && (
          <View
            onLayout={measure(({ height: bottomPx }) => ({ bottomPx }))}
            style={[styles.notes, sides, { paddingBottom: insets.bottom + GAP.s }]}
          >
            <SolveNotice />
            {notesApart && <InspectorNotes form={form} />}
          </View>
        )}
      </View>
      <View
        onLayout={measure((panel) => (isAside ? { rightPx: panel.width } : { rightPx: 0, bottomPx: panel.height }))}
        style={[
          { paddingBottom: insets.bottom + GAP.s },
          form
            ? [isAside ? styles.sidePanel : styles.bottomPanel, floatingCard(palette)]
            : [styles.dock, isAside ? { paddingTop: GAP.s, paddingRight: sides.paddingRight } : sides],
          form &&
            isAside && {
              width: Math.min(SIDE_PANEL_PT + insets.right, width - LEAST_CANVAS_PT),
              paddingRight: sides.paddingRight,
            },
        ]}
      >
        {!isAside && !noticeOnTop && <SolveNotice />}
        {form ? (
          <Inspector form={form} isShort={isShort} notesApart={notesApart} />
        ) : (
          !lock && <ToolDock shape={isAside ? 'column' : isWide ? 'oneRow' : 'twoRows'} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  sideBySide: { flexDirection: 'row' },
  open: { flex: 1, pointerEvents: 'box-none' },
  top: { paddingTop: GAP.s, gap: GAP.s, pointerEvents: 'box-none' },
  // One button hides too little for the plan to be kept clear of it.
  corner: { alignItems: 'flex-end', paddingTop: GAP.s, pointerEvents: 'box-none' },
  notes: { marginTop: 'auto', gap: GAP.s, pointerEvents: 'box-none' },
  dock: { alignItems: 'center', pointerEvents: 'box-none' },
  bottomPanel: {
    width: '100%',
    maxWidth: COLUMN_WIDTH_PT,
    maxHeight: '76%',
    alignSelf: 'center',
    paddingTop: GAP.s + 2,
    paddingHorizontal: GAP.s + 2,
    borderTopLeftRadius: RADIUS.l,
    borderTopRightRadius: RADIUS.l,
  },
  sidePanel: { paddingTop: 6, paddingHorizontal: GAP.s },
});
