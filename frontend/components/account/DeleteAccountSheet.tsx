import { currentPasswordRule } from '@planner/plan/schema';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button, Callout, Sheet, Txt } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useAccount } from '@/stores/account';
import { deleteAccount } from '@/stores/accountActions';
import { PasswordField } from './fields';

const PRO_ENDS = 'Your Pro subscription ends with the account.';
const STORE_KEEPS_CHARGING =
  'This does not cancel your Pro subscription. Cancel it in the store where you bought it, or you will still be charged.';
const RULES = object({ password: currentPasswordRule });

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const subscription = useAccount(({ user }) => (user?.entitlement === 'pro' ? user.subscription : undefined));
  const form = useForm({ password: '' }, RULES, ({ password }) => deleteAccount(password));
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Txt color="softInk">
        Every design and photo will be removed from the server and from this device. This cannot be undone.
      </Txt>
      {subscription && <Callout mood="caution" message={subscription.isTest ? PRO_ENDS : STORE_KEEPS_CHARGING} />}
      <PasswordField {...form.field('password')} onSubmitEditing={form.submit} />
      {form.failure && <Callout mood="error" message={form.failure} />}
      <Button label="Delete everything" look="destructive" busy={form.isBusy} onPress={form.submit} />
    </Sheet>
  );
}
