import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { withUnitsAttached } from '@planner/plan/units';
import { Icon, Tappable, Txt } from '@/components/ui';
import { GAP, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import type { FindingRows } from '@/editor/forms/form';
import { usePalette } from '@/hooks/usePalette';

/** A plan far larger than a home can have thousands. The worst come first. */
const MOST_ROWS = 50;

interface Props extends FindingRows {
  /** How many rows can be seen so far. */
  rowsInView?: number;
}

export function FindingList({ rows, ifNone, rowsInView = MOST_ROWS }: Props): ReactElement | null {
  const palette = usePalette();
  if (rows.length === 0) {
    return ifNone ? (
      <View style={styles.row}>
        <Icon name="checkmark-circle" color="goodInk" />
        <Txt role="status" style={styles.words}>
          {ifNone}
        </Txt>
      </View>
    ) : null;
  }
  const count = Math.min(rowsInView, MOST_ROWS);
  return (
    <View testID="findings">
      {rows.slice(0, count).map(({ message, detail, chosen, choose }, index) => (
        <Tappable
          key={index}
          aria-label={detail ? `${detail}: ${message}` : message}
          onPress={choose}
          style={[styles.row, chosen && { backgroundColor: palette.cautionTint }]}
        >
          <Icon name="alert-circle-outline" color="cautionInk" sizePt={20} />
          <View style={styles.words}>
            <Txt kind="caption">{withUnitsAttached(message)}</Txt>
            {detail ? (
              <Txt kind="caption" color="softInk">
                {detail}
              </Txt>
            ) : null}
          </View>
        </Tappable>
      ))}
      {rows.length > count && <Txt kind="caption" color="softInk" centred>{`And ${rows.length - count} more`}</Txt>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.s,
    paddingHorizontal: GAP.s,
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.m,
  },
  words: { flex: 1 },
});
