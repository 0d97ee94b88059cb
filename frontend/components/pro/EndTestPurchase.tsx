import type { ReactElement } from 'react';
import { Button, Callout } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { endTestPurchase } from '@/stores/billing';

export function EndTestPurchase(): ReactElement {
  const { running, failure, run } = useTask<'end'>();
  return (
    <>
      {failure && <Callout mood="error" message={failure} />}
      <Button
        label="End test purchase"
        look="destructive"
        compact
        busy={Boolean(running)}
        onPress={() => run('end', endTestPurchase)}
      />
    </>
  );
}
