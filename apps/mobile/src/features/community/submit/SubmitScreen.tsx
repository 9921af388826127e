import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Notice, Screen, type ScreenScrollRef } from '@/components';
import { useLanguage } from '@/i18n';
import type { RootScreenProps } from '@/navigation/types';

import { QUERY_KEYS } from '../queries';
import { EntryStatus } from '../submissions/EntryStatus';
import { DiscardButton } from './DiscardButton';
import { createDraft } from './draft';
import { useDraftStore } from './DraftStore';
import { EntryForm } from './EntryForm';

export function SubmitScreen({ route, navigation }: RootScreenProps<'Submit'>): ReactElement {
  const entry = route.params?.entry;
  const { t } = useTranslation('community');
  const language = useLanguage();
  const store = useDraftStore(entry?.id);
  const scrollRef = useRef<ScreenScrollRef>(null);
  const [isStored, setIsStored] = useState(true);
  // The form owns the draft once it is read, so each visit reads it exactly once.
  const loaded = useQuery({
    queryKey: [...QUERY_KEYS.draft, route.key],
    queryFn: async () => {
      const storedDraft = await store.readDraft();
      return { draft: storedDraft ?? createDraft(language, entry), isRestored: !!storedDraft };
    },
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <Screen
      title={t(entry ? 'submit.editTitle' : 'submit.title')}

      scrollRef={scrollRef}
      headerRight={<DiscardButton store={store} />}
      footer={!isStored && <Notice severity="warning" message={t('submit.notStored')} />}
    >
      {loaded.isError && <ErrorState error={loaded.error} onRetry={loaded.refetch} />}
      {loaded.data?.isRestored && (
        <Notice severity="info" icon="document-text" message={t('submit.draftRestored')} />
      )}
      {entry?.rejectReason ? <EntryStatus entry={entry} /> : null}
      {loaded.data && (
        <EntryForm
          store={store}
          initialDraft={loaded.data.draft}
          entryId={entry?.id}
          isStored={isStored}
          onChangeIsStored={setIsStored}
          onScrollToEnd={() => scrollRef.current?.scrollToEnd({ animated: false })}
          onSent={() => navigation.popTo('MySubmissions')}
        />
      )}
    </Screen>
  );
}
