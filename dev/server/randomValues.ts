const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 12;

// Hermes has no Web Crypto, and nothing in a stand-in needs to be unguessable.
function pickCharacter(alphabet: string): string {
  return alphabet.charAt(Math.floor(Math.random() * alphabet.length));
}

export function createRandomUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pickCharacter('0123456789abcdef'));
}

export function createRandomCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => pickCharacter(CROCKFORD_ALPHABET)).join('');
}
