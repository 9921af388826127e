import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

import type { Entry } from './entry';
import { EntryBadges } from './EntryBadges';
import { useByline } from './useByline';

interface EntryHeadingProps {
  entry: Entry;
  /** The smaller title of a card in a list. */
  isCompact?: boolean;
}

export function EntryHeading({ entry, isCompact = false }: EntryHeadingProps): ReactElement {
  const byline = useByline(entry);
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {entry.title}
        </Text>
        <Text color="textMedium" isItalic>
          {entry.plantName}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {byline}
        </Text>
      </View>
      <EntryBadges entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.md }, texts: { gap: spacing.xxs } });
