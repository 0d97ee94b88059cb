import type { DesignSummary } from '@planner/plan/api';
import { nameRule } from '@planner/plan/schema';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { object } from 'yup';
import { LinkSettings } from '@/components/links/LinkSettings';
import { Button, Callout, Field, MenuRow, Sheet, Txt } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useTask } from '@/hooks/useTask';
import { duplicateDesign, renameDesign, tryChange } from '@/stores/designActions';
import { currentLibrary, useSaveState } from '@/stores/library';
import { ConflictNotice } from './ConflictNotice';

const NAME_RULES = object({ name: nameRule });

interface Props {
  summary: DesignSummary;
  onOpen: (id: string) => void;
  onGallery: () => void;
  onClose: () => void;
}

/** Its steps share one sheet, since iOS cannot open a second while the first is closing. */
export function DesignMenu({ summary: { id, name }, onOpen, onGallery, onClose }: Props): ReactElement {
  const [step, setStep] = useState<'menu' | 'link' | 'rename' | 'delete'>('menu');
  const { reason } = useSaveState(id);
  const rename = useForm({ name }, NAME_RULES, (values) => renameDesign(id, values.name).then(onClose));
  const { run, running, failure } = useTask<'duplicate' | 'change'>();

  function remove(): void {
    onClose();
    void currentLibrary()?.remove(id);
  }

  return (
    <Sheet
      title={{ menu: name, link: 'Share a link', rename: 'Rename', delete: `Delete “${name}”?` }[step]}
      onClose={onClose}
    >
      {step === 'menu' && (
        <View>
          <ConflictNotice designId={id} onOpen={onOpen} />
          {reason && <Callout mood="error" message={reason} />}
          {failure && <Callout mood="error" message={failure} />}
          <MenuRow label="Share a link" icon="link-outline" onPress={() => setStep('link')} />
          <MenuRow label="Gallery" icon="albums-outline" onPress={onGallery} />
          <MenuRow label="Rename" icon="pencil-outline" onPress={() => setStep('rename')} />
          <MenuRow
            label="Duplicate"
            icon="copy-outline"
            disabled={Boolean(running)}
            onPress={() => run('duplicate', () => duplicateDesign(id).then(onClose))}
          />
          <MenuRow
            label="Try a change"
            icon="git-compare-outline"
            detail="In a copy that shows before and after"
            disabled={Boolean(running)}
            onPress={() => run('change', () => tryChange(id).then(onOpen))}
          />
          <MenuRow label="Delete" icon="trash-outline" color="badInk" onPress={() => setStep('delete')} />
        </View>
      )}
      {step === 'link' && <LinkSettings designId={id} />}
      {step === 'rename' && (
        <>
          <Field {...rename.field('name')} label="Name" autoFocus selectTextOnFocus onSubmitEditing={rename.submit} />
          {rename.failure && <Callout mood="error" message={rename.failure} />}
          <Button label="Save name" busy={rename.isBusy} onPress={rename.submit} />
        </>
      )}
      {step === 'delete' && (
        <>
          <Txt color="softInk">
            It will be removed from all your devices, with the redesigns in its gallery. This cannot be undone.
          </Txt>
          <Button label="Delete design" look="destructive" onPress={remove} />
          <Button label="Keep it" look="plain" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
