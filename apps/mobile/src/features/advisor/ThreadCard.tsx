import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, IconDisc, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { sizes, spacing } from '@/theme';

import type { Thread } from './data/types';

interface ThreadCardProps {
  thread: Thread;
  onOpenMenu: (thread: Thread) => void;
}

export function ThreadCard({ thread, onOpenMenu }: ThreadCardProps): ReactElement {
  const { t } = useTranslation('advisor');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { id, title, plantName, lastQuestion, updatedAt } = thread;

  return (
    <View>
      <Card
        isCompact
        label={title}
        style={styles.card}
        onPress={() => navigation.navigate('Thread', { threadId: id })}
      >
        <IconDisc icon={plantName ? 'leaf-outline' : 'chatbubble-ellipses-outline'} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {lastQuestion !== title && (
            <Text variant="bodySmall" color="textMedium" numberOfLines={2}>
              {t('lastQuestion', { question: lastQuestion })}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {formatDateTime(updatedAt)}
          </Text>
        </View>
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <View style={styles.menu}>
        <IconButton
          icon="ellipsis-vertical"
          color="textSecondary"
          label={t('menu.open', { title })}
          onPress={() => onOpenMenu(thread)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingRight: sizes.touchTarget },
  texts: { flex: 1, gap: spacing.xxs },
  menu: { position: 'absolute', top: spacing.sm, right: spacing.xxs },
});
