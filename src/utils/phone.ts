/** Groups a Kuwaiti E.164 number with no-break spaces: "+965 5512 3456". Others are unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+965(\d{4})(\d{4})$/, '+965\u00a0$1\u00a0$2');
}
