import { MAX_PROMPT_CHARS } from '@planner/plan/model';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Field, Segmented, Txt } from '@/components/ui';
import { GAP } from '@/config/theme';
import { promptProblem, type RedesignChoice } from '@/services/photos/redesignChoice';
import { ItemChoice } from './ItemChoice';
import type { Redesigner } from './redesigners';

const KINDS = [
  { value: 'items', label: 'Add furniture' },
  { value: 'prompt', label: 'Describe it' },
] as const;

interface Props {
  wish: RedesignChoice;
  redesigner?: Redesigner;
  onChange: (wish: RedesignChoice) => void;
}

export function RedesignForm({ wish, redesigner, onChange }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Segmented
        label="Kind of change"
        choices={KINDS}
        value={wish.kind}
        onChange={(kind) => onChange({ ...wish, kind })}
      />
      {redesigner && (
        <Txt kind="caption" color="softInk">
          {redesigner[wish.kind]}
        </Txt>
      )}
      {wish.kind === 'items' ? (
        <ItemChoice catalogIds={wish.catalogIds} onChange={(catalogIds) => onChange({ ...wish, catalogIds })} />
      ) : (
        <Field
          label="What should change?"
          placeholder={redesigner?.example}
          value={wish.prompt}
          hint={`${[...wish.prompt].length} of ${MAX_PROMPT_CHARS} characters`}
          error={promptProblem(wish.prompt)}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          style={styles.prompt}
          onChangeText={(prompt) => onChange({ ...wish, prompt })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.m },
  prompt: { minHeight: 92, textAlignVertical: 'top' },
});
