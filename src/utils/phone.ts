/** Groups a Kuwaiti E.164 number: "+96555123456" gives "+965 5512 3456". Others stay as they are. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+965(\d{4})(\d{4})$/, '+965 $1 $2');
}
