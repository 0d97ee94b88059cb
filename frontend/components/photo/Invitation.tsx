import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, type IconName, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** Fills a screen that has no picture yet, and says what to do. */
export function Invitation({ icon, title, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={[styles.emblem, { backgroundColor: usePalette().blueTint }]}>
        <Icon name={icon} color="blueInk" sizePt={36} />
      </View>
      <Txt kind="heading" centred>
        {title}
      </Txt>
      <Txt color="softInk" centred>
        {children}
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GAP.xl },
  emblem: { padding: GAP.l, borderRadius: RADIUS.l },
});
