import type { ReactElement } from 'react';
import { Callout, MenuRow } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { tryChange } from '@/stores/designActions';

interface Props {
  designId: string;
  /** Called just before the design is copied. */
  onStart?: () => void;
  onOpen: (copyId: string) => void;
}

export function TryChangeRow({ designId, onStart, onOpen }: Props): ReactElement {
  const { run, running, failure } = useTask<'copy'>();
  function start(): void {
    onStart?.();
    run('copy', () => tryChange(designId).then(onOpen));
  }
  return (
    <>
      <MenuRow
        label="Try a change"
        icon="git-compare-outline"
        detail="In a copy that shows before and after"
        disabled={Boolean(running)}
        onPress={start}
      />
      {failure && <Callout mood="error" message={failure} />}
    </>
  );
}
