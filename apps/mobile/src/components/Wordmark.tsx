import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';

export function Wordmark({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text
      role="heading"
      variant={isCompact ? 'display' : 'wordmark'}
      color="brand"
      align="center"
      allowFontScaling={false}
    >
      {t('appName')}
    </Text>
  );
}
