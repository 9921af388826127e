import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { IconButton, useToast } from '@/components';
import type { Language } from '@/i18n';

import { composeShareText } from './plantText';
import type { Plant } from './types';

interface ShareButtonProps {
  plant: Plant;
  language: Language;
  warnings: readonly string[];
}

export function ShareButton({ plant, language, warnings }: ShareButtonProps): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const showToast = useToast();

  const sharePlant = (): void => {
    Share.share({ message: composeShareText(plant, language, warnings) }).catch(() =>
      showToast(t('shareFailed')),
    );
  };

  return (
    <IconButton
      tone="brand"
      icon="share-social-outline"
      label={t('common:actions.share')}
      onPress={sharePlant}
    />
  );
}
