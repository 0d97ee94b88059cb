import { currentPasswordRule, emailRule, passwordRule } from '@planner/plan/schema';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';
import { Button, Callout, Segmented } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { signIn } from '@/stores/accountActions';
import { EmailField, PasswordField } from './fields';

const WAYS = [
  { value: 'login', label: 'Sign in' },
  { value: 'register', label: 'Register' },
] as const;

const RULES = {
  login: object({ email: emailRule, password: currentPasswordRule }),
  register: object({ email: emailRule, password: passwordRule }),
};

interface Props {
  email: string;
  onForgot: (email: string) => void;
}

export function CredentialsForm({ email, onForgot }: Props): ReactElement {
  const [way, setWay] = useState<'login' | 'register'>('login');
  const form = useForm({ email, password: '' }, RULES[way], (credentials) => signIn(way, credentials));
  const password = useRef<TextInput>(null);
  const isNew = way === 'register';
  return (
    <>
      <Segmented
        label="Sign in or register"
        choices={WAYS}
        value={way}
        onChange={(chosen) => {
          setWay(chosen);
          form.clearErrors();
        }}
      />
      <EmailField {...form.field('email')} returnKeyType="next" onSubmitEditing={() => password.current?.focus()} />
      <PasswordField {...form.field('password')} ref={password} isNew={isNew} onSubmitEditing={form.submit} />
      {form.failure && <Callout mood="error" message={form.failure} />}
      <Button label={isNew ? 'Create account' : 'Sign in'} busy={form.isBusy} onPress={form.submit} />
      {!isNew && (
        <Button label="Forgot your password?" look="plain" compact onPress={() => onForgot(form.values.email)} />
      )}
    </>
  );
}
