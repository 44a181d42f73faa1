import { de } from '@/locales/de';
import { en } from '@/locales/en';

function mapKeysToPlaceholders(node: unknown, path: string): [string, string[]][] {
  if (typeof node === 'string') return [[path, [...new Set(node.match(/{{.+?}}/g))].sort()]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    mapKeysToPlaceholders(child, `${path}.${key}`),
  );
}

test('has the same keys and placeholders in German as in English', () => {
  expect(Object.fromEntries(mapKeysToPlaceholders(de, 'translation'))).toEqual(
    Object.fromEntries(mapKeysToPlaceholders(en, 'translation')),
  );
});
