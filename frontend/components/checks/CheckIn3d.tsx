import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { RoundButton } from '@/components/ui';
import type { ViewerSession } from '@/viewer/ViewerSession';
import { CheckSheet, type CheckedDesign } from './CheckSheet';

/** The Check button over the picture. Its icon shows when a wheelchair is walking. */
export function CheckIn3d({ session, design }: { session: ViewerSession; design: CheckedDesign }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isOnFoot = useStore(session.readings, ({ walker }) => walker.kind === 'foot');
  return (
    <>
      <RoundButton
        label="Check"
        icon={isOnFoot ? 'checkmark-done' : 'accessibility'}
        color={isOnFoot ? 'ink' : 'blueInk'}
        look="floating"
        onPress={() => setOpen(true)}
      />
      {isOpen && <CheckSheet {...{ session, design }} onClose={() => setOpen(false)} />}
    </>
  );
}
