import type { Units } from '@planner/plan/model';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { SignOutRow } from '@/components/account/SignOutRow';
import { UnitsChoice } from '@/components/designs/UnitsChoice';
import { SubscriptionSettings } from '@/components/pro/SubscriptionSettings';
import { Callout, Card, Icon, MenuRow, Page, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { setDefaultUnits } from '@/stores/accountActions';
import { messageOf } from '@/services/api/http';
import { useAccount } from '@/stores/account';

export function SettingsScreen(): ReactElement | null {
  const palette = usePalette();
  const user = useAccount((account) => account.user);
  const [unitsFailure, setUnitsFailure] = useState<string>();
  const [isDeleting, setDeleting] = useState(false);
  if (!user) return null;

  function chooseUnits(units: Units): void {
    setUnitsFailure(undefined);
    setDefaultUnits(units).catch((error: unknown) => setUnitsFailure(messageOf(error)));
  }

  return (
    <Page title="Settings">
      <Card style={styles.account}>
        <View style={[styles.avatar, { backgroundColor: palette.blueTint }]}>
          <Icon name="person" color="blueInk" />
        </View>
        <View style={styles.address}>
          <Txt kind="caption" color="softInk">
            Signed in as
          </Txt>
          <Txt kind="label" selectable style={styles.email}>
            {user.email}
          </Txt>
        </View>
      </Card>
      <SubscriptionSettings user={user} />
      <Card>
        <UnitsChoice label="Default units" value={user.defaultUnits} onChange={chooseUnits} />
        <Txt kind="caption" color="softInk">
          New plans start in these. Each plan can be switched at any time.
        </Txt>
        {unitsFailure && <Callout mood="error" message={unitsFailure} />}
      </Card>
      <Card style={styles.actions}>
        <SignOutRow />
        <View style={[styles.rule, { backgroundColor: palette.line }]} />
        <MenuRow label="Delete account" icon="trash-outline" color="badInk" onPress={() => setDeleting(true)} />
      </Card>
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center' },
  avatar: { width: 48, height: 48, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  address: { flex: 1, gap: 2 },
  email: { fontSize: 15 },
  actions: { paddingVertical: GAP.s, gap: GAP.xs },
  rule: { height: StyleSheet.hairlineWidth },
});
