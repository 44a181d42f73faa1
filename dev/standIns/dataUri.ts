export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Stand-ins use data URIs where a phone has file URIs, so that a URI needs no storage behind it. */
export function toJpegDataUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${encodeBase64(bytes)}`;
}

export function decodeDataUri(uri: string): Uint8Array<ArrayBuffer> {
  const header = /^data:[^,]*;base64,/.exec(uri);
  if (!header) throw new Error(`uri must be a base64 data URI, got "${uri.slice(0, 40)}"`);
  return Uint8Array.from(atob(uri.slice(header[0].length)), (character) => character.charCodeAt(0));
}
