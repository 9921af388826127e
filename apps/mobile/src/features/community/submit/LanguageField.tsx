import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, Text } from '@/components';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n';

import type { Draft } from './draft';

export function LanguageField(): ReactElement {
  const { t } = useTranslation('community');
  const { field } = useController<Draft, 'language'>({ name: 'language' });
  return (
    <View>
      <Text variant="labelSmall" color="textMedium">
        {t('fields.language')}
      </Text>
      <ChipRow>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            isSelected={language === field.value}
            onPress={() => field.onChange(language)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
