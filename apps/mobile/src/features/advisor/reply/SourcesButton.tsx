import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type NumberedSource, Sheet, SourceList } from '@/components';

export function SourcesButton({ sources }: { sources: NumberedSource[] }): ReactElement {
  const { t } = useTranslation(['advisor', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="tinted"
        icon="book-outline"
        label={t('sources', { count: sources.length })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('common:sources.title')} onClose={() => setIsOpen(false)}>
        <SourceList sources={sources} />
      </Sheet>
    </>
  );
}
