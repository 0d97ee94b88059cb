import { passwordRule } from '@planner/plan/schema';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { PasswordField } from '@/components/account/fields';
import { Button, Callout, Card, Page, Txt } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api/client';
import { notify } from '@/services/device/notices';
import { useAccount } from '@/stores/account';
import { followResetLink, useResetLink } from '@/stores/resetLink';

const RULES = object({ password: passwordRule });
const giveUp = (): void => followResetLink(undefined);

export function NewPasswordScreen(): ReactElement {
  const { secret = '' } = useResetLink();
  useBackButton(giveUp);
  const form = useForm({ password: '' }, RULES, async ({ password }) => {
    await api.confirmReset(secret, password);
    // If this device was signed in to that account, it now finds out that it no longer is.
    if (useAccount.getState().token) await useAccount.getState().refresh();
    followResetLink(undefined);
    notify('Your password is changed. Sign in with the new one.');
  });
  return (
    <Page title="Choose a password" onBack={giveUp}>
      <Card>
        <Txt color="softInk">Every device that is signed in will ask for the new one.</Txt>
        <PasswordField {...form.field('password')} label="New password" isNew onSubmitEditing={form.submit} />
        {form.failure && <Callout mood="error" message={form.failure} />}
        <Button label="Change password" busy={form.isBusy} onPress={form.submit} />
      </Card>
    </Page>
  );
}
