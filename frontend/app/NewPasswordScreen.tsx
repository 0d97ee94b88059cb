import { type ReactElement, useCallback } from 'react';
import { ActivityIndicator } from 'react-native';
import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { ResetRequestForm } from '@/components/account/ResetRequestForm';
import { Button, Callout, Card, Page } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerData } from '@/hooks/useServerData';
import { api } from '@/services/api/client';
import { messageOf, NEEDS_CONNECTION, serverErrorOf } from '@/services/api/failures';
import { followResetLink, useResetLink } from '@/stores/resetLink';

const leave = (): void => followResetLink(undefined);

export function NewPasswordScreen(): ReactElement {
  const { secret = '' } = useResetLink();
  useBackButton(leave);
  return (
    <Page title="Choose a password" onBack={leave}>
      <Card>
        <CheckedLink key={secret} secret={secret} />
      </Card>
    </Page>
  );
}

/** The link is checked first, so that nobody thinks of a password for one that is dead. */
function CheckedLink({ secret }: { secret: string }): ReactElement {
  const isOnline = useIsOnline();
  const { body, failure, reload } = useServerData(useCallback(() => api.checkReset(secret), [secret]));
  if (serverErrorOf(failure)?.code === 'bad_reset') {
    return (
      <>
        <Callout mood="error" message={messageOf(failure)} />
        <ResetRequestForm email={body?.email ?? ''} onBack={leave} />
      </>
    );
  }
  if (body) return <NewPasswordForm secret={secret} email={body.email} onRefused={reload} />;
  if (isOnline && !failure) return <ActivityIndicator aria-label="Checking the link" />;
  return (
    <>
      <Callout mood="caution" message={failure ? messageOf(failure) : NEEDS_CONNECTION} />
      <Button label="Try again" look="tinted" onPress={reload} />
    </>
  );
}
