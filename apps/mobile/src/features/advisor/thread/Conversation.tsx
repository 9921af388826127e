import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Button, ErrorState, SkeletonList, useToast } from '@/components';
import { useErrorMessages } from '@/i18n';
import { useIsOnline } from '@/services';
import { screenContentStyle } from '@/theme';

import type { Draft } from '../data/Draft';
import { useMessages } from '../data/threadHooks';
import { Welcome } from '../Welcome';
import { groupExchanges } from './groupExchanges';
import { Transcript } from './Transcript';
import { usePendingQuestion } from './usePendingQuestion';
import { useUnansweredQuestion } from './useUnansweredQuestion';

/** A reply is several screens long, so a slow phone renders only this many at a time. */
const EXCHANGE_BATCH_SIZE = 4;

interface ConversationProps {
  threadId: string | null;
  plantName: string | null;
  draft: Draft;
  onAsk: (question: string) => void;
}

export function Conversation(props: ConversationProps): ReactElement {
  const { threadId, plantName, draft, onAsk } = props;
  const { t } = useTranslation('advisor');
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isSending = useStore(draft.store, (state) => state.isSending);
  const { page, refresh, nextPage } = useMessages(threadId);
  const [shownCount, setShownCount] = useState(EXCHANGE_BATCH_SIZE);
  const exchanges = groupExchanges(page?.results ?? []);
  const pendingQuestion = useUnansweredQuestion(usePendingQuestion(draft), exchanges);
  const hasHiddenExchanges = exchanges.length > shownCount;

  function showEarlierExchanges(): void {
    const newCount = Math.min(shownCount, exchanges.length) + EXCHANGE_BATCH_SIZE;
    setShownCount(newCount);
    if (newCount <= exchanges.length) return;
    nextPage.mutate(undefined, { onError: (error) => showToast(getErrorMessage(error)) });
  }

  function renderPlaceholder(): ReactElement {
    if (threadId === null || page) return <Welcome plantName={plantName} onAsk={onAsk} />;
    if (!refresh.error) return <SkeletonList rowCount={3} />;
    return <ErrorState error={refresh.error} onRetry={() => void refresh.refetch()} />;
  }

  if (exchanges.length === 0 && pendingQuestion === null) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenContentStyle}>
        {renderPlaceholder()}
      </ScrollView>
    );
  }
  return (
    <Transcript
      exchanges={exchanges.slice(-shownCount)}
      pendingQuestion={pendingQuestion}
      canAsk={isOnline && !isSending}
      onAsk={onAsk}
      header={
        (hasHiddenExchanges || Boolean(page?.nextCursor)) && (
          <Button
            isCompact
            variant="tinted"
            icon="time-outline"
            label={t('earlierMessages')}
            isBusy={nextPage.isPending}
            onPress={showEarlierExchanges}
          />
        )
      }
    />
  );
}
