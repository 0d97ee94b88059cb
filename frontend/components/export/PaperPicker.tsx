import type { Units } from '@planner/plan/model';
import { type Paper, PAPERS } from '@planner/plan/printing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented, Txt } from '@/components/ui';
import { GAP } from '@/config/theme';

const SERIES = { metric: 'ISO paper', imperial: 'US paper' };

interface Props {
  units: Units;
  /** Of the paper in use. */
  name: string | undefined;
  onChange: (paper: Paper) => void;
}

/** Both series are offered, since many who measure in feet print on A4. */
export function PaperPicker({ units, name, onChange }: Props): ReactElement {
  return (
    <View style={styles.rows}>
      <Txt kind="label" color="softInk">
        Paper for the PDF
      </Txt>
      {([units, units === 'metric' ? 'imperial' : 'metric'] as const).map((series) => (
        <Segmented
          key={series}
          label={SERIES[series]}
          tight
          choices={PAPERS[series].map((value) => ({
            value,
            label: value.name.replace('ANSI ', ''),
            spoken: value.name,
          }))}
          value={PAPERS[series].find((paper) => paper.name === name)}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: GAP.s } });
