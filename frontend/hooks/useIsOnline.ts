import { useConnection } from '@/stores/connection';

export const useIsOnline = (): boolean => useConnection(({ isOnline }) => isOnline);
