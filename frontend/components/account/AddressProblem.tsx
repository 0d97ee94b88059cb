import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Callout } from '@/components/ui';
import { API_URL } from '@/config/apiUrl';

const NO_ADDRESS = 'This copy of the app has no secure server. Build it with an https address in EXPO_PUBLIC_API_URL.';

/** A release build on a phone refuses plain HTTP, which would otherwise look like a bad connection. */
export function AddressProblem(): ReactElement | null {
  const isUsable = __DEV__ || Platform.OS === 'web' || /^https:\/\//i.test(API_URL);
  return isUsable ? null : <Callout mood="caution" message={NO_ADDRESS} />;
}
