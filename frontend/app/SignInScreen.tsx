import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddressProblem } from '@/components/account/AddressProblem';
import { CredentialsForm } from '@/components/account/CredentialsForm';
import { DeletedAccountNotice } from '@/components/account/DeletedAccountNotice';
import appIcon from '@/assets/icon.png';
import { ResetRequestForm } from '@/components/account/ResetRequestForm';
import { Callout, Card, Page, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useAccount } from '@/stores/account';
import { useResetLink } from '@/stores/resetLink';

export function SignInScreen(): ReactElement {
  const expiredEmail = useAccount((account) => account.expiredEmail);
  const resetEmail = useResetLink((link) => link.email);
  const [{ isResetting, email }, setStep] = useState({ isResetting: false, email: resetEmail ?? expiredEmail ?? '' });
  const isLandscape = useIsLandscape();
  return (
    <Page>
      <View style={[styles.middle, !isLandscape && styles.lowered]}>
        <View style={styles.welcome}>
          {!isLandscape && <Image source={appIcon} alt="" style={styles.icon} />}
          <Txt kind="title" role="heading" centred>
            Room Floor Plan Designer
          </Txt>
          {!isLandscape && (
            <Txt color="softInk" centred>
              Draw your home from tape measurements, then walk through it in 3D.
            </Txt>
          )}
        </View>
        <AddressProblem />
        <DeletedAccountNotice />
        {expiredEmail && (
          <Callout mood="caution" message="Sign in again to keep syncing. Your changes are safe on this device." />
        )}
        <Card>
          {isResetting ? (
            <ResetRequestForm email={email} onBack={(typed) => setStep({ isResetting: false, email: typed })} />
          ) : (
            <CredentialsForm email={email} onForgot={(typed) => setStep({ isResetting: true, email: typed })} />
          )}
        </Card>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  icon: { width: 72, height: 72, borderRadius: RADIUS.m },
  middle: { gap: GAP.l },
  lowered: { paddingTop: GAP.xxl },
  welcome: { alignItems: 'center', gap: GAP.m, paddingBottom: GAP.s },
});
