import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Card, DisclaimerFooter, Notice, SafetyPanel, Text } from '@/components';
import { DangerBanner } from '@/plants';
import { useProfile } from '@/session';

import { type Entry, isPoisonous, useIsOwnEntry } from '../entry';
import { EntryHeading } from '../EntryHeading';
import { MemberText } from '../MemberText';
import { DecisionButton } from '../moderation/DecisionButton';
import { AuthorActions } from '../submissions/AuthorActions';
import { EntryStatus } from '../submissions/EntryStatus';
import { CatalogWarnings } from './CatalogWarnings';
import { EntryPhotos } from './EntryPhotos';
import { HideAuthorButton } from './HideAuthorButton';
import { ReportButton } from './ReportButton';

interface EntryPageProps {
  /** An entry from a list lacks the fields of the detail. */
  entry: Entry & Partial<Schemas['EntryDetail']>;
}

export function EntryPage({ entry }: EntryPageProps): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const isOwn = useIsOwnEntry(entry);
  const isModerator = useProfile().role === 'moderator';
  const isPublished = entry.status === 'approved';
  const isPreparationWithheld = isPoisonous(entry) && !isOwn && !isModerator;

  return (
    <>
      {isPoisonous(entry) && <DangerBanner />}
      <EntryPhotos photoKeys={entry.photoKeys} />
      <EntryHeading entry={entry} />
      {(isOwn || !isPublished) && <EntryStatus entry={entry} />}
      <Notice
        severity="info"
        icon="people"
        title={t('entry.unverified.title')}
        message={t('entry.unverified.message')}
      />
      <SafetyPanel title={t('entry.cautions')}>
        <MemberText text={entry.cautions} />
      </SafetyPanel>
      <CatalogWarnings match={entry.catalogMatch} serverWarnings={entry.catalogWarnings} />
      <Card icon="leaf-outline" title={t('fields.uses.label')}>
        <MemberText text={entry.uses} />
      </Card>
      <Card icon="cafe-outline" title={t('fields.preparation.label')}>
        {isPreparationWithheld ? (
          <Text color="textMedium">{t('entry.preparationWithheld')}</Text>
        ) : (
          <MemberText text={entry.preparation} />
        )}
      </Card>
      <DisclaimerFooter />
      {isOwn && <AuthorActions entry={entry} onDeleted={navigation.goBack} />}
      {isPublished && !isOwn && (
        <>
          <ReportButton entryId={entry.id} isReported={entry.isReported ?? false} />
          {entry.author && <HideAuthorButton entryId={entry.id} author={entry.author} />}
          {isModerator && <DecisionButton entry={entry} action="remove" />}
        </>
      )}
    </>
  );
}
