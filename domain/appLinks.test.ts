import { buildScaffoldLink, parseAppLink } from './appLinks';

const scaffoldId = '0f8fad5b-d9cb-469f-a165-70867728950e';

test.each([
  [buildScaffoldLink(scaffoldId), { kind: 'scaffold', scaffoldId }],
  [` ${buildScaffoldLink(scaffoldId).toUpperCase()}\n`, { kind: 'scaffold', scaffoldId }],
  ['standfest://sign-in?code=7K2M9QX4TB1Z', { kind: 'sign_in', code: '7K2M9QX4TB1Z' }],
  ['standfest://invitation?code=7K2M-9QX4-TB1Z', { kind: 'invitation', code: '7K2M-9QX4-TB1Z' }],
  ['standfest://due', { kind: 'due' }],
])('parses %s', (text, expected) => {
  expect(parseAppLink(text)).toEqual(expected);
});

test.each(['', 'WIFI:S:Bau;;', `https://example.com/scaffolds/${scaffoldId}`, 'standfest://scaffolds/12'])(
  'rejects "%s"',
  (text) => {
    expect(parseAppLink(text)).toBeNull();
  },
);
