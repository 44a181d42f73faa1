import { escapeCssString, html, renderLines, truncateText } from './html';
import { buildFileName } from './printDocument';

test('escapes interpolated text, also inside lists', () => {
  expect(html`<p>${['<b>', `"a" & 'b'`]}</p>`.markup).toBe('<p>&#60;b&#62;&#34;a&#34; &#38; &#39;b&#39;</p>');
});

test('does not escape nested markup twice', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});

test('prints zero, and nothing for false or null', () => {
  expect(html`${[0, false, null]}`.markup).toBe('0');
});

test('keeps typed line breaks', () => {
  expect(html`${renderLines('first\r\nsecond')}`.markup).toBe('first<br />second');
});

test('leaves nothing that could end a CSS string or its style element', () => {
  expect(escapeCssString("a'</🚧")).toBe('a\\27 \\3c \\2f \\1f6a7 ');
});

test('never truncates inside an emoji', () => {
  expect(truncateText('🚧🚧🚧', 2)).toBe('🚧…');
});

test.each([
  ['Größe Façade', 'Record_Groesse-Facade.pdf'],
  ['../a/b: "c"?', 'Record_a-b-c.pdf'],
  ['🚧', 'Record.pdf'],
  ['a'.repeat(200), `Record_${'a'.repeat(60)}.pdf`],
])('builds a safe file name from %s', (siteName, expected) => {
  expect(buildFileName('Record', siteName)).toBe(expected);
});
