import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { TryChangeButton } from '@/components/comparison/TryChangeButton';
import { Button, Icon, type IconName, RoundButton, Tappable, Txt } from '@/components/ui';
import { floatingCard, GAP, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { chooseTool } from '@/editor/commands';
import { startTyping } from '@/editor/pen';
import type { ToolName } from '@/editor/state';
import { startRoomBySize } from '@/editor/tools/roomTool';
import { usePalette } from '@/hooks/usePalette';
import { useEditor, useEditorState } from './useEditor';
import { WALL_KINDS } from './WallKindSheet';

const TOOL_BUTTONS: readonly { name: ToolName | 'furniture'; label: string; icon: IconName }[] = [
  { name: 'wall', label: 'Wall', icon: 'pencil-outline' },
  { name: 'room', label: 'Room', icon: 'square-outline' },
  { name: 'door', label: 'Door', icon: 'enter-outline' },
  { name: 'window', label: 'Window', icon: 'browsers-outline' },
  { name: 'furniture', label: 'Furniture', icon: 'bed-outline' },
  { name: 'select', label: 'Select', icon: 'navigate-outline' },
];

const HINTS: Record<Exclude<ToolName, 'wall'>, string> = {
  room: 'Tap a room to name, or a wall to build on',
  door: 'Tap a wall to add a door or a doorway',
  window: 'Tap a wall to add a window',
  select: 'Tap to change, drag to move',
};

type DockShape = 'twoRows' | 'oneRow' | 'column';

interface Props {
  shape: DockShape;
}

/** The six tools, with a line that says what the current one does. */
export const ToolDock = memo(function ToolDock({ shape }: Props): ReactElement {
  const editor = useEditor();
  const palette = usePalette();
  const tool = useEditorState((state) => state.tool);
  const wallKind = useEditorState((state) => state.wallKind);
  const wallHint = useEditorState((state) => (state.isSnapping ? WALL_KINDS[state.wallKind].hint : 'Snapping is off'));
  const canTryChange = useEditorState(({ design }) => !design.variantOf && design.floors[0].walls.length > 0);
  const parts = SHAPES[shape];
  return (
    <View style={[styles.dock, parts.dock, floatingCard(palette)]}>
      <View style={[styles.hintRow, parts.hintRow]}>
        {tool === 'select' && canTryChange ? (
          <TryChangeButton />
        ) : (
          <Txt kind="caption" color="softInk" numberOfLines={2} centred={shape === 'column'} style={styles.hint}>
            {tool === 'wall' ? wallHint : HINTS[tool]}
          </Txt>
        )}
        {tool === 'wall' && (
          <View style={styles.tools}>
            {wallKind !== 'divider' && (
              <Button label="Type lengths" look="plain" compact onPress={() => startTyping(editor)} />
            )}
            <RoundButton
              label="Wall options"
              icon="ellipsis-horizontal-circle-outline"
              look="bare"
              color="blueInk"
              onPress={() => editor.openSheet({ kind: 'wallKind' })}
            />
          </View>
        )}
        {tool === 'select' && (
          <View style={styles.tools}>
            <Button label="Measure" look="plain" compact onPress={() => editor.select({ kind: 'span', from: [] })} />
            <RoundButton
              label="List"
              icon="list"
              look="bare"
              color="blueInk"
              onPress={() => editor.openSheet({ kind: 'contents' })}
            />
          </View>
        )}
        {tool === 'room' && (
          <Button label="Room by size" icon="add" look="plain" compact onPress={() => startRoomBySize(editor)} />
        )}
      </View>
      <View role="toolbar" aria-label="Tools" style={[styles.tools, parts.tools]}>
        {TOOL_BUTTONS.map(({ name, ...usual }) => {
          const { label, icon } = name === 'wall' ? WALL_KINDS[wallKind] : usual;
          const isChosen = name === tool;
          return (
            <Tappable
              key={name}
              role={name === 'furniture' ? 'button' : 'radio'}
              aria-label={label}
              aria-checked={name === 'furniture' ? undefined : isChosen}
              onPress={() =>
                name === 'furniture' ? editor.openSheet({ kind: 'catalogue' }) : chooseTool(editor, name)
              }
              style={[styles.tool, parts.tool, isChosen && { backgroundColor: palette.blueTint }]}
            >
              <Icon name={icon} color={isChosen ? 'blueInk' : 'softInk'} />
              <Txt kind="tiny" color={isChosen ? 'blueInk' : 'softInk'} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  dock: { padding: 6, borderRadius: RADIUS.l },
  hintRow: { minHeight: TOUCH_TARGET_PT, flexDirection: 'row', alignItems: 'center', paddingLeft: GAP.m },
  hint: { flex: 1 },
  tools: { flexDirection: 'row' },
  tool: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_PT,
    height: 54,
    gap: 2,
    borderRadius: RADIUS.m + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

const SHAPES: Record<DockShape, Partial<Record<'dock' | 'hintRow' | 'tools' | 'tool', ViewStyle>>> = {
  twoRows: { dock: { width: '100%', maxWidth: 440, paddingTop: 0 } },
  oneRow: { dock: { width: '100%', maxWidth: 760, flexDirection: 'row' }, hintRow: { flex: 1 }, tools: { flex: 1 } },
  column: {
    dock: { flex: 1, width: 190 },
    hintRow: { height: 2 * TOUCH_TARGET_PT, flexDirection: 'column', paddingLeft: 0, paddingTop: 6 },
    tools: { flex: 1, flexWrap: 'wrap' },
    tool: { width: '50%', height: '33.3%' },
  },
};
