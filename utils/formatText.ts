import type { TFunction } from 'i18next';

/** Five decimals of a degree are about one metre. */
const COORDINATE_DIGITS = 5;

/** Returns "1.5" in English and "1,5" in German, without trailing zeros. */
export function formatDecimal(t: TFunction, value: number, maxFractionDigits = 2): string {
  return String(Number(value.toFixed(maxFractionDigits))).replace('.', t('common.decimalSeparator'));
}

export function formatCoordinates(lat: number, lng: number): string {
  return `${lat.toFixed(COORDINATE_DIGITS)}, ${lng.toFixed(COORDINATE_DIGITS)}`;
}

/** Joins the non-empty parts with a middle dot: "Façade scaffold · courtyard". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Puts each non-empty part on a line of its own. */
export function joinLines(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join('\n');
}

/** Returns the first letters of the first and the last word: "JK" for "Jana Krüger". */
export function formatInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** Translates an API or sync error `code`. A code from a newer server gets the general message. */
export function formatErrorCode(t: TFunction, code: string): string {
  return t(`errors.${code}`, { defaultValue: t('errors.unknown') });
}
