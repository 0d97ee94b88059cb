import type { Unsaved } from '@planner/plan/api';
import type { ReactElement } from 'react';
import { Button, Callout } from '@/components/ui';

interface Props<Result> {
  unsaved: Partial<Unsaved<Result>>;
  /** What the user calls the result. */
  noun: string;
  onOpen: (result: Result) => void;
}

export function UnsavedOffer<Result>({ unsaved, noun, onOpen }: Props<Result>): ReactElement | null {
  const { latest, isRunning } = unsaved;
  if (isRunning) return <Callout message={`Your last ${noun} is still being made. It will appear here.`} />;
  if (!latest) return null;
  return (
    <Callout message={`An earlier ${noun} has not been saved yet.`}>
      <Button label="Open it" compact onPress={() => onOpen(latest)} />
    </Callout>
  );
}
