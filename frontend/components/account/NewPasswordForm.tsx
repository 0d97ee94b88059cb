import { passwordRule } from '@planner/plan/schema';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button, Callout, Txt } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useAccount } from '@/stores/account';
import { resetPassword } from '@/stores/accountActions';
import { PasswordField } from './fields';

const RULES = object({ password: passwordRule });

interface Props {
  secret: string;
  /** The account that the link is for. */
  email: string;
  /** The link may have run out since it was checked. */
  onRefused: () => void;
}

export function NewPasswordForm({ secret, email, onRefused }: Props): ReactElement {
  const signedInEmail = useAccount(({ user }) => user?.email);
  const form = useForm({ password: '' }, RULES, ({ password }) =>
    resetPassword(secret, { email, password }).catch((error: unknown) => {
      onRefused();
      throw error;
    }),
  );
  return (
    <>
      <Txt color="softInk">
        This is for {email}. Every device that is signed in to it will ask for the new password.
      </Txt>
      {signedInEmail && signedInEmail !== email && (
        <Callout message={`${signedInEmail} will be signed out here. Its unsynced changes stay on this device.`} />
      )}
      <PasswordField {...form.field('password')} label="New password" isNew onSubmitEditing={form.submit} />
      {form.failure && <Callout mood="error" message={form.failure} />}
      <Button label="Change password" busy={form.isBusy} onPress={form.submit} />
    </>
  );
}
