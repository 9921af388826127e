import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@/i18n';
import { spacing } from '@/theme';

import { OptionTile } from './OptionTile';

const MIN_TILE_WIDTH = 150;

interface LanguageTilesProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageTiles({ value, onChange }: LanguageTilesProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" style={styles.grid}>
      {LANGUAGES.map((language) => (
        <View key={language} style={{ flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale }}>
          <OptionTile
            label={LANGUAGE_NAMES[language]}
            isSelected={language === value}
            onPress={() => onChange(language)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
