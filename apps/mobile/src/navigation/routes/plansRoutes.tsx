import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';

import { RootStack } from '../rootStack';

export type PlansParamList = {
  Plans: { reachedLimit?: 'scans' | 'queries' | 'submissions' } | undefined;
};

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('plans.practitioner')}>{null}</Screen>;
}

export const plansScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Plans" component={PlansScreen} />
  </RootStack.Group>
);

/** Mounted once while signed in, whichever screen is open. */
export function PlansRoot(): ReactElement | null {
  return null;
}
