import type { ReactElement } from 'react';
import { Icon, type IconName, MenuRow, Sheet, Txt } from '@/components/ui';
import type { WallKind } from '@/editor/state';
import { useEditor, useEditorState } from './useEditor';

export const WALL_KINDS: Record<WallKind, { label: string; detail: string; hint: string; icon: IconName }> = {
  full: {
    label: 'Wall',
    detail: 'From floor to ceiling',
    hint: 'Drag a wall, or tap its start',
    icon: 'pencil-outline',
  },
  low: {
    label: 'Low wall',
    detail: 'A half wall that you can see over',
    hint: 'Drag a low wall, or tap its start',
    icon: 'reorder-two-outline',
  },
  divider: {
    label: 'Divider',
    detail: 'Splits an open space into rooms, with no wall',
    hint: 'Tap a room to divide it, or drag across it',
    icon: 'git-commit-outline',
  },
};

export function WallKindSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor();
  const chosen = useEditorState((state) => state.wallKind);
  const isSnapping = useEditorState((state) => state.isSnapping);
  return (
    <Sheet title="Wall options" onClose={onClose}>
      {(Object.keys(WALL_KINDS) as WallKind[]).map((kind) => {
        const { label, detail, icon } = WALL_KINDS[kind];
        return (
          <MenuRow
            key={kind}
            {...{ label, detail, icon }}
            role="radio"
            aria-checked={kind === chosen}
            onPress={() => editor.setWallKind(kind)}
          >
            {kind === chosen && <Icon name="checkmark" color="blueInk" />}
          </MenuRow>
        );
      })}
      <MenuRow
        label="Snapping"
        detail="To 15° angles, round lengths and other walls"
        icon="magnet-outline"
        role="switch"
        aria-checked={isSnapping}
        onPress={() => editor.toggleSnapping()}
      >
        <Txt kind="strong" color={isSnapping ? 'blueInk' : 'softInk'}>
          {isSnapping ? 'On' : 'Off'}
        </Txt>
      </MenuRow>
    </Sheet>
  );
}
