const nativePluralRules = Object.getOwnPropertyDescriptor(Intl, 'PluralRules')!;

afterEach(() => Object.defineProperty(Intl, 'PluralRules', nativePluralRules));

test.each([
  ['en', ['0 scans left', '1 scan left', '2 scans left']],
  ['fr', ['0 scan restant', '1 scan restant', '2 scans restants']],
  ['sw', ['Skani 0 zimebaki', 'Skani 1 imebaki', 'Skani 2 zimebaki']],
  ['pt', ['Restam 0 análises', 'Resta 1 análise', 'Restam 2 análises']],
] as const)('%s plurals resolve without a native Intl.PluralRules', async (language, expected) => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();
  const { changeLanguage, i18n } = jest.requireActual<typeof import('./instance')>('./instance');

  await changeLanguage(language);

  expect([0, 1, 2].map((count) => i18n.t('quota.scans', { count }))).toEqual(expected);
});
