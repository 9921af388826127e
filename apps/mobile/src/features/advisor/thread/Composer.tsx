import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FieldError, QuotaBadge, Text } from '@/components';
import { useIsOnline } from '@/services';
import { useProfile } from '@/session';
import { spacing } from '@/theme';

import type { Draft } from '../data/Draft';
import { countCharacters, isWithinLength, MAX_QUESTION_LENGTH } from '../data/limits';
import { OfflineNotice } from '../OfflineNotice';
import { PlantChip } from './PlantChip';
import { QuestionInput } from './QuestionInput';
import { SendFailure } from './SendFailure';
import type { AttachedPlant } from './useAttachedPlant';
import { usePendingQuestion } from './usePendingQuestion';

const MIN_COUNTED_LENGTH = 800;

interface ComposerProps {
  draft: Draft;
  plant: AttachedPlant;
  onSend: (question: string) => void;
}

export function Composer({ draft, plant, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation(['advisor', 'common', 'errors']);
  const isOnline = useIsOnline();
  const { plan, queries } = useProfile().planState;
  const { text, isSending } = useStore(draft.store);
  const shownText = usePendingQuestion(draft) === text.trim() ? '' : text;
  const length = countCharacters(shownText);
  const maxLength = MAX_QUESTION_LENGTH;

  return (
    <View style={styles.composer}>
      {isOnline ? <SendFailure draft={draft} onRetry={onSend} /> : <OfflineNotice />}
      {plant.plantName ? (
        <PlantChip
          plantName={plant.plantName}
          isDisabled={isSending || plant.isRemoving}
          onRemove={plant.removePlant}
        />
      ) : null}
      <QuestionInput
        value={shownText}
        isDisabled={!isOnline}
        isSending={isSending}
        canSend={isWithinLength(text, maxLength)}
        onChangeText={(newText) => draft.setText(newText)}
        onSend={() => onSend(text)}
      />
      {length > maxLength && <FieldError message={t('errors:length.max', { maxLength })} />}
      <View style={styles.counters}>
        <QuotaBadge
          kind="queries"
          remaining={queries.remaining}
          isFairUse={plan === 'institution'}
        />
        {length >= MIN_COUNTED_LENGTH ? (
          <Text variant="caption" color={length > maxLength ? 'danger' : 'textSecondary'}>
            {t('common:characterCount', { length, maxLength })}
          </Text>
        ) : (
          queries.remaining === 0 && (
            <Text variant="caption" color="textSecondary">
              {t('emergencyIsFree')}
            </Text>
          )
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
