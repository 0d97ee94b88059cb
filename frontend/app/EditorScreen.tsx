import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, AppState, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Design } from '@planner/plan/model';
import { ChangeKey } from '@/components/comparison/ChangeKey';
import { ConflictNotice } from '@/components/designs/ConflictNotice';
import { DesignUnavailable } from '@/components/designs/DesignUnavailable';
import { CatalogueSheet } from '@/components/editor/CatalogueSheet';
import { ContentsSheet } from '@/components/editor/ContentsSheet';
import { EditorControls } from '@/components/editor/EditorControls';
import { EditorHeader } from '@/components/editor/EditorHeader';
import { HardwareKeys } from '@/components/editor/HardwareKeys';
import { ItemNameSheet } from '@/components/editor/ItemNameSheet';
import { NoteSheet } from '@/components/editor/NoteSheet';
import { PlanCanvas } from '@/components/editor/PlanCanvas';
import { PlanSettingsSheet } from '@/components/editor/PlanSettingsSheet';
import { RoomNameSheet } from '@/components/editor/RoomNameSheet';
import { EditorContext, useEditor, useEditorState } from '@/components/editor/useEditor';
import { WallKindSheet } from '@/components/editor/WallKindSheet';
import { ExportSheet } from '@/components/export/ExportSheet';
import { FinishesSheet } from '@/components/floors/FinishesSheet';
import { FloorBelow } from '@/components/floors/FloorBelow';
import { FloorsSheet } from '@/components/floors/FloorsSheet';
import { openPaywall } from '@/components/pro/openPaywall';
import { Page } from '@/components/ui';
import { finishPanel, leaveField } from '@/editor/entry';
import { switchFloor } from '@/editor/floors';
import { formOf } from '@/editor/forms';
import { type KeyPress, pressKey } from '@/editor/keys';
import { listOpenEditor } from '@/editor/openEditors';
import { CanvasGestures } from '@/editor/CanvasGestures';
import { useBackButton } from '@/hooks/useBackButton';
import { usePalette } from '@/hooks/usePalette';
import { tick } from '@/services/device/haptics';
import { notify } from '@/services/device/notices';
import { useIsPro } from '@/stores/account';
import { Editor } from '@/editor/store';
import { currentDesign, currentLibrary, saveDesign, useDesign, useOriginal } from '@/stores/library';
import type { Navigation, ScreenProps } from '@/config/routes';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>): ReactElement {
  const { design, error } = useDesign(route.params.designId);
  if (design) return <OpenEditor key={design.id} design={design} floorId={route.params.floorId} />;
  return (
    <Page title="Plan" onBack={() => navigation.goBack()}>
      {error ? (
        <DesignUnavailable designId={route.params.designId} reason={error} />
      ) : (
        <ActivityIndicator aria-label="Opening the plan" />
      )}
    </Page>
  );
}

/** One element for good, so that the canvas is not drawn again with the screen. */
const UNDERLAY = <FloorBelow />;

function save(design: Design): Design {
  saveDesign(design);
  return currentDesign(design.id) ?? design;
}

function OpenEditor({ design, floorId }: { design: Design; floorId?: string }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const isPro = useIsPro();
  const [editor] = useState(
    () =>
      new Editor(design, isPro, {
        save,
        notify,
        tick,
        offerPro: (reason, onUnlocked) => openPaywall(navigation, reason, onUnlocked),
      }),
  );
  // The library is asked again, since an edit may have been made after this render.
  useEffect(() => editor.adoptDesign(currentDesign(design.id) ?? design), [editor, design]);
  useEffect(() => editor.setPro(isPro), [editor, isPro]);
  const originalFloors = useOriginal(design.variantOf)?.floors;
  useEffect(() => editor.compareWith(originalFloors), [editor, originalFloors]);
  useEffect(() => {
    if (floorId && floorId !== editor.getState().floorId) switchFloor(editor, floorId);
  }, [editor, floorId]);
  useEffect(() => listOpenEditor(editor), [editor]);
  const isDragging = useStore(editor.preview, Boolean);
  useEffect(() => {
    currentLibrary()?.setDragging(isDragging);
    return () => currentLibrary()?.setDragging(false);
  }, [isDragging]);
  return <EditorView editor={editor} designId={design.id} variantOf={design.variantOf} />;
}

interface Props {
  editor: Editor;
  designId: string;
  variantOf?: string;
}

/** It does not take the design, so an edit renders only the parts that select something of it. */
const EditorView = memo(function EditorView({ editor, designId, variantOf }: Props): ReactElement {
  const navigation = useNavigation<Navigation>();
  const palette = usePalette();
  const [gestures] = useState(() => new CanvasGestures(editor));
  const onKey = useCallback((press: KeyPress) => pressKey(editor, gestures, press), [editor, gestures]);

  useFocusEffect(
    useCallback(() => {
      const leaving = AppState.addEventListener('change', () => editor.saveUnits());
      return () => {
        leaving.remove();
        editor.saveUnits();
      };
    }, [editor]),
  );

  const leaveFor = (go: () => void) => (): void => {
    if (!leaveField(editor)) return;
    editor.saveUnits();
    go();
  };
  const goBack = leaveFor(() => navigation.goBack());
  useBackButton(() => (formOf(editor) ? finishPanel(editor) : goBack()));
  const openOther = (otherId: string): void => leaveFor(() => navigation.navigate('Editor', { designId: otherId }))();
  const view3d = (): void => navigation.navigate('Viewer', { designId, floorId: editor.getState().floorId });

  return (
    <EditorContext value={editor}>
      <View style={[styles.fill, { backgroundColor: palette.paper }]}>
        <SafeAreaView
          edges={['top', 'left', 'right']}
          style={[styles.header, { backgroundColor: palette.card, borderColor: palette.line }]}
        >
          <EditorHeader onBack={goBack} onView3d={leaveFor(view3d)} />
        </SafeAreaView>
        <View style={styles.fill}>
          <PlanCanvas gestures={gestures} underlay={UNDERLAY} />
          <EditorControls
            banner={
              <>
                <ConflictNotice designId={designId} onOpen={openOther} />
                {variantOf && <ChangeKey originalId={variantOf} />}
              </>
            }
          />
        </View>
        <WhileOnTop>
          <HardwareKeys onKey={onKey} />
          {/* A sheet would cover the Paywall. It is there again on the way back. */}
          <OpenSheet />
        </WhileOnTop>
      </View>
    </EditorContext>
  );
});

const WhileOnTop = ({ children }: { children: ReactNode }): ReactNode => useIsFocused() && children;

function OpenSheet(): ReactElement | null {
  const editor = useEditor();
  const sheet = useEditorState((state) => state.sheet);
  const close = (): void => editor.closeSheet();
  switch (sheet?.kind) {
    case 'catalogue':
      return <CatalogueSheet onClose={close} />;
    case 'contents':
      return <ContentsSheet onClose={close} />;
    case 'itemName':
      return <ItemNameSheet id={sheet.id} onClose={close} />;
    case 'roomName':
      return <RoomNameSheet point={sheet.point} onClose={close} />;
    case 'note':
      return <NoteSheet note={sheet.note} onClose={close} />;
    case 'finishes':
      return <FinishesSheet point={sheet.point} onClose={close} />;
    case 'wallKind':
      return <WallKindSheet onClose={close} />;
    case 'settings':
      return <PlanSettingsSheet onClose={close} />;
    case 'floors':
      return <FloorsSheet adding={sheet.adding} onClose={close} />;
    case 'export':
      return <ExportSheet onClose={close} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
});
