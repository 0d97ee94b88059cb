import { isLoopbackUrl, type LinkState } from '@planner/plan/api';
import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, Callout, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePalette } from '@/hooks/usePalette';
import { useServerData } from '@/hooks/useServerData';
import { useTask } from '@/hooks/useTask';
import { api } from '@/services/api/client';
import { messageOf, NEEDS_CONNECTION } from '@/services/api/failures';
import { SEND_LINK_LABEL, sendLink } from '@/services/device/sendLink';
import { currentLibrary, useFromLibrary, useSaveState } from '@/stores/library';

const WHAT_IT_SHOWS =
  'Anyone with the link can see this plan and walk through it in their browser, as last saved. They need no account, and cannot change it or see your photos.';
const LOCAL_ONLY =
  'This link opens only on this computer, since no other can reach this server. To share with others, the server needs PUBLIC_URL set.';

/** Makes a design's link, passes it on, and switches it off. */
export function LinkSettings({ designId }: { designId: string }): ReactElement {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const { reason } = useSaveState(designId);
  const isUnscaled = useFromLibrary((library) => library.design(designId)?.draft?.scaleSet === false);
  const task = useTask<'on' | 'send' | 'off'>();
  const [changed, setChanged] = useState<LinkState>();
  // What waits is uploaded first, since a link shows what the server has.
  const { body, failure, reload } = useServerData(
    useCallback(async () => {
      await currentLibrary()?.flush();
      return api.link(designId);
    }, [designId]),
  );
  const link = changed ?? body;

  if (!link) {
    if (!isOnline) return <Callout mood="caution" message={NEEDS_CONNECTION} />;
    if (!failure) return <ActivityIndicator aria-label="Looking for a link" style={styles.waiting} />;
    return (
      <>
        <Callout mood="error" message={reason ?? messageOf(failure)} />
        <Button label="Try again" look="tinted" onPress={reload} />
      </>
    );
  }

  const { url } = link;
  const switchOn = (): void => task.run('on', () => api.makeLink(designId).then(setChanged));
  const switchOff = (): void => task.run('off', () => api.deleteLink(designId).then(() => setChanged({ url: null })));
  return (
    <>
      <Txt color="softInk">{WHAT_IT_SHOWS}</Txt>
      {reason && (
        <Callout mood="caution" message="Your latest changes are not saved, so the link does not show them." />
      )}
      {isUnscaled && <Callout mood="caution" message="The scale is not set, so the sizes that it shows are guesses." />}
      {url && isLoopbackUrl(url) && <Callout mood="caution" message={LOCAL_ONLY} />}
      {url && (
        <Txt
          testID="link-address"
          kind="caption"
          selectable
          style={[styles.address, { backgroundColor: palette.well }]}
        >
          {url}
        </Txt>
      )}
      {!url && changed && <Callout message="The link is switched off for good. A new one will be different." />}
      {task.failure && <Callout mood="error" message={task.failure} />}
      {url ? (
        <>
          <Button label={SEND_LINK_LABEL} icon="link-outline" onPress={() => task.run('send', () => sendLink(url))} />
          <Button label="Switch off link" look="destructive" busy={task.running === 'off'} onPress={switchOff} />
        </>
      ) : (
        <Button label="Make a link" icon="link-outline" busy={task.running === 'on'} onPress={switchOn} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  waiting: { padding: GAP.huge },
  address: { padding: GAP.m, borderRadius: RADIUS.m, overflow: 'hidden' },
});
