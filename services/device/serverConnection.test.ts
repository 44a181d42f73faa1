import { requireHttpsUrl } from './serverConnection';

test.each([
  ['https://api.example.de', 'https://api.example.de'],
  ['https://example.de:8443/standfest/', 'https://example.de:8443/standfest'],
])('accepts %s as the server address', (url, expectedUrl) => {
  expect(requireHttpsUrl(url)).toBe(expectedUrl);
});

test.each([undefined, '', 'http://api.example.de', 'api.example.de', 'https://', 'https://example.de?x=1'])(
  'refuses %p as the server address',
  (url) => {
    expect(() => requireHttpsUrl(url)).toThrow('EXPO_PUBLIC_API_URL must be an https:// address');
  },
);
