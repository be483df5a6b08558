// react-native-get-random-values, which index.js imports, defines this global on Hermes.
declare const crypto: {getRandomValues(array: Uint8Array): Uint8Array};

/** Returns 128 random bits in hexadecimal. */
export function generateIdempotencyKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}
