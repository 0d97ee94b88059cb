import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, Sheet, Txt } from '@/components/ui';

/** While there is a `loss`, going back asks first. */
export function LeaveGuard({ loss }: { loss?: string }): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(Boolean(loss), ({ data }) => setHeld(data.action));
  if (!held) return null;
  const stay = (): void => setHeld(undefined);
  return (
    <Sheet title="Leave this screen?" onClose={stay}>
      <Txt color="softInk">{loss}</Txt>
      <Button label="Leave" look="destructive" onPress={() => navigation.dispatch(held)} />
      <Button label="Stay" look="plain" onPress={stay} />
    </Sheet>
  );
}
