import {convertToLatinDigits} from './text';

/** Returns `code` in two groups: "K7M4QX92" gives "K7M4-QX92". */
export function formatTicketCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** Returns a typed ticket code as the server stores it: " k7m4-qx٩٢" gives "K7M4QX92". */
export function normalizeTicketCode(text: string): string {
  return convertToLatinDigits(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
}
