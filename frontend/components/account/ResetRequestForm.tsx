import { emailRule } from '@planner/plan/schema';
import { type ReactElement, useState } from 'react';
import { object, string } from 'yup';
import { Button, Callout, Field, Txt } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api/client';
import { followResetLink, secretIn } from '@/stores/resetLink';
import { EmailField } from './fields';

const REQUEST_RULES = object({ email: emailRule });
const LINK_RULES = object({
  link: string().test('has a secret', 'Paste the whole link from the mail.', (link) => Boolean(secretIn(link))),
});

interface Props {
  email: string;
  onBack: (email: string) => void;
}

export function ResetRequestForm({ email, onBack }: Props): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  const request = useForm({ email }, REQUEST_RULES, async (values) => {
    await api.requestReset(values.email);
    setSentTo(values.email);
  });
  const paste = useForm({ link: '' }, LINK_RULES, ({ link }) => followResetLink(link));
  const goBack = (): void => onBack(request.values.email);
  useBackButton(goBack);
  return (
    <>
      <Txt kind="heading" role="heading">
        Reset your password
      </Txt>
      {sentTo ? (
        <>
          <Callout message={`If ${sentTo} has an account, a link is on its way. Open it, or paste it here.`} />
          <Field
            {...paste.field('link')}
            label="Link from the mail"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={paste.submit}
          />
          <Button label="Continue" onPress={paste.submit} />
        </>
      ) : (
        <>
          <Txt color="softInk">We will mail you a link to choose a new one.</Txt>
          <EmailField {...request.field('email')} returnKeyType="send" onSubmitEditing={request.submit} />
          {request.failure && <Callout mood="error" message={request.failure} />}
          <Button label="Send link" busy={request.isBusy} onPress={request.submit} />
        </>
      )}
      <Button label="Back to sign in" look="plain" compact onPress={goBack} />
    </>
  );
}
