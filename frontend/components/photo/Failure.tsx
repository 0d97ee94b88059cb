import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, Callout } from '@/components/ui';
import { messageOf } from '@/services/api/http';
import { AccessRefused } from '@/services/device/permissions';

/** Says what went wrong, if anything did. A refused permission comes with the way to grant it. */
export function Failure({ of: failure }: { of: unknown }): ReactElement | null {
  if (!failure) return null;
  if (!(failure instanceof AccessRefused)) return <Callout mood="error" message={messageOf(failure)} />;
  return (
    <>
      <Callout mood="error" message={failure.message} />
      <Button label="Open Settings" look="tinted" compact onPress={() => void Linking.openSettings()} />
    </>
  );
}
