import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';

import { RootStack } from '../rootStack';

export type AccountParamList = Record<never, never>;

export function AccountTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.account')}>
      {null}
    </Screen>
  );
}

export const accountScreens = <RootStack.Group>{null}</RootStack.Group>;

/** Mounted once while signed in, whichever screen is open. */
export function AccountRoot(): ReactElement | null {
  return null;
}

/** Shown on Sign-in, above the e-mail field. */
export function PasskeySignInSlot(): ReactElement | null {
  return null;
}
