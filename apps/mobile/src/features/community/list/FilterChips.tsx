import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, OptionTile, Sheet } from '@/components';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n';

import { type Entry, ENTRY_TYPES } from '../entry';

export type EntryFilters = Partial<Pick<Entry, 'type' | 'language'>>;

interface FilterChipsProps {
  filters: EntryFilters;
  onChange: (filters: EntryFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('community');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ChipRow isScrollable>
        {[undefined, ...ENTRY_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            role="radio"
            label={t(`filters.${type ?? 'all'}`)}
            isSelected={filters.type === type}
            onPress={() => onChange({ ...filters, type })}
          />
        ))}
        <Chip
          icon="language"
          label={filters.language ? LANGUAGE_NAMES[filters.language] : t('filters.language')}
          isSelected={filters.language !== undefined}
          onPress={() => setIsSheetVisible(true)}
        />
      </ChipRow>
      <Sheet
        isVisible={isSheetVisible}
        title={t('filters.languageTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        {[undefined, ...LANGUAGES].map((language) => (
          <OptionTile
            key={language ?? 'all'}
            label={language ? LANGUAGE_NAMES[language] : t('filters.allLanguages')}
            isSelected={filters.language === language}
            onPress={() => {
              setIsSheetVisible(false);
              onChange({ ...filters, language });
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
