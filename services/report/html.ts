/** Markup that `html` built. The class is not exported, so no other module can mark a string as safe. */
class SafeHtml {
  constructor(readonly markup: string) {}
}

export type Html = SafeHtml;

/** `false`, `null` and `undefined` print nothing, for conditional parts. */
export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.markup;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The one way to build a document's markup: every interpolated string is escaped. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new SafeHtml(literals.map((literal, index) => literal + serializeValue(values[index])).join(''));
}

/** The same tag under the name that makes Prettier format a style sheet. */
export const css = html;

/** Escapes `text` for use between the quotes of a CSS string. */
export function escapeCssString(text: string): string {
  return text.replace(/[^a-z0-9]/giu, (character) => `\\${character.codePointAt(0)?.toString(16)} `);
}

/** Keeps the line breaks that the user typed. */
export function renderLines(text: string): HtmlValue {
  return text.split(/\s*\n\s*/).map((line, index) => [index > 0 && html`<br />`, line]);
}

export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}
