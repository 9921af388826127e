import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SafetyPanel, styleCitations, Text } from '@/components';
import { borderWidths, colors, fonts, spacing } from '@/theme';

import { splitStatements } from './replyText';

export function SafetyNotes({ notes }: { notes: string[] }): ReactElement {
  const { t } = useTranslation('advisor');
  return (
    <SafetyPanel isCompact title={t('safety')}>
      {notes.map((note, noteIndex) => (
        <View key={noteIndex} style={[styles.note, noteIndex > 0 && styles.divided]}>
          {splitStatements(note).map(({ leadIn, text }, index) => (
            <Text key={index}>
              {leadIn !== '' && <Text style={styles.leadIn}>{leadIn}</Text>}
              {styleCitations(text)}
            </Text>
          ))}
        </View>
      ))}
    </SafetyPanel>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  divided: {
    paddingTop: spacing.sm,
    borderTopWidth: borderWidths.hairline,
    borderTopColor: colors.dangerDivider,
  },
  leadIn: { fontFamily: fonts.extraBold },
});
