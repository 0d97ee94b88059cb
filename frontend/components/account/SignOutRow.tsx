import { type ReactElement, useState } from 'react';
import { Button, MenuRow, Sheet, Txt } from '@/components/ui';
import { signOut } from '@/stores/accountActions';
import { currentLibrary, useFromLibrary } from '@/stores/library';

/** Signs out at once when everything is synced, and otherwise asks first. */
export function SignOutRow(): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const unsyncedCount = useFromLibrary((library) => library.unsyncedCount()) ?? 0;
  const isOnlyInMemory = useFromLibrary((library) => library.hasWorkOnlyInMemory());

  function begin(): void {
    if (unsyncedCount === 0) return void signOut();
    setAsking(true);
    void currentLibrary()?.flush();
  }

  function warning(): string {
    if (unsyncedCount === 0) return 'All your changes have now reached the server.';
    const fate = isOnlyInMemory
      ? 'This device could not store them either, so signing out now would lose them.'
      : 'They stay on this device, and will be sent when you sign in here again.';
    return `${unsyncedCount === 1 ? 'One design has' : `${unsyncedCount} designs have`} changes that are not synced yet. ${fate}`;
  }

  return (
    <>
      <MenuRow label="Sign out" icon="log-out-outline" onPress={begin} />
      {isAsking && (
        <Sheet title="Sign out?" onClose={() => setAsking(false)}>
          <Txt color="softInk">{warning()}</Txt>
          <Button
            label="Sign out now"
            look={isOnlyInMemory ? 'destructive' : 'filled'}
            onPress={() => void signOut()}
          />
          <Button label="Stay signed in" look="plain" onPress={() => setAsking(false)} />
        </Sheet>
      )}
    </>
  );
}
