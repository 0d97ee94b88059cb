import type { ReactElement } from 'react';
import { Callout } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { NEEDS_CONNECTION } from '@/services/api/http';

export function ConnectionNote(): ReactElement | null {
  return useIsOnline() ? null : <Callout mood="caution" message={NEEDS_CONNECTION} />;
}
