import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageTiles, Text } from '@/components';
import { spacing } from '@/theme';

import type { Draft } from './draft';

export function LanguageField(): ReactElement {
  const { t } = useTranslation('community');
  const { field } = useController<Draft, 'language'>({ name: 'language' });
  return (
    <View style={styles.field}>
      <Text variant="label">{t('fields.language')}</Text>
      <LanguageTiles value={field.value} onChange={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
