/** Returns `code` in two groups: "K7M4QX92" gives "K7M4-QX92". */
export function formatTicketCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
