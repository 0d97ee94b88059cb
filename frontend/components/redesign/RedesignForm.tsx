import { MAX_PROMPT_CHARS } from '@planner/plan/model';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Field, Segmented, Txt } from '@/components/ui';
import { GAP } from '@/config/theme';
import { promptProblem, type RedesignChoice } from '@/services/photos/redesignChoice';
import { ItemChoice, namesOfItems } from './ItemChoice';
import type { Redesigner } from './redesigners';

const KINDS = [
  { value: 'items', label: 'Add furniture' },
  { value: 'prompt', label: 'Describe it' },
] as const;

interface Props {
  choice: RedesignChoice;
  redesigner?: Redesigner;
  onChange: (choice: RedesignChoice) => void;
}

export function RedesignForm({ choice, redesigner, onChange }: Props): ReactElement {
  const otherPart = choice.kind === 'items' ? choice.prompt.trim() : namesOfItems(choice.catalogIds);
  return (
    <Card style={styles.card}>
      <Segmented
        label="Kind of change"
        choices={KINDS}
        value={choice.kind}
        onChange={(kind) => onChange({ ...choice, kind })}
      />
      {redesigner && (
        <Txt kind="caption" color="softInk">
          {redesigner[choice.kind]}
        </Txt>
      )}
      {choice.kind === 'items' ? (
        <ItemChoice catalogIds={choice.catalogIds} onChange={(catalogIds) => onChange({ ...choice, catalogIds })} />
      ) : (
        <Field
          label="What should change?"
          placeholder={redesigner?.example}
          value={choice.prompt}
          hint={`${[...choice.prompt].length} of ${MAX_PROMPT_CHARS} characters`}
          error={promptProblem(choice.prompt)}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          style={styles.prompt}
          onChangeText={(prompt) => onChange({ ...choice, prompt })}
        />
      )}
      {otherPart !== '' && (
        <Txt kind="caption" color="softInk">
          Together with: {otherPart}
        </Txt>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.m },
  prompt: { minHeight: 92, textAlignVertical: 'top' },
});
