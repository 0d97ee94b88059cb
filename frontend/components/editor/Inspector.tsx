import type { ReactElement } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { withUnitsAttached } from '@planner/plan/units';
import { CheckResults } from '@/components/checks/CheckResults';
import { Button, Callout, RoundButton, Segmented, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { finishPanel, fieldAfter } from '@/editor/entry';
import type { Field, Form, OptionGroup } from '@/editor/forms/form';
import { usePalette } from '@/hooks/usePalette';
import { Keypad } from './Keypad';
import { useEditor, useEditorState } from './useEditor';
import { ValueField } from './ValueField';

function OptionsRow({ label, options, style }: OptionGroup & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Segmented
      label={label}
      choices={options.map((option, value) => ({ value, label: option.label }))}
      value={options.findIndex(({ chosen }) => chosen)}
      onChange={(index) => options[index].choose()}
      tight
      style={style}
    />
  );
}

/** Up to three in a row, and never one left alone. */
function rowsOf(fields: readonly Field[]): (readonly Field[])[] {
  const count = fields.length > 3 ? Math.ceil(fields.length / 2) : fields.length;
  return [fields.slice(0, count), fields.slice(count)].filter((row) => row.length > 0);
}

function Caution({ message, remedy, isCalm }: NonNullable<Form['caution']>): ReactElement {
  return (
    <View style={[styles.caution, { backgroundColor: usePalette()[isCalm ? 'blueTint' : 'cautionTint'] }]}>
      <Txt kind="caption" color={isCalm ? 'blueInk' : 'cautionInk'} role="status" style={styles.fill}>
        {message}
      </Txt>
      {remedy && <Button label={remedy.label} compact onPress={remedy.run} style={styles.fill} />}
    </View>
  );
}

/** What does not fit beside the keypad on a phone that lies on its side. */
export function InspectorNotes({ form }: { form: Form }): ReactElement {
  const problem = useEditorState(({ entry }) => entry.problem);
  return (
    <>
      {form.caution && <Caution {...form.caution} />}
      {problem ? <Callout mood="error" message={problem} /> : null}
      {form.submit && form.modes && <OptionsRow {...form.modes} />}
      {form.choices?.map((choice) => (
        <OptionsRow key={choice.label} {...choice} />
      ))}
    </>
  );
}

interface Props {
  form: Form;
  /** With the keypad up, only the row of fields that is in use is shown. */
  isShort: boolean;
  /** `InspectorNotes` is shown elsewhere, and the fields take the place of the title. */
  notesApart: boolean;
}

/** The panel for exact values. It is not modal: the plan above it can still be panned, tapped and dragged. */
export function Inspector({ form, isShort, notesApart }: Props): ReactElement {
  const editor = useEditor();
  const { entry, units } = useEditorState(({ entry, units }) => ({ entry, units }));
  const active = form.fields.find(({ key }) => key === entry.fieldKey);
  const rows = rowsOf(form.fields).filter((row) => !isShort || !active || row.includes(active));
  const { shortcut } = form;
  const done = (
    <RoundButton
      label="Done"
      icon={form.submit || form.onEnter ? 'chevron-down' : 'checkmark'}
      color="blueInk"
      onPress={() => finishPanel(editor)}
    />
  );

  return (
    <View role="form" aria-label={form.title} style={styles.panel}>
      {!notesApart && (
        <View style={styles.row}>
          {form.modes ? (
            <OptionsRow {...form.modes} style={styles.fill} />
          ) : (
            <Txt kind="heading" role="heading" numberOfLines={1} style={[styles.fill, styles.title]}>
              {form.title}
            </Txt>
          )}
          {form.more && <RoundButton label="More" icon="ellipsis-horizontal" onPress={form.more} />}
          {form.rename && <RoundButton label="Name it" icon="text-outline" onPress={form.rename} />}
          {form.remove && <RoundButton label="Delete" icon="trash-outline" color="badInk" onPress={form.remove} />}
          {done}
        </View>
      )}

      <ScrollView keyboardShouldPersistTaps="always" style={styles.scroller} contentContainerStyle={styles.body}>
        {form.caution && !notesApart && <Caution {...form.caution} />}
        {form.report && !active && <CheckResults {...form.report} />}
        {rows.map((row) => (
          <View key={row[0].key} style={styles.body}>
            <View style={styles.row}>
              {row.map((field) => (
                <ValueField key={field.key} field={field} />
              ))}
              {shortcut && row === rows.at(-1) && (
                <Button label={shortcut.label} look="tinted" compact onPress={shortcut.run} style={styles.shortcut} />
              )}
              {notesApart && done}
            </View>
            {entry.problem && !notesApart && active && row.includes(active) ? (
              <Txt kind="caption" color="badInk" role="alert" style={styles.title}>
                {withUnitsAttached(entry.problem)}
              </Txt>
            ) : null}
          </View>
        ))}
        {form.note && !notesApart ? (
          <Txt kind="caption" color="softInk" style={styles.title}>
            {form.note}
          </Txt>
        ) : null}
        {!notesApart && form.choices?.map((choice) => <OptionsRow key={choice.label} {...choice} />)}
        {!active && form.primary && <Button label={form.primary.label} compact onPress={form.primary.run} />}
        {!active && form.actions && form.actions.length > 0 && (
          <View style={form.actionsInColumn ? styles.body : styles.row}>
            {form.actions.map(({ label, icon, run }, index) => (
              <Button
                key={index}
                label={label}
                icon={icon}
                look="tinted"
                compact
                onPress={run}
                style={!form.actionsInColumn && styles.fill}
              />
            ))}
          </View>
        )}
      </ScrollView>

      {active && (
        <Keypad
          units={units}
          quantity={active.quantity}
          arrows={form.arrows}
          enterLabel={form.onEnter || fieldAfter(form, entry) ? 'Next' : (form.submit?.label ?? 'Set')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: GAP.s },
  scroller: { flexGrow: 0 },
  body: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  title: { paddingHorizontal: GAP.xs },
  shortcut: { alignSelf: 'stretch' },
  caution: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.s,
    padding: GAP.xs,
    paddingLeft: GAP.m,
    borderRadius: RADIUS.m,
  },
});
