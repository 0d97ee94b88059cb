import { DEFAULT_CEILING_HEIGHT_MM, type Design, isRefusal, newDesign } from '@planner/plan/model';
import { sampleFloor } from '@planner/plan/sample';
import { formatLength } from '@planner/plan/units';
import type { User } from '@planner/plan/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Field, Sheet } from '@/components/ui';
import { GAP } from '@/config/theme';
import { useForm } from '@/hooks/useForm';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { newPlanRules, readCeilingHeight } from '@/components/designs/newPlanRules';
import { SampleHouseLink } from './SampleHouseLink';
import { UnitsChoice } from './UnitsChoice';

interface Props {
  user: User;
  onCreate: (design: Design) => void;
  onSample: (design: Design) => void;
  onClose: () => void;
}

export const sampleFlat = ({ id, defaultUnits }: User, units = defaultUnits): Design =>
  newDesign({ ownerId: id, name: 'Sample flat', units, floors: [sampleFloor()] });

export function NewPlanSheet({ user, onCreate, onSample, onClose }: Props): ReactElement {
  const form = useForm(
    { name: '', units: user.defaultUnits, ceiling: '' },
    newPlanRules,
    ({ name, units, ceiling }) => {
      const ceilingHeightMm = readCeilingHeight(ceiling, units);
      if (!isRefusal(ceilingHeightMm)) onCreate(newDesign({ ownerId: user.id, name, units, ceilingHeightMm }));
    },
  );
  const { units } = form.values;
  const isLandscape = useIsLandscape();
  const share = isLandscape && styles.share;
  return (
    <Sheet title="New plan" onClose={onClose}>
      <View style={[styles.fields, isLandscape && styles.beside]}>
        <View style={share}>
          <Field {...form.field('name')} label="Name" onSubmitEditing={form.submit} />
        </View>
        <View style={share}>
          <UnitsChoice label="Units" value={units} onChange={(chosen) => form.set({ units: chosen })} />
        </View>
        <View style={share}>
          <Field
            {...form.field('ceiling')}
            label="Ceiling height"
            hint={`Optional. Left blank, it is ${formatLength(DEFAULT_CEILING_HEIGHT_MM, units)}.`}
            keyboardType={units === 'metric' ? 'decimal-pad' : 'numbers-and-punctuation'}
            autoCorrect={false}
            onSubmitEditing={form.submit}
          />
        </View>
      </View>
      <Button label="Create plan" onPress={form.submit} />
      <View>
        <Button
          label="Or start from a furnished sample flat"
          look="plain"
          compact
          onPress={() => onSample(sampleFlat(user, units))}
        />
        <SampleHouseLink onLeave={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: GAP.m },
  beside: { flexDirection: 'row' },
  share: { flex: 1 },
});
