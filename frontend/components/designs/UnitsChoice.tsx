import type { Units } from '@planner/plan/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented, Txt } from '@/components/ui';

const CHOICES = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

interface Props {
  label: string;
  value: Units;
  onChange: (units: Units) => void;
}

export function UnitsChoice(props: Props): ReactElement {
  return (
    <View style={styles.choice}>
      <Txt kind="label" color="softInk">
        {props.label}
      </Txt>
      <Segmented choices={CHOICES} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
});
