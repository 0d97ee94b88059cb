import type { Floor } from '@planner/plan/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MenuRow, RoundButton } from '@/components/ui';

interface Props {
  floor: Floor;
  isShown: boolean;
  isLocked: boolean;
  onShow: () => void;
  onEdit: () => void;
  onDelete?: () => void;
}

export function FloorRow({ floor: { name }, isShown, isLocked, onShow, onEdit, onDelete }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <MenuRow
        role="radio"
        aria-checked={isShown}
        label={name}
        detail={isLocked ? 'Read-only without Pro' : undefined}
        icon={isShown ? 'radio-button-on' : 'radio-button-off'}
        color={isShown ? 'blueInk' : 'ink'}
        onPress={onShow}
        style={styles.choice}
      />
      <RoundButton label={`Edit ${name}`} icon="create-outline" look="bare" color="softInk" onPress={onEdit} />
      {onDelete && (
        <RoundButton label={`Delete ${name}`} icon="trash-outline" look="bare" color="badInk" onPress={onDelete} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
});
