import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionTile } from '@/components';
import { LANGUAGE_NAMES, LANGUAGES, useLanguage } from '@/i18n';
import { spacing } from '@/theme';

import { useSession } from './hooks';

/** The four languages as tiles. A choice applies at once. */
export function LanguageOptions({ onSelect }: { onSelect?: () => void }): ReactElement {
  const session = useSession();
  const selectedLanguage = useLanguage();
  return (
    <View role="radiogroup" style={styles.grid}>
      {LANGUAGES.map((language) => (
        <View key={language} style={styles.cell}>
          <OptionTile
            label={LANGUAGE_NAMES[language]}
            isSelected={language === selectedLanguage}
            onPress={() => {
              session.setLanguage(language);
              onSelect?.();
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: 150 },
});
