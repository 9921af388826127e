import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';

import { RootStack } from '../rootStack';

export type AdvisorParamList = {
  Thread: { threadId?: string; plantName?: string; draft?: string };
};

export function AdvisorTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.advisor')}>
      {null}
    </Screen>
  );
}

export const advisorScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Thread" component={AdvisorTab} />
  </RootStack.Group>
);

/** Mounted once while signed in, whichever screen is open. */
export function AdvisorRoot(): ReactElement | null {
  return null;
}
