import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Storey } from '@planner/plan/storeys';
import { RoundButton } from '@/components/ui';
import { floatingCard, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import type { ViewerSession } from '@/viewer/ViewerSession';

interface Props {
  session: ViewerSession;
  storeys: readonly Storey[];
  storey: Storey;
}

/** One floor up or down. In Orbit it lifts off what is above, and in Walk it jumps there. */
export function FloorSwitch({ session, storeys, storey }: Props): ReactElement {
  const index = storeys.indexOf(storey);
  const button = (label: string, icon: 'chevron-up' | 'chevron-down', to: Storey | undefined): ReactElement => (
    <RoundButton {...{ label, icon }} look="bare" disabled={!to} onPress={() => to && session.showFloor(to.floor.id)} />
  );
  return (
    <View style={[styles.capsule, floatingCard(usePalette())]}>
      {button('Floor above', 'chevron-up', storeys[index + 1])}
      {button('Floor below', 'chevron-down', storeys[index - 1])}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { borderRadius: RADIUS.pill },
});
