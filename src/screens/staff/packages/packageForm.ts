import i18next from 'i18next';
import * as z from 'zod';

import {
  Category,
  type PackageInput,
  type PackageResponse,
} from '../../../services/generated/models';
import {formatDinars} from '../../../utils/money';
import {buildRequiredTextSchema, MAX_NAME_LENGTH} from '../../../utils/validation/fields';
import {buildIntegerSchema, priceSchema} from '../../../utils/validation/numbers';

const {t} = i18next;

const MAX_CREDITS = 500;
const MAX_VALID_DAYS = 730;

const priceRequired = {error: () => t('catalogEditor.package.priceRequired')};

const sharedSchema = z.object({
  nameEn: buildRequiredTextSchema(MAX_NAME_LENGTH),
  nameAr: buildRequiredTextSchema(MAX_NAME_LENGTH),
  validDays: buildIntegerSchema(1, MAX_VALID_DAYS),
  priceFils: z
    .string()
    .trim()
    .min(1, priceRequired)
    .pipe(priceSchema)
    .pipe(z.number().positive(priceRequired)),
  categories: z
    .array(z.enum(Category))
    .min(1, {error: () => t('catalogEditor.package.categoriesRequired')}),
  onSale: z.boolean(),
});

/** The field of the type that is not selected keeps its text, and is neither validated nor sent. */
export const packageSchema = z
  .discriminatedUnion('type', [
    sharedSchema.extend({
      type: z.literal('credits'),
      credits: buildIntegerSchema(1, MAX_CREDITS),
      discountPct: z.string(),
    }),
    sharedSchema.extend({
      type: z.literal('membership'),
      credits: z.string(),
      discountPct: buildIntegerSchema(1, 100),
    }),
  ])
  .transform((values): PackageInput =>
    values.type === 'credits' ? {...values, discountPct: null} : {...values, credits: null},
  );

export type PackageValues = z.input<typeof packageSchema>;

export const NEW_PACKAGE_VALUES: PackageValues = {
  nameEn: '',
  nameAr: '',
  type: 'credits',
  credits: '',
  discountPct: '',
  validDays: '30',
  priceFils: '',
  categories: [],
  onSale: true,
};

export function getPackageValues(item: PackageResponse): PackageValues {
  return {
    nameEn: item.nameEn,
    nameAr: item.nameAr,
    type: item.type,
    credits: String(item.credits ?? ''),
    discountPct: String(item.discountPct ?? ''),
    validDays: String(item.validDays),
    priceFils: formatDinars(item.priceFils),
    categories: item.categories,
    onSale: item.onSale,
  };
}
