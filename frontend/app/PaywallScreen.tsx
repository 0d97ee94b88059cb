import { type ReactElement, useEffect } from 'react';
import { Benefits } from '@/components/pro/Benefits';
import { Checkout } from '@/components/pro/Checkout';
import { EndTestPurchase } from '@/components/pro/EndTestPurchase';
import { SubscriptionCard } from '@/components/pro/SubscriptionCard';
import { Callout, Page } from '@/components/ui';
import { notify } from '@/services/device/notices';
import { useAccount } from '@/stores/account';
import type { ScreenProps } from '@/config/routes';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement | null {
  const user = useAccount((account) => account.user);
  const reason = route.params?.reason;
  // A 402 may be the first news of a lapse, and another device may have subscribed meanwhile.
  useEffect(() => void useAccount.getState().refresh(), [reason]);
  if (!user) return null;

  function finish(): void {
    notify('Pro is unlocked.');
    if (navigation.isFocused()) navigation.goBack();
  }

  const isPro = user.entitlement === 'pro';
  return (
    <Page title={isPro ? 'Pro' : 'Get Pro'} onBack={navigation.goBack}>
      {isPro && <SubscriptionCard user={user}>{user.subscription?.isTest && <EndTestPurchase />}</SubscriptionCard>}
      {!isPro && reason ? <Callout message={reason} /> : null}
      <Benefits />
      {!isPro && <Checkout onUnlocked={finish} />}
    </Page>
  );
}
