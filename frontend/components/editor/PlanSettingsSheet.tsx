import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { setCeilingHeight } from '@planner/plan/edits';
import { type Design, isRefusal, type Outcome } from '@planner/plan/model';
import { nameRule } from '@planner/plan/schema';
import { formatLength } from '@planner/plan/units';
import { Button, Callout, Field, MenuRow, Sheet } from '@/components/ui';
import { startScaling } from '@/editor/draft';
import { draftIn, readOnlyReason } from '@/editor/state';
import { useForm } from '@/hooks/useForm';
import { readCeilingHeight } from '@/components/designs/newPlanRules';
import { useEditor, useEditorState } from './useEditor';

interface Props {
  onClose: () => void;
}

export function PlanSettingsSheet({ onClose }: Props): ReactElement {
  const editor = useEditor();
  const { design, units } = useEditorState(({ design, units }) => ({ design, units }));
  const hasPhoto = useEditorState((state) => draftIn(state)?.scaleSet === true && !readOnlyReason(state));
  const shownCeiling = formatLength(design.ceilingHeightMm, units);

  /** A height that was left as shown is not read back, since feet and inches are shown rounded. */
  function withCeiling(text = ''): Outcome<Design> {
    if (text.trim() === '' || text === shownCeiling) return design;
    const heightMm = readCeilingHeight(text, units);
    return isRefusal(heightMm) ? heightMm : setCeilingHeight(design, heightMm, units);
  }
  const ceiling = string().test((text, context) => {
    const outcome = withCeiling(text);
    return !isRefusal(outcome) || context.createError({ message: () => outcome.refused });
  });

  const form = useForm({ name: design.name, ceiling: shownCeiling }, object({ name: nameRule, ceiling }), (values) => {
    const next = withCeiling(values.ceiling);
    const refusal = editor.editDesign(
      isRefusal(next) || values.name === design.name ? next : { ...next, name: values.name },
    );
    if (refusal) throw new Error(refusal.refused);
    onClose();
  });

  function scaleAgain(): void {
    onClose();
    startScaling(editor);
  }

  return (
    <Sheet title="Plan settings" onClose={onClose}>
      <Field {...form.field('name')} label="Name" onSubmitEditing={form.submit} />
      <Field
        {...form.field('ceiling')}
        label="Ceiling height"
        keyboardType={units === 'metric' ? 'decimal-pad' : 'numbers-and-punctuation'}
        autoCorrect={false}
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      {form.failure ? <Callout mood="error" message={form.failure} /> : null}
      <Button label="Save" onPress={form.submit} />
      {hasPhoto && (
        <MenuRow
          label="Set scale again"
          icon="resize-outline"
          detail="If the photo's lengths came out wrong"
          onPress={scaleAgain}
        />
      )}
    </Sheet>
  );
}
