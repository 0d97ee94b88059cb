import type { User } from '@planner/plan/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import type { Navigation } from '@/config/routes';
import { Button } from '@/components/ui';
import { SubscriptionCard } from './SubscriptionCard';

const STORE_PAGE = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

/** A store's subscription is managed in that store, and a test purchase on the Paywall. */
export function SubscriptionSettings({ user }: { user: User }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const isPro = user.entitlement === 'pro';

  function manage(): void {
    if (isPro && STORE_PAGE && !user.subscription?.isTest) void Linking.openURL(STORE_PAGE);
    else navigation.navigate('Paywall');
  }

  return (
    <SubscriptionCard user={user}>
      <Button label={isPro ? 'Manage subscription' : 'Get Pro'} look="tinted" compact onPress={manage} />
    </SubscriptionCard>
  );
}
