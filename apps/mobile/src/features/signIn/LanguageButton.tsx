import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components';
import { LANGUAGE_NAMES, useLanguage } from '@/i18n';
import { LanguageOptions } from '@/session/LanguageOptions';

/** The next user of a shared phone may not read the language that the last one chose. */
export function LanguageButton(): ReactElement {
  const { t } = useTranslation('onboarding');
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button
        variant="text"
        isCompact
        icon="language"
        label={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('chooseLanguage')} onClose={closeSheet}>
        <LanguageOptions onSelect={closeSheet} />
      </Sheet>
    </>
  );
}
