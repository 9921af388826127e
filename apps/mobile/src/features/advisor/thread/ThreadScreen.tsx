import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { EmergencyButton, IconButton, playHaptic, Screen } from '@/components';
import type { RootScreenProps } from '@/navigation/types';

import type { Draft } from '../data/Draft';
import { useThread } from '../data/threadHooks';
import { useDraft } from '../data/useDraft';
import { ThreadMenu } from '../ThreadMenu';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { useAttachedPlant } from './useAttachedPlant';
import { useQuestionSender } from './useQuestionSender';

type ThreadScreenProps = RootScreenProps<'Thread'>;

/** Serves new and existing threads. A new thread gets its id with its first reply. */
export function ThreadScreen(props: ThreadScreenProps): ReactElement {
  const { t } = useTranslation('advisor');
  const { params } = props.route;
  const [threadId, setThreadId] = useState(params.threadId ?? null);
  const draft = useDraft(threadId ?? `new:${params.plantName ?? ''}`);

  useEffect(
    () =>
      draft?.store.subscribe(({ lastExchange }, previous) => {
        if (!lastExchange || lastExchange === previous.lastExchange) return;
        setThreadId(lastExchange.thread.id);
        const isEmergency = lastExchange.reply.replyType === 'emergency';
        if (isEmergency) playHaptic('warning');
        AccessibilityInfo.announceForAccessibility(t(isEmergency ? 'urgent.title' : 'replied'));
      }),
    [draft, t],
  );

  if (!draft) return <Screen headerRight={<EmergencyButton />}>{null}</Screen>;
  return <LoadedThread {...props} threadId={threadId} draft={draft} />;
}

function LoadedThread({
  route,
  navigation,
  threadId,
  draft,
}: ThreadScreenProps & { threadId: string | null; draft: Draft }): ReactElement {
  const { t } = useTranslation(['advisor', 'common']);
  const thread = useThread(threadId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const plant = useAttachedPlant(thread, draft, route.params.plantName);
  const sendQuestion = useQuestionSender(
    draft,
    { threadId, plantName: plant.plantName },
    route.params,
  );

  return (
    <Screen
      isScrollable={false}
      title={thread?.title ?? t('common:tabs.advisor')}
      isTitleDynamic={thread !== undefined}
      headerRight={
        <>
          {thread && (
            <IconButton
              icon="ellipsis-vertical"
              color="text"
              label={t('common:actions.more')}
              onPress={() => setIsMenuOpen(true)}
            />
          )}
          <EmergencyButton />
        </>
      }
      footer={<Composer draft={draft} plant={plant} onSend={sendQuestion} />}
    >
      <Conversation
        threadId={threadId}
        plantName={plant.plantName}
        draft={draft}
        onAsk={sendQuestion}
      />
      {thread && isMenuOpen && (
        <ThreadMenu
          thread={thread}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
    </Screen>
  );
}
