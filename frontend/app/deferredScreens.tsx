import type { FunctionComponent, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, Callout, Page } from '@/components/ui';
import type { Navigation } from '@/config/routes';
import { NEEDS_CONNECTION } from '@/services/api/http';
import { deferredCode } from '@/hooks/deferredCode';
import type * as Screens from './laterScreens';

export const laterScreens = deferredCode(() => import('./laterScreens'));

interface Props {
  navigation: Navigation;
}

/** Stands in for one of the later screens, and shows it as soon as its code is there. */
export const deferred = (name: Extract<keyof typeof Screens, `${string}Screen`>): FunctionComponent<Props> =>
  function DeferredScreen(props: Props): ReactElement {
    const { code, hasFailed, retry } = laterScreens.useCode();
    if (code) {
      const Screen = code[name] as FunctionComponent<Props>;
      return (
        <code.GestureHandlerRootView>
          <Screen {...props} />
        </code.GestureHandlerRootView>
      );
    }
    return (
      <Page onBack={props.navigation.canGoBack() ? props.navigation.goBack : undefined}>
        {hasFailed ? (
          <Callout mood="error" message={NEEDS_CONNECTION}>
            <Button label="Try again" look="plain" compact onPress={retry} />
          </Callout>
        ) : (
          <ActivityIndicator aria-label="Loading" />
        )}
      </Page>
    );
  };
