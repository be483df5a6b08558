/** Schemas that read numbers as people type them, in Latin, Arabic-Indic or Persian digits. */
import * as z from 'zod';

import {i18next} from '../../i18n';
import {formatMoney} from '../../i18n/formatters';
import {FILS_PER_DINAR} from '../money';
import {cleanText, convertToLatinDigits} from '../text';

const {t} = i18next;

const MAX_PRICE_FILS = 10_000 * FILS_PER_DINAR;

function normalizeNumber(text: string) {
  return convertToLatinDigits(cleanText(text)).replace(/٫/g, '.').replace(/[٬،]/g, ',');
}

export function buildIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .overwrite(normalizeNumber)
    .refine(text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, {
      error: () => t('validation.integerRange', {min, max}),
    })
    .transform(Number);
}

/** Like buildIntegerSchema, but an empty field gives null. */
export function buildOptionalIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => cleanText(text) || null)
    .pipe(buildIntegerSchema(min, max).nullable());
}

function convertToFils(dinars: string) {
  const [whole = '', fraction = ''] = dinars.split('.');
  return Number(whole) * FILS_PER_DINAR + Number(fraction.padEnd(3, '0'));
}

/** Reads an amount in dinars and gives integer fils, without passing through a fraction. */
export const priceSchema = z
  .string()
  .overwrite(text => normalizeNumber(text.replace(/KWD|KD|د\.?\s?ك\.?/i, '')))
  .min(1, {error: () => t('validation.price.required')})
  // "1,500" is one and a half dinars to some people and 1500 to others.
  .refine(text => !text.includes(','), {error: () => t('validation.price.comma')})
  .regex(/^(\d+\.?\d*|\.\d+)$/, {error: () => t('validation.price.format')})
  .refine(text => !/\.\d{4}/.test(text), {error: () => t('validation.price.decimals')})
  .transform(convertToFils)
  .refine(fils => fils <= MAX_PRICE_FILS, {
    error: () => t('validation.price.tooHigh', {max: formatMoney(MAX_PRICE_FILS)}),
  });
