import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEditorState } from '@/components/editor/useEditor';
import { Pill } from '@/components/ui';
import { floorIn } from '@/editor/state';

/** Says which floor is on show, where there is more than one. */
export function FloorName(): ReactElement | null {
  const name = useEditorState((state) => (state.design.floors.length > 1 ? floorIn(state).name : undefined));
  return name ? (
    <Pill testID="floor-name" style={styles.pill}>
      {name}
    </Pill>
  ) : null;
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start' },
});
