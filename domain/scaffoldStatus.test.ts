import statusCases from '@/server/api/status-cases.json';

import { deriveScaffoldStatus, deriveSiteTrafficLight, type StatusInput } from './scaffoldStatus';

describe('deriveScaffoldStatus', () => {
  test.each(statusCases)('$name', ({ expected, ...input }) => {
    expect(deriveScaffoldStatus(input as StatusInput)).toEqual(expected);
  });
});

describe('deriveSiteTrafficLight', () => {
  test.each([
    [['green', 'overdue', 'red', 'yellow'], 'red'],
    [['green', 'yellow', 'overdue'], 'overdue'],
    [['green', 'yellow', 'grey'], 'yellow'],
    [['grey', 'green'], 'green'],
    [[], 'grey'],
  ] as const)('reduces %j to %s', (lights, expected) => {
    expect(deriveSiteTrafficLight([...lights])).toBe(expected);
  });
});
