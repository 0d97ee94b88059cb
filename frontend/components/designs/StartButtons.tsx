import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Tappable, Txt } from '@/components/ui';
import { GAP, RADIUS, SHADOW, TOUCH_TARGET_PT } from '@/config/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { usePalette } from '@/hooks/usePalette';
import { NEEDS_CONNECTION } from '@/services/api/http';

interface Props {
  onNewPlan: () => void;
  onFromPhoto: () => void;
  onRedesign: () => void;
}

export function StartButtons({ onNewPlan, onFromPhoto, onRedesign }: Props): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Tile label="New plan" icon="add" isMain onPress={onNewPlan} />
        <Tile label="From photo" icon="camera-outline" disabled={!isOnline} onPress={onFromPhoto} />
        <Tile label="Redesign photo" icon="sparkles-outline" disabled={!isOnline} onPress={onRedesign} />
      </View>
      {!isOnline && (
        <Txt kind="caption" color="softInk" centred style={styles.underLastTwo}>
          {NEEDS_CONNECTION}
        </Txt>
      )}
    </View>
  );
}

interface TileProps {
  label: string;
  icon: IconName;
  isMain?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function Tile({ label, icon, isMain, ...rest }: TileProps): ReactElement {
  const palette = usePalette();
  const isLandscape = useIsLandscape();
  const ink = rest.disabled ? 'disabledInk' : isMain ? 'white' : 'ink';
  return (
    <Tappable
      aria-label={label}
      {...rest}
      style={[
        styles.tile,
        isLandscape ? styles.low : styles.tall,
        { backgroundColor: isMain ? palette.blueFill : palette.card },
      ]}
    >
      <Icon name={icon} color={ink} sizePt={24} />
      <Txt kind="label" color={ink} centred style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, gap: GAP.s },
  row: { flexDirection: 'row', gap: GAP.s },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: GAP.xs,
    gap: 6,
    borderRadius: RADIUS.m,
    boxShadow: SHADOW.card,
  },
  tall: { minHeight: 80, paddingTop: GAP.l, paddingBottom: GAP.m },
  low: { minHeight: TOUCH_TARGET_PT, flexDirection: 'row', justifyContent: 'center' },
  label: { fontSize: 13 },
  underLastTwo: { marginLeft: '34%' },
});
