import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import type { Navigation } from '@/config/routes';

export function SampleHouseLink({ onLeave }: { onLeave?: () => void }): ReactElement {
  const navigation = useNavigation<Navigation>();
  function open(): void {
    onLeave?.();
    navigation.navigate('SampleHouse');
  }
  return <Button label="See a house with stairs and a loft" look="plain" compact onPress={open} />;
}
