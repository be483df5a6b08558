/** Schemas of form fields. Their messages are in the user's language. */
import * as z from 'zod';

import {i18next} from '../../i18n';
import {cleanText} from '../text';

const {t} = i18next;

export const MAX_NAME_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 4000;

export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .refine(text => [...text].length <= maxLength, {
      error: () => t('validation.tooLong', {maxLength}),
    });
}

export function buildRequiredTextSchema(maxLength: number): z.ZodString {
  return buildTextSchema(maxLength).min(1, {error: () => t('validation.required')});
}

/** An optional description or bio. */
export const descriptionSchema = buildTextSchema(MAX_DESCRIPTION_LENGTH);
