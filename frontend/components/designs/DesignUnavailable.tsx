import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Callout } from '@/components/ui';
import type { Navigation } from '@/config/routes';
import { ConflictNotice } from './ConflictNotice';

/** Why a design does not open, with a way to the copy of it, if one was kept. */
export function DesignUnavailable({ designId, reason }: { designId: string; reason: string }): ReactElement {
  const navigation = useNavigation<Navigation>();
  function openCopy(copyId: string): void {
    navigation.popToTop();
    navigation.navigate('Editor', { designId: copyId });
  }
  return (
    <>
      <Callout mood="error" message={reason} />
      <ConflictNotice designId={designId} onOpen={openCopy} />
      <Button label="Back to Designs" look="tinted" onPress={() => navigation.popToTop()} />
    </>
  );
}
