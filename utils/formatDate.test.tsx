import { i18n } from '@/locales/i18n';
import { formatLongDate, formatMonth, formatRelativeDateTime } from '@/utils/formatDate';

const english = i18n.getFixedT('en');
const german = i18n.getFixedT('de');

test('writes a long date with its weekday', () => {
  expect(formatLongDate(german, '2027-01-10')).toBe('Sonntag, 10.01.2027');
});

test('writes a month with its year', () => {
  expect(formatMonth(german, '2027-03-31')).toBe('März 2027');
});

test.each([
  ['2027-01-10T23:30:00Z', 'Today, 00:30'],
  ['2027-01-10T22:30:00Z', 'Yesterday, 23:30'],
  ['2027-01-08T05:58:00Z', 'Fri 08.01., 06:58'],
  ['2026-12-30T11:00:00Z', '30.12.2026, 12:00'],
])('writes %s in local time as "%s"', (instant, expected) => {
  expect(formatRelativeDateTime(english, instant, '2027-01-11')).toBe(expected);
});
