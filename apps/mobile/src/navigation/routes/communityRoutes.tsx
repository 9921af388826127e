import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';

import { RootStack } from '../rootStack';

export type CommunityParamList = Record<never, never>;

export function CommunityTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.community')}>
      {null}
    </Screen>
  );
}

export const communityScreens = <RootStack.Group>{null}</RootStack.Group>;

/** Mounted once while signed in, whichever screen is open. */
export function CommunityRoot(): ReactElement | null {
  return null;
}
