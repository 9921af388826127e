import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMediaPath, type Schemas } from '@/api';
import { Card, Notice, PhotoStrip, SafetyPanel, Text } from '@/components';
import { spacing } from '@/theme';

import { useIsOwnEntry } from '../entry';
import { EntryHeading } from '../EntryHeading';
import { MemberText } from '../MemberText';
import { CatalogToxicity } from './CatalogToxicity';
import { DecisionButton } from './DecisionButton';
import { ReportList } from './ReportList';

const TEXT_SECTIONS = ['uses', 'preparation'] as const;

export function QueueCard({ entry }: { entry: Schemas['QueuedEntry'] }): ReactElement {
  const { t } = useTranslation(['moderation', 'community']);
  const isOwn = useIsOwnEntry(entry);
  // A live update can replace the text while the moderator reads it.
  const [readRevision, setReadRevision] = useState(entry.revision);

  return (
    <Card style={styles.card}>
      <EntryHeading isCompact entry={entry} />
      <ReportList reports={entry.reports} />
      <CatalogToxicity match={entry.catalogMatch} />
      <PhotoStrip photos={entry.photoKeys.map((key) => ({ url: getMediaPath(key) }))} />
      <SafetyPanel isCompact title={t('community:entry.cautions')}>
        <MemberText text={entry.cautions} />
      </SafetyPanel>
      {TEXT_SECTIONS.map((name) => (
        <View key={name}>
          <Text role="heading" variant="labelSmall" color="brand">
            {t(`community:fields.${name}.label`)}
          </Text>
          <MemberText text={entry[name]} />
        </View>
      ))}
      {isOwn && <Notice severity="info" message={t('ownEntry')} />}
      {readRevision === entry.revision ? (
        <View style={styles.actions}>
          <DecisionButton entry={entry} action="reject" style={styles.action} />
          <DecisionButton entry={entry} action="approve" isDisabled={isOwn} style={styles.action} />
        </View>
      ) : (
        <Notice
          severity="warning"
          message={t('changed.message')}
          action={{ label: t('changed.action'), onPress: () => setReadRevision(entry.revision) }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
