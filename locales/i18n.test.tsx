import { i18n } from '@/locales/i18n';

afterEach(() => jest.restoreAllMocks());

test('selects plural forms without Intl.PluralRules, as on Hermes', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const t = i18n.getFixedT('de');

  expect([0, 1, 2].map((count) => t('common.dayCount', { count }))).toEqual(['0 Tage', '1 Tag', '2 Tage']);
});

test.each(['<b>Bau & Co</b>', '{{label}}', '$t(common.save)', '$&'])(
  'inserts the user text %s unchanged',
  (label) => {
    expect(i18n.getFixedT('en')('common.increase', { label })).toBe(`Increase: ${label}`);
  },
);
