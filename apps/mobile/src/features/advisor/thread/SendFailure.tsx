import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/api';
import { Button, EmergencyButton, Notice } from '@/components';
import { useErrorMessages } from '@/i18n';
import { spacing } from '@/theme';

import type { Draft } from '../data/Draft';

interface SendFailureProps {
  draft: Draft;
  onRetry: (question: string) => void;
}

/**
 * Offers Retry after a failure, and after a restart that interrupted the drafted question.
 * Emergency is offered too, because the unanswered question may have been one.
 */
export function SendFailure({ draft, onRetry }: SendFailureProps): ReactElement | null {
  const { t } = useTranslation(['advisor', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const { text, attempt, isSending, error } = useStore(draft.store);
  const hasFailed = error ? !hasErrorCode(error, 'quota_exceeded') : attempt?.text === text.trim();

  if (isSending || !hasFailed) return null;
  return (
    <Notice severity="error" message={error ? getErrorMessage(error) : t('unanswered')}>
      <View style={styles.actions}>
        <EmergencyButton hasLabel />
        {attempt && (
          <Button
            isCompact
            label={t('common:actions.retry')}
            style={styles.retry}
            onPress={() => onRetry(attempt.text)}
          />
        )}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  retry: { flexGrow: 1 },
});
