import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/catalog';
import { Notice } from '@/components';
import { useLanguage } from '@/i18n';
import { StorageError } from '@/storage';

/** Explains why the guide on screen is not stored, or is in another language. */
export function CatalogNotice(): ReactElement | null {
  const { t } = useTranslation(['guide', 'common']);
  const language = useLanguage();
  const { catalog, error, isDownloading, retryDownload } = useCatalog();
  const action = retryDownload && {
    label: t('common:actions.retry'),
    isBusy: isDownloading,
    onPress: retryDownload,
  };

  if (error instanceof StorageError)
    return <Notice severity="warning" message={t('notStored')} action={action} />;
  if (catalog?.language === language || isDownloading) return null;
  return <Notice severity="offline" message={t('otherLanguage')} action={action} />;
}
