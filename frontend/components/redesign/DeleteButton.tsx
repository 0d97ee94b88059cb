import type { Redesign } from '@planner/plan/api';
import { type ReactElement, useState } from 'react';
import { Failure } from '@/components/photo/Failure';
import { Button, Sheet, Txt } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { deleteRedesign } from '@/stores/gallery';

export function DeleteButton({ redesign, onDeleted }: { redesign: Redesign; onDeleted: () => void }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const { run, running, error } = useTask<'delete'>();
  const close = (): void => setAsking(false);
  return (
    <>
      <Button label="Delete" icon="trash-outline" look="destructive" compact onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title="Delete this redesign?" onClose={close}>
          <Txt color="softInk">It will be removed from your account. This cannot be undone.</Txt>
          <Failure of={error} />
          <Button
            label="Delete redesign"
            look="destructive"
            busy={Boolean(running)}
            onPress={() => run('delete', () => deleteRedesign(redesign).then(onDeleted))}
          />
          <Button label="Keep it" look="plain" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
