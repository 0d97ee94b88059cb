import { renameFloor, setFloorHeights } from '@planner/plan/edits';
import { type Design, type Floor, isRefusal, type Outcome, type Refusal } from '@planner/plan/model';
import { nameRule } from '@planner/plan/schema';
import { storeyOf } from '@planner/plan/storeys';
import { formatLength, formatSmallLength, largeUnit, parseLength, smallUnit } from '@planner/plan/units';
import type { ReactElement } from 'react';
import { object, string, type StringSchema } from 'yup';
import { useEditor, useEditorState } from '@/components/editor/useEditor';
import { Button, Field } from '@/components/ui';
import { useForm } from '@/hooks/useForm';

interface Props {
  floor: Floor;
  onDone: (refusal?: Refusal) => void;
}

type Heights = Record<'ceiling' | 'slab', string>;

/** A floor's name, its ceiling, and the thickness of what is above that. */
export function FloorForm({ floor, onDone }: Props): ReactElement {
  const editor = useEditor();
  const { design, units } = useEditorState(({ design, units }) => ({ design, units }));
  const storey = storeyOf(design, floor);
  const shown = { ceiling: formatLength(storey.ceilingMm, units), slab: formatSmallLength(storey.slabMm, units) };

  /** A height that was left as shown is not read back, since feet and inches are shown rounded. */
  function withHeights({ ceiling, slab }: Heights): Outcome<Design> {
    const isLeft = (text: string, was: string): boolean => text.trim() === '' || text === was;
    const ceilingMm = isLeft(ceiling, shown.ceiling) ? storey.ceilingMm : parseLength(ceiling, largeUnit(units));
    const slabMm = isLeft(slab, shown.slab) ? storey.slabMm : parseLength(slab, smallUnit(units));
    if (isRefusal(ceilingMm)) return ceilingMm;
    return isRefusal(slabMm) ? slabMm : setFloorHeights(design, floor.id, { ceilingMm, slabMm }, units);
  }
  const ruleFor = (key: keyof Heights): StringSchema =>
    string().test((text = '', context) => {
      const outcome = withHeights({ ...shown, [key]: text });
      return !isRefusal(outcome) || context.createError({ message: () => outcome.refused });
    });

  const rules = object({ name: nameRule, ceiling: ruleFor('ceiling'), slab: ruleFor('slab') });
  const form = useForm({ name: floor.name, ...shown }, rules, ({ name, ...heights }) => {
    const next = withHeights(heights);
    onDone(editor.editDesign(isRefusal(next) ? next : renameFloor(next, floor.id, name)));
  });
  const typing = { selectTextOnFocus: true, onSubmitEditing: form.submit };
  const keyboardType = units === 'metric' ? 'decimal-pad' : 'numbers-and-punctuation';
  return (
    <>
      <Field {...form.field('name')} label="Name" {...typing} />
      <Field
        {...form.field('ceiling')}
        label="Ceiling height"
        keyboardType={keyboardType}
        autoCorrect={false}
        {...typing}
      />
      {!storey.isTop && (
        <Field
          {...form.field('slab')}
          label="Thickness of the floor above"
          hint="From this ceiling up to the next floor. Stairs climb both."
          keyboardType={keyboardType}
          autoCorrect={false}
          {...typing}
        />
      )}
      <Button label="Save" onPress={form.submit} />
    </>
  );
}
