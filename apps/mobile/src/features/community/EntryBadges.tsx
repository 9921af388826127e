import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ToxicityBadge } from '@/components';
import { LANGUAGE_NAMES } from '@/i18n';
import { spacing } from '@/theme';

import { type Entry, ENTRY_TYPE_ICONS, isPoisonous } from './entry';

export function EntryBadges({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation('community');
  return (
    <View style={styles.row}>
      {isPoisonous(entry) && <ToxicityBadge toxicity="poisonous" />}
      <Badge icon={ENTRY_TYPE_ICONS[entry.type]} label={t(`types.${entry.type}`)} />
      <Badge tone="neutral" label={LANGUAGE_NAMES[entry.language]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
