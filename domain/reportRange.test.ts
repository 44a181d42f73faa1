import { getPresetRange } from './reportRange';

test.each([
  ['last30Days', '2027-03-01', { from: '2027-01-31', to: '2027-03-01' }],
  ['thisWeek', '2027-01-03', { from: '2026-12-28', to: '2027-01-03' }],
  ['lastMonth', '2027-03-31', { from: '2027-02-01', to: '2027-02-28' }],
  ['all', '2027-03-01', { from: '2026-11-05', to: '2027-03-01' }],
] as const)('resolves %s on %s', (preset, today, expected) => {
  expect(getPresetRange(preset, today, '2026-11-05')).toEqual(expected);
});
