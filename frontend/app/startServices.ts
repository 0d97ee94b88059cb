import { newId } from '@planner/plan/model';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { useConnection, watchConnection } from '@/stores/connection';
import { SESSION_KEY, useAccount } from '@/stores/account';
import { currentLibrary, useLibrary } from '@/stores/library';
import { offerProOnce } from '@/stores/paywall';
import { followResetLink } from '@/stores/resetLink';
import { followSharedLink } from '@/stores/sharedLink';
import { watchEntitlement } from '@/stores/billing';
import { bearer, http } from '@/services/api/http';
import { notify } from '@/services/device/notices';
import { takeOpeningLink } from '@/services/device/openingLink';
import { onWriteByOtherTab } from '@/services/device/otherTabs';
import { type Clock, DesignLibrary, transportOver } from '@/services/sync';

const clock: Clock = {
  nowMs: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

function catchUp(): void {
  const library = currentLibrary();
  if (!library) return;
  void library.sync();
  void useAccount.getState().refresh();
}

function openLibrary(userId?: string, token?: string): void {
  void currentLibrary()?.close();
  // The library keeps its own token, so nothing that it has under way can go out as the next account.
  const transport = transportOver((request) =>
    http.request({ ...request, headers: { ...request.headers, ...bearer(token) } }),
  );
  const library = userId
    ? new DesignLibrary({ userId, storage: AsyncStorage, transport, clock, newId, notify, offerPro: offerProOnce })
    : undefined;
  library?.setConnected(useConnection.getState().isOnline);
  useLibrary.setState({ library });
  catchUp();
}

/** Restores the sign-in, and keeps its library in step with the server. Returns the function that stops it all. */
export function startServices(): () => void {
  const appState = AppState.addEventListener('change', (state) => {
    currentLibrary()?.setInForeground(state === 'active');
    // An app in the background may never run again, so the upload does not wait for its delay.
    if (state === 'active') catchUp();
    else void currentLibrary()?.flush();
  });
  const stops = [
    () => appState.remove(),
    watchConnection(),
    watchEntitlement(),
    useConnection.subscribe(({ isOnline }, before) => {
      if (isOnline === before.isOnline) return;
      currentLibrary()?.setConnected(isOnline);
      if (isOnline) catchUp();
    }),
    useAccount.subscribe(({ user, token }, before) => {
      if (token !== before.token) openLibrary(user?.id, token);
      // A new subscription lets parked designs through.
      else if (user?.entitlement !== before.user?.entitlement) void currentLibrary()?.sync();
    }),
    onWriteByOtherTab((key) => void (key === SESSION_KEY ? useAccount.getState().load() : currentLibrary()?.reload())),
    () => openLibrary(),
    () => useAccount.setState(useAccount.getInitialState(), true),
  ];
  const openingLink = takeOpeningLink();
  followResetLink(openingLink);
  followSharedLink(openingLink);
  void useAccount.getState().load();
  return () => stops.forEach((stop) => stop());
}
