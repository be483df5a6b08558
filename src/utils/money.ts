export const FILS_PER_DINAR = 1000;

/** Returns `fils` as dinars with three decimals: 5500 gives "5.500". */
export function formatDinars(fils: number): string {
  const sign = fils < 0 ? '-' : '';
  const digits = String(Math.abs(fils)).padStart(4, '0');
  return `${sign}${digits.slice(0, -3)}.${digits.slice(-3)}`;
}
