import type { ReactElement } from 'react';
import { Button, Callout, Card } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { eraseFromDevice } from '@/stores/accountActions';
import { useDeletedAccounts } from '@/stores/deletedAccounts';

export function DeletedAccountNotice(): ReactElement | null {
  const account = useDeletedAccounts(({ accounts }) => accounts.at(-1));
  const { run, running, failure } = useTask<'remove'>();
  if (!account) return null;
  return (
    <Card>
      <Callout
        mood="caution"
        message={`The account ${account.email} has been deleted. Its designs are still on this device.`}
      />
      {failure && <Callout mood="error" message={failure} />}
      <Button
        label="Remove them from this device"
        look="destructive"
        busy={Boolean(running)}
        onPress={() => run('remove', () => eraseFromDevice(account.id))}
      />
    </Card>
  );
}
