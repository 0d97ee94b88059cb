import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { API_URL } from '@/config/apiUrl';

export const useConnection = create(() => ({ isOnline: true }));

/** Online means that our own server answers, even if it is unwell. Left alone, NetInfo would ask Google. */
export function watchConnection(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => response.json().then(Boolean, () => false),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    useConnection.setState({ isOnline: isConnected !== false && isInternetReachable !== false }),
  );
}
