import { FREE_AI_RUNS_PER_MONTH } from '@planner/plan/model';
import type { User } from '@planner/plan/api';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Txt } from '@/components/ui';
import { subscriptionStatus } from '@/services/billing';

export function SubscriptionCard({ user, children }: { user: User; children?: ReactNode }): ReactElement {
  const { title, detail } = subscriptionStatus(user);
  return (
    <Card>
      <View>
        <Txt kind="label" color="softInk">
          Subscription
        </Txt>
        <Txt kind="heading">{title}</Txt>
        <Txt kind="caption" color="softInk">
          {detail}
        </Txt>
        {user.entitlement === 'free' && (
          <Txt kind="caption" color="softInk">
            {user.aiRunsThisMonth} of {FREE_AI_RUNS_PER_MONTH} AI runs used this month.
          </Txt>
        )}
      </View>
      {children}
    </Card>
  );
}
