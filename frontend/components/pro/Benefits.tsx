import { FREE_AI_RUNS_PER_MONTH, MAX_FLOORS } from '@planner/plan/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, type IconName, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';

const BENEFITS: readonly { icon: IconName; title: string; detail: string }[] = [
  { icon: 'sparkles-outline', title: 'Unlimited AI', detail: `Free gives ${FREE_AI_RUNS_PER_MONTH} runs a month` },
  { icon: 'share-outline', title: 'Export', detail: 'As a PNG, or a PDF at true scale' },
  { icon: 'layers-outline', title: 'More floors', detail: `Up to ${MAX_FLOORS} in each design` },
  { icon: 'bed-outline', title: 'The full catalogue', detail: 'Every piece of furniture' },
];

export function Benefits(): ReactElement {
  const palette = usePalette();
  return (
    <Card>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} style={styles.row}>
          <View style={[styles.emblem, { backgroundColor: palette.blueTint }]}>
            <Icon name={icon} color="blueInk" sizePt={20} />
          </View>
          <View style={styles.words}>
            <Txt kind="strong">{title}</Txt>
            <Txt kind="caption" color="softInk">
              {detail}
            </Txt>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.m },
  emblem: { width: 40, height: 40, borderRadius: RADIUS.s, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
});
