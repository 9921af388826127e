import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '@/catalog';
import { Chip, ChipRow, Markdown, Notice, ReadAloudButton, Text } from '@/components';
import { LOCALES } from '@/i18n';
import { spacing } from '@/theme';

import type { Message } from '../data/types';
import { ReplyPlantCard } from './ReplyPlantCard';
import { buildSpokenText, splitReply } from './replyText';
import { SafetyNotes } from './SafetyNotes';
import { SourcesButton } from './SourcesButton';

interface ReplyProps {
  message: Message;
  canAsk: boolean;
  onAsk: (question: string) => void;
}

export const Reply = memo(function Reply({ message, canAsk, onAsk }: ReplyProps): ReactElement {
  const { t, i18n } = useTranslation('advisor');
  const navigation = useNavigation();
  const { catalog } = useCatalog();
  const parts = splitReply(message);
  const findPlant = (name: string) =>
    catalog?.plants.find((plant) => plant.scientificName === name);
  const poisonousNames = message.scientificNames
    .map(findPlant)
    .flatMap((plant) => (plant?.toxicity === 'poisonous' ? [plant.commonName] : []));
  const formatPoisonWarning = (translate: typeof t) =>
    parts.urgentTitle === null && poisonousNames.length > 0
      ? translate('poisonous', { names: poisonousNames.join(', ') })
      : null;
  const poisonWarning = formatPoisonWarning(t);
  const spokenWarning = formatPoisonWarning(i18n.getFixedT(LOCALES[message.language], 'advisor'));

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
      {poisonWarning !== null && <Notice severity="urgent" icon="skull" title={poisonWarning} />}
      <Markdown>{parts.body}</Markdown>
      {parts.warnings.length > 0 && <SafetyNotes notes={parts.warnings} />}
      {/* One card per plant, so that no photo can be taken for another plant of the reply. */}
      {message.scientificNames.map((name) => (
        <ReplyPlantCard
          key={name}
          scientificName={name}
          plant={findPlant(name)}
          photos={message.referencePhotos.filter((photo) => photo.scientificName === name)}
        />
      ))}
      {parts.disclaimer !== null && (
        <Text variant="bodySmall" color="textSecondary">
          {parts.disclaimer}
        </Text>
      )}
      <View style={styles.actions}>
        <ReadAloudButton text={buildSpokenText(parts, spokenWarning)} language={message.language} />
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
