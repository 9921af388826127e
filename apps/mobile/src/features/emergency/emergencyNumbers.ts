import type emergency from '@/i18n/locales/en/emergency.json';

export type CountryCode = keyof typeof emergency.countries;

export const COUNTRY_CODES: readonly CountryCode[] = [
  'AO',
  'BF',
  'BI',
  'BJ',
  'BW',
  'CD',
  'CF',
  'CG',
  'CI',
  'CM',
  'CV',
  'DJ',
  'DZ',
  'EG',
  'ER',
  'ET',
  'GA',
  'GH',
  'GM',
  'GN',
  'GQ',
  'GW',
  'KE',
  'KM',
  'LR',
  'LS',
  'LY',
  'MA',
  'MG',
  'ML',
  'MR',
  'MU',
  'MW',
  'MZ',
  'NA',
  'NE',
  'NG',
  'RW',
  'SC',
  'SD',
  'SL',
  'SN',
  'SO',
  'SS',
  'ST',
  'SZ',
  'TD',
  'TG',
  'TN',
  'TZ',
  'UG',
  'ZA',
  'ZM',
  'ZW',
];

/**
 * Only numbers that Android's emergency number database lists for an ambulance and that
 * libphonenumber also lists. None has been dialled; verify each nationally before a release.
 */
export const AMBULANCE_NUMBERS: Partial<Record<CountryCode, string>> = {
  AO: '112',
  BF: '18',
  BI: '112',
  BW: '997',
  CF: '117',
  CV: '130',
  DJ: '18',
  EG: '123',
  ET: '991',
  GH: '193',
  GM: '116',
  GW: '113',
  KE: '999',
  LR: '911',
  MG: '117',
  ML: '15',
  MU: '114',
  MW: '998',
  MZ: '117',
  NE: '15',
  NG: '199',
  RW: '112',
  SC: '999',
  SL: '999',
  SO: '888',
  SS: '999',
  TN: '190',
  TZ: '112',
  UG: '999',
  ZA: '112',
  ZM: '991',
  ZW: '999',
};

interface PoisonCentre {
  phoneNumber: string;
  citation: string;
  url: string;
}

export const POISON_CENTRES: Partial<Record<CountryCode, PoisonCentre>> = {
  MA: {
    phoneNumber: '0801 000 180',
    citation: 'Le Site Info. Report of the Moroccan poison centre’s numbers, October 2020.',
    url: 'https://www.lesiteinfo.com/maroc/maroc-cette-plante-sucree-mais-toxique-fait-un-ravage-parmi-les-enfants/',
  },
  ZA: {
    phoneNumber: '0861 555 777',
    citation: 'University of Cape Town. Poisons Information Centre.',
    url: 'https://health.uct.ac.za/department-paediatrics/clinical-services-medical-services/poisons-information-centre',
  },
};

export function isCountryCode(value: unknown): value is CountryCode {
  return COUNTRY_CODES.some((code) => code === value);
}
