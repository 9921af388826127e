import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Text } from '@/components';
import type { Language } from '@/i18n';
import { spacing } from '@/theme';

import { groupLocalNames, UNVERIFIED_MARK } from './localNames';
import type { Plant } from './types';

const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

export function NamesCard({ plant, language }: { plant: Plant; language: Language }): ReactElement {
  const { t } = useTranslation('plant');
  return (
    <Card icon="language-outline" title={t('sections.names')}>
      <View style={styles.rows}>
        {groupLocalNames(plant, language).map(({ languageName, names }) => (
          <NameRow
            key={languageName}
            label={languageName ?? t('names.otherLanguages')}
            names={names}
          />
        ))}
        {plant.synonyms.length > 0 && (
          <NameRow label={t('names.synonyms')} names={plant.synonyms} isItalic />
        )}
        <NameRow label={t('names.family')} names={[plant.family]} />
      </View>
      {plant.unverifiedNames.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('names.unverified', { mark: UNVERIFIED_MARK })}
        </Text>
      )}
    </Card>
  );
}

interface NameRowProps {
  label: string;
  names: readonly string[];
  isItalic?: boolean;
}

function NameRow({ label, names, isItalic }: NameRowProps): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View style={!isStacked && styles.row}>
      <Text variant="bodySmall" color="textSecondary" style={!isStacked && styles.label}>
        {label}
      </Text>
      <Text isItalic={isItalic} style={!isStacked && styles.names}>
        {names.join(', ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 2 },
  names: { flex: 3.5, minWidth: 0 },
});
