import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, type IconName, Tappable, Txt } from '@/components/ui';
import { GAP, RADIUS, SHADOW, TOUCH_TARGET_PT } from '@/config/theme';
import { chooseTool } from '@/editor/commands';
import { startTyping } from '@/editor/pen';
import type { ToolName } from '@/editor/state';
import { startRoomBySize } from '@/editor/tools/roomTool';
import { usePalette } from '@/hooks/usePalette';
import { useEditor, useEditorState } from './useEditor';

const TOOL_BUTTONS: readonly { name: ToolName | 'furniture'; label: string; icon: IconName }[] = [
  { name: 'wall', label: 'Wall', icon: 'pencil-outline' },
  { name: 'room', label: 'Room', icon: 'square-outline' },
  { name: 'door', label: 'Door', icon: 'enter-outline' },
  { name: 'window', label: 'Window', icon: 'browsers-outline' },
  { name: 'furniture', label: 'Furniture', icon: 'bed-outline' },
  { name: 'select', label: 'Select', icon: 'navigate-outline' },
];

const HINTS: Record<ToolName, string> = {
  wall: 'Drag, or tap a corner to measure from',
  room: 'Tap inside to name a room, or a wall to build on',
  door: 'Tap a wall to add a door or a doorway',
  window: 'Tap a wall to add a window',
  select: 'Tap a length to change it, or drag a wall',
};

/** The six tools, with a line that says what the current one does. */
export function ToolDock({ isWide }: { isWide: boolean }): ReactElement {
  const editor = useEditor();
  const palette = usePalette();
  const tool = useEditorState((state) => state.tool);
  return (
    <View style={[styles.dock, isWide && styles.wide, { backgroundColor: palette.card }]}>
      <View style={[styles.hintRow, isWide && styles.half]}>
        <Txt kind="caption" color="softInk" numberOfLines={2} style={styles.hint}>
          {HINTS[tool]}
        </Txt>
        {tool === 'wall' && (
          <Button label="Type lengths" icon="keypad" look="plain" compact onPress={() => startTyping(editor)} />
        )}
        {tool === 'select' && (
          <Button
            label="List"
            icon="list"
            look="plain"
            compact
            onPress={() => editor.setState({ sheet: { kind: 'contents' } })}
          />
        )}
        {tool === 'room' && (
          <Button label="Room by size" icon="add" look="plain" compact onPress={() => startRoomBySize(editor)} />
        )}
      </View>
      <View role="toolbar" aria-label="Tools" style={[styles.tools, isWide && styles.half]}>
        {TOOL_BUTTONS.map(({ name, label, icon }) => {
          const isChosen = name === tool;
          return (
            <Tappable
              key={name}
              role={name === 'furniture' ? 'button' : 'radio'}
              aria-label={label}
              aria-checked={name === 'furniture' ? undefined : isChosen}
              onPress={() =>
                name === 'furniture' ? editor.setState({ sheet: { kind: 'catalogue' } }) : chooseTool(editor, name)
              }
              style={[styles.tool, isChosen && { backgroundColor: palette.blueTint }]}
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
}

const styles = StyleSheet.create({
  dock: { width: '100%', maxWidth: 440, padding: 6, paddingTop: 0, borderRadius: RADIUS.l, boxShadow: SHADOW.floating },
  hintRow: { minHeight: TOUCH_TARGET_PT, flexDirection: 'row', alignItems: 'center', paddingLeft: GAP.m },
  wide: { maxWidth: 760, flexDirection: 'row', paddingTop: 6 },
  half: { flex: 1 },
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
