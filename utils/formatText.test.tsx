import { i18n } from '@/locales/i18n';
import { formatDecimal, formatErrorCode, formatInitials } from '@/utils/formatText';

test('writes a decimal comma in German', () => {
  expect(formatDecimal(i18n.getFixedT('de'), 0.75)).toBe('0,75');
});

test('takes initials from the first and the last word', () => {
  expect(formatInitials(' özlem von  Krüger ')).toBe('ÖK');
});

test('gives an unknown error code the general message', () => {
  const t = i18n.getFixedT('en');

  expect(formatErrorCode(t, 'added_by_a_newer_server')).toBe(t('errors.unknown'));
});
