import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Notice, Text, Touchable, ToxicityBadge } from '@/components';
import { useOpenGuidePlant } from '@/plants';
import { colors, radii, spacing } from '@/theme';

import type { Entry } from '../entry';

/** The catalog's toxicity of the entry's plant. It opens the guide page. */
export function CatalogToxicity({ match }: { match: Entry['catalogMatch'] }): ReactElement {
  const { t } = useTranslation(['moderation', 'community']);
  const openGuidePlant = useOpenGuidePlant();
  if (!match) {
    return (
      <Notice
        severity="unknown"
        title={t('community:catalog.noMatch.title')}
        message={t('noMatch')}
      />
    );
  }
  return (
    <Touchable style={styles.row} onPress={() => openGuidePlant(match.plantId)}>
      <View style={styles.texts}>
        <Text variant="caption" color="textMedium">
          {t('inGuide')}
        </Text>
        <Text isItalic>{match.scientificName}</Text>
        <ToxicityBadge toxicity={match.toxicity} />
      </View>
      <Icon name="chevron-forward" color="controlOutline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, gap: spacing.xs },
});
