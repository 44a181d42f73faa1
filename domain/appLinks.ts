const SCHEME = 'standfest://';

export type AppLink =
  | { kind: 'sign_in' | 'invitation'; code: string }
  | { kind: 'scaffold'; scaffoldId: string }
  | { kind: 'due' };

export const DUE_LINK = `${SCHEME}due`;

const SCAFFOLD_PATTERN = /^standfest:\/\/scaffolds\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?$/i;
const CODE_PATTERN = /^standfest:\/\/(sign-in|invitation)\/?\?code=([0-9a-z-]{1,64})$/i;

export function buildScaffoldLink(scaffoldId: string): string {
  return `${SCHEME}scaffolds/${scaffoldId}`;
}

/** Returns null for any text that is not one of the app's links. */
export function parseAppLink(text: string): AppLink | null {
  const url = text.trim();
  if (url === DUE_LINK) return { kind: 'due' };
  const [, scaffoldId] = SCAFFOLD_PATTERN.exec(url) ?? [];
  if (scaffoldId) return { kind: 'scaffold', scaffoldId: scaffoldId.toLowerCase() };
  const [, route, code] = CODE_PATTERN.exec(url) ?? [];
  if (route && code) return { kind: route.toLowerCase() === 'sign-in' ? 'sign_in' : 'invitation', code };
  return null;
}
