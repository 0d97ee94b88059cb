import { MIN_PASSWORD_CHARS } from '@planner/plan/model';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { Field, RoundButton } from '@/components/ui';

type Props = Partial<ComponentProps<typeof Field>>;

export function EmailField(props: Props): ReactElement {
  return (
    <Field label="Email" inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}

export function PasswordField({ isNew, ...rest }: Props & { isNew?: boolean }): ReactElement {
  const [isShown, setShown] = useState(false);
  return (
    <Field
      label="Password"
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNew ? `At least ${MIN_PASSWORD_CHARS} characters.` : undefined}
      accessory={
        <RoundButton
          label={isShown ? 'Hide what is typed' : 'Show what is typed'}
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          look="bare"
          color="softInk"
          onPress={() => setShown(!isShown)}
        />
      }
      {...rest}
    />
  );
}
