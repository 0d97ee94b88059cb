import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Navigation } from '@/config/routes';
import { usePaywall } from '@/stores/paywall';

/** Opens the Paywall when sync asks for it. It belongs in a screen that stays mounted while someone is signed in. */
export function useProOffers(): void {
  const navigation = useNavigation<Navigation>();
  const reason = usePaywall(({ offerReason }) => offerReason);
  useEffect(() => {
    if (!reason) return;
    usePaywall.setState({ offerReason: undefined });
    navigation.navigate('Paywall', { reason });
  }, [navigation, reason]);
}
