import type { ReactElement } from 'react';

import { LanguageTiles } from '@/components';
import { useLanguage } from '@/i18n';

import { useSession } from './hooks';

/** The four languages as tiles. A choice applies at once. */
export function LanguageOptions({ onSelect }: { onSelect?: () => void }): ReactElement {
  const session = useSession();
  return (
    <LanguageTiles
      value={useLanguage()}
      onChange={(language) => {
        session.setLanguage(language);
        onSelect?.();
      }}
    />
  );
}
