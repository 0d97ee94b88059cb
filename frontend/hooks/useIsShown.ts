import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInFront = (): boolean => AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

/** Whether this screen is on top and the app is in front. */
export function useIsShown(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribe, isInFront) && isFocused;
}
