import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { Button, ReadAloudButton, useToast } from '@/components';
import type { Language } from '@/i18n';
import { spacing } from '@/theme';

import { composePlantText, composeShareText } from './plantText';
import type { Plant } from './types';

interface PlantActionsProps {
  plant: Plant;
  language: Language;
  warnings: readonly string[];
}

export function PlantActions({ plant, language, warnings }: PlantActionsProps): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const showToast = useToast();

  const sharePlant = (): void => {
    Share.share({ message: composeShareText(plant, language, warnings) }).catch(() =>
      showToast(t('shareFailed')),
    );
  };

  return (
    <View style={styles.row}>
      <ReadAloudButton
        text={composePlantText(plant, language, warnings)}
        language={language}
        style={styles.button}
      />
      <Button
        isCompact
        variant="tinted"
        icon="share-social-outline"
        label={t('common:actions.share')}
        onPress={sharePlant}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
