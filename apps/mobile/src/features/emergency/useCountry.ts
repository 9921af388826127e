import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { z } from 'zod/v3';

import { useServices } from '@/services';
import { parseStored, serializeStored } from '@/storage';

import { type CountryCode, isCountryCode } from './emergencyNumbers';

/** A device setting, because Emergency also opens without an account. */
const STORAGE_KEY = 'emergencyCountry';
const COUNTRY_FORMAT = { version: 1, schema: z.custom<CountryCode>(isCountryCode) };

interface CountryChoice {
  country: CountryCode | null;
  selectCountry: (country: CountryCode) => void;
}

/** The chosen country, or else the device's region when it is in Africa. */
export function useCountry(): CountryChoice {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  const { data: storedCountry, isPending } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => parseStored(COUNTRY_FORMAT, await keyValueStorage.getItem(STORAGE_KEY)),
    staleTime: Infinity,
  });
  const region = getLocales()[0]?.regionCode;

  return {
    country: storedCountry ?? (!isPending && isCountryCode(region) ? region : null),
    selectCountry: (country) => {
      queryClient.setQueryData([STORAGE_KEY], country);
      // A full disk must not interrupt an emergency; the choice then lasts until the app closes.
      keyValueStorage
        .setItem(STORAGE_KEY, serializeStored(COUNTRY_FORMAT, country))
        .catch(() => undefined);
    },
  };
}
