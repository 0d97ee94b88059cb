import { currentPasswordRule } from '@planner/plan/schema';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button, Callout, Sheet, Txt } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { deleteAccount } from '@/stores/accountActions';
import { PasswordField } from './fields';

const RULES = object({ password: currentPasswordRule });

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm({ password: '' }, RULES, ({ password }) => deleteAccount(password));
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Txt color="softInk">
        Every design and photo will be removed from the server and from this device. This cannot be undone.
      </Txt>
      <PasswordField {...form.field('password')} onSubmitEditing={form.submit} />
      {form.failure && <Callout mood="error" message={form.failure} />}
      <Button label="Delete everything" look="destructive" busy={form.isBusy} onPress={form.submit} />
    </Sheet>
  );
}
