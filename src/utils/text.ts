const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const INVISIBLE_CHARACTERS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export function convertToLatinDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, digit => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, digit => String(PERSIAN_DIGITS.indexOf(digit)));
}

export function extractDigits(text: string): string {
  return convertToLatinDigits(text).replace(/\D/g, '');
}

/** Removes the direction marks and outer whitespace that come with pasted text. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Wraps `text` in a Unicode first-strong isolate, so the text around it cannot reorder it. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}
