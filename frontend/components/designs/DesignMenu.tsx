import type { DesignSummary } from '@planner/plan/api';
import { nameRule } from '@planner/plan/schema';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { object } from 'yup';
import { TryChangeRow } from '@/components/comparison/TryChangeRow';
import { LinkSettings } from '@/components/links/LinkSettings';
import { Button, Callout, Field, MenuRow, Sheet, Txt } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { duplicateDesign, renameDesign } from '@/stores/designActions';
import { currentLibrary, useSaveState } from '@/stores/library';
import { ConflictNotice } from './ConflictNotice';

const NAME_RULES = object({ name: nameRule });
const NO_RULES = object();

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
  const duplicate = useForm({}, NO_RULES, () => duplicateDesign(id).then(onClose));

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
          {duplicate.failure && <Callout mood="error" message={duplicate.failure} />}
          <MenuRow label="Share a link" icon="link-outline" onPress={() => setStep('link')} />
          <MenuRow label="Gallery" icon="albums-outline" onPress={onGallery} />
          <MenuRow label="Rename" icon="pencil-outline" onPress={() => setStep('rename')} />
          <MenuRow label="Duplicate" icon="copy-outline" disabled={duplicate.isBusy} onPress={duplicate.submit} />
          <TryChangeRow designId={id} onOpen={onOpen} />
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
