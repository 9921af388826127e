import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OptionTile, SearchField, Sheet, Text } from '@/components';
import { normalizeText, sortByText } from '@/i18n';

import { COUNTRY_CODES, type CountryCode } from './emergencyNumbers';

interface CountryPickerProps {
  country: CountryCode | null;
  onSelect: (country: CountryCode) => void;
}

export function CountryPicker({ country, onSelect }: CountryPickerProps): ReactElement {
  const { t } = useTranslation('emergency');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [query, setQuery] = useState('');

  const getName = (code: CountryCode): string => t(`countries.${code}`);
  const visibleCodes = sortByText(COUNTRY_CODES, getName).filter((code) =>
    normalizeText(getName(code)).includes(normalizeText(query)),
  );
  const closeSheet = (): void => {
    setIsSheetVisible(false);
    setQuery('');
  };

  return (
    <>
      <Button
        variant={country ? 'tinted' : 'filled'}
        isCompact={country !== null}
        icon="location-outline"
        label={country ? t('country.change', { name: getName(country) }) : t('country.choose')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={t('country.choose')} onClose={closeSheet}>
        <SearchField label={t('country.search')} value={query} onChangeText={setQuery} />
        {visibleCodes.map((code) => (
          <OptionTile
            key={code}
            label={getName(code)}
            isSelected={code === country}
            onPress={() => {
              closeSheet();
              onSelect(code);
            }}
          />
        ))}
        {visibleCodes.length === 0 && <Text color="textMedium">{t('country.notListed')}</Text>}
      </Sheet>
    </>
  );
}
