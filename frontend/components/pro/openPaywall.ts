import type { Navigation } from '@/config/routes';
import { useAccount } from '@/stores/account';

let stopWaiting: (() => void) | undefined;

/** `onUnlocked` runs when the screen that asked is back on show, if the user has Pro by then. */
export function openPaywall(
  navigation: Pick<Navigation, 'addListener' | 'navigate'>,
  reason: string,
  onUnlocked?: () => void,
): void {
  // A double tap asks twice, and must not be answered twice.
  stopWaiting?.();
  stopWaiting = navigation.addListener('focus', () => {
    stopWaiting?.();
    if (useAccount.getState().user?.entitlement === 'pro') onUnlocked?.();
  });
  navigation.navigate('Paywall', { reason });
}
