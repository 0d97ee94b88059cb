import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Callout } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { useTask } from '@/hooks/useTask';
import { type Conflict, useConflict } from '@/stores/conflicts';
import { dismissConflict } from '@/stores/designActions';

interface Props {
  designId: string;
  onOpen: (designId: string) => void;
}

function wordsFor({ copy, original }: Conflict, isCopy: boolean): string {
  if (!isCopy)
    return `${original ? 'This design has two versions. The other is' : 'Changes to it are kept in'} “${copy.name}”.`;
  return original ? `This is the other version of “${original.name}”.` : 'This copy keeps changes to a deleted design.';
}

/** Shown for a design and for its conflict copy, on every device, until it is dismissed on one. */
export function ConflictNotice({ designId, onOpen }: Props): ReactElement | null {
  const palette = usePalette();
  const conflict = useConflict(designId);
  const { run, running, failure } = useTask<'dismiss'>();
  if (!conflict) return null;
  const isCopy = conflict.copy.id === designId;
  const other = isCopy ? conflict.original : conflict.copy;
  return (
    <View style={[styles.notice, { backgroundColor: palette.cautionTint }]}>
      <Callout mood="caution" message={failure ?? wordsFor(conflict, isCopy)} style={styles.words} />
      <View style={styles.actions}>
        <Button
          label="Dismiss"
          look="plain"
          compact
          busy={Boolean(running)}
          onPress={() => run('dismiss', () => dismissConflict(conflict.copy.id))}
        />
        {other && (
          <Button
            label={isCopy ? 'Open the original' : 'Open the copy'}
            look="plain"
            compact
            onPress={() => onOpen(other.id)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.m, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 260, paddingVertical: GAP.s },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
