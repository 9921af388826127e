import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow, Sheet, Text } from '@/components';
import { LANGUAGE_NAMES, useLanguage } from '@/i18n';
import { LanguageOptions } from '@/session/LanguageOptions';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <SettingsRow
        icon="language-outline"
        label={t('language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('language.title')} onClose={closeSheet}>
        <LanguageOptions onSelect={closeSheet} />
        <Text variant="bodySmall" color="textSecondary">
          {t('language.note')}
        </Text>
      </Sheet>
    </>
  );
}
