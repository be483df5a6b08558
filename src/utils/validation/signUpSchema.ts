import * as z from 'zod';

import {i18next} from '../../i18n';
import {Gender} from '../../services/generated/models';
import {extractDigits} from '../text';
import {buildRequiredTextSchema, MAX_NAME_LENGTH} from './fields';

const {t} = i18next;

const digitsSchema = z.string().overwrite(extractDigits);

/** Gives `YYYY-MM-DD` without passing through a Date, so no time zone can shift the day. */
const dobSchema = z
  .object({day: digitsSchema, month: digitsSchema, year: digitsSchema})
  .refine(({day, month, year}) => day && month && year, {
    error: () => t('auth.signUp.dobIncomplete'),
  })
  .refine(({year}) => year.length === 4, {error: () => t('auth.signUp.yearLength')})
  .transform(({day, month, year}) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
  .pipe(z.iso.date({error: () => t('auth.signUp.dobDoesNotExist')}));

export const signUpSchema = z.object({
  name: buildRequiredTextSchema(MAX_NAME_LENGTH),
  gender: z.enum(Gender, {error: () => t('validation.chooseOne')}),
  dob: dobSchema,
});

export type SignUpInput = z.input<typeof signUpSchema>;
