import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, Markdown, Notice, ReadAloudButton, Text } from '@/components';
import { spacing } from '@/theme';

import type { Message } from '../data/types';
import { ReplyPlants } from './ReplyPlants';
import { buildSpokenText, splitReply } from './replyText';
import { SafetyNotes } from './SafetyNotes';
import { SourcesButton } from './SourcesButton';

interface ReplyProps {
  message: Message;
  canAsk: boolean;
  onAsk: (question: string) => void;
}

export const Reply = memo(function Reply({ message, canAsk, onAsk }: ReplyProps): ReactElement {
  const { t } = useTranslation('advisor');
  const navigation = useNavigation();
  const parts = splitReply(message);

  return (
    <View style={styles.reply}>
      {parts.urgentTitle !== null && (
        <Notice
          severity="urgent"
          title={parts.urgentTitle}
          action={{
            icon: 'call',
            label: t('urgent.action'),
            onPress: () => navigation.navigate('Emergency'),
          }}
        />
      )}
      <Markdown>{parts.body}</Markdown>
      {parts.warnings.length > 0 && <SafetyNotes notes={parts.warnings} />}
      {message.scientificNames.length > 0 && <ReplyPlants message={message} />}
      {parts.disclaimer !== null && (
        <Text variant="bodySmall" color="textSecondary">
          {parts.disclaimer}
        </Text>
      )}
      <View style={styles.actions}>
        <ReadAloudButton text={buildSpokenText(parts)} language={message.language} />
        {message.sources.length > 0 && <SourcesButton sources={message.sources} />}
      </View>
      {message.followUps.length > 0 && (
        <ChipRow>
          {message.followUps.map((followUp) => (
            <Chip
              key={followUp}
              icon="return-down-forward"
              label={followUp}
              isDisabled={!canAsk}
              onPress={() => onAsk(followUp)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  reply: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
