import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Card, Text } from '@/components';

import type { Entry } from '../entry';
import { EntryBadges } from '../EntryBadges';
import { EntrySummary } from '../EntrySummary';
import { useByline } from '../useByline';

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const navigation = useNavigation();
  const byline = useByline(entry);
  return (
    <Card isCompact onPress={() => navigation.navigate('Entry', { entryId: entry.id })}>
      <EntrySummary entry={entry} caption={byline} />
      {/* The excerpt is never the preparation, which must follow the warnings. */}
      <Text variant="bodySmall" color="textMedium" numberOfLines={2}>
        {entry.uses || entry.cautions}
      </Text>
      <EntryBadges entry={entry} />
    </Card>
  );
});
