import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/api';
import { Button, FieldError } from '@/components';
import { useErrorMessages } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import type { Draft } from '../data/Draft';

interface SendFailureProps {
  draft: Draft;
  onRetry: (question: string) => void;
}

/** Offers Retry after a failure, and after a restart that interrupted the drafted question. */
export function SendFailure({ draft, onRetry }: SendFailureProps): ReactElement | null {
  const { t } = useTranslation(['advisor', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const { text, attempt, isSending, error } = useStore(draft.store);
  const hasFailed = error ? !hasErrorCode(error, 'quota_exceeded') : attempt?.text === text.trim();

  if (isSending || !hasFailed) return null;
  return (
    <View style={styles.failure}>
      <View style={styles.message}>
        <FieldError message={error ? getErrorMessage(error) : t('unanswered')} />
      </View>
      {attempt && (
        <Button
          isCompact
          variant="dangerOutlined"
          label={t('common:actions.retry')}
          onPress={() => onRetry(attempt.text)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.dangerTint,
  },
  message: { flex: 1 },
});
