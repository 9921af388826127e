import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { IconButton } from './IconButton';

/** Opens the Emergency screen: an icon for a header, or a full button with `hasLabel`. */
export function EmergencyButton({ hasLabel = false }: { hasLabel?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const props = {
    icon: 'medkit',
    label: t('emergency'),
    onPress: () => navigation.navigate('Emergency'),
  } as const;
  return hasLabel ? (
    <Button variant="dangerOutlined" isCompact {...props} />
  ) : (
    <IconButton color="danger" {...props} />
  );
}
