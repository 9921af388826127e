import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './Toast';

/** Returns a function that opens a URL and shows a toast if no app handles it. */
export function useOpenUrl(): (url: string, failureMessage?: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url, failureMessage = t('linkFailed')) => {
    Linking.openURL(url).catch(() => showToast(failureMessage));
  };
}
