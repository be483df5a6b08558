import type {Control} from 'react-hook-form';
import * as z from 'zod';

import {convertToPhoto} from '../../hooks/photos/usePhotoUploads';
import {i18next} from '../../i18n';
import {
  type ActivityInput,
  Audience,
  Category,
  Sport,
  type StaffActivity,
} from '../../services/generated/models';
import {buildTextSchema, descriptionSchema, MAX_NAME_LENGTH} from '../../utils/validation/fields';
import {buildOptionalIntegerSchema} from '../../utils/validation/numbers';
import {photosSchema} from '../../utils/validation/photosSchema';
import {pinSchema} from '../../utils/validation/pinSchema';

const {t} = i18next;

const lineSchema = buildTextSchema(MAX_NAME_LENGTH);

export function canHaveSport(category: Category): boolean {
  return category !== 'art' && category !== 'social';
}

export const activitySchema = z
  .object({
    photos: photosSchema,
    titleEn: lineSchema,
    titleAr: lineSchema,
    descEn: descriptionSchema,
    descAr: descriptionSchema,
    category: z.enum(Category),
    sport: z.enum(Sport).nullable(),
    coachId: z.string().nullable(),
    featured: z.boolean(),
    audience: z.enum(Audience),
    ageMin: buildOptionalIntegerSchema(1, 99),
    areaId: z.string().min(1, {error: () => t('validation.chooseOne')}),
    venueNameEn: lineSchema,
    venueNameAr: lineSchema,
    venueAddressEn: lineSchema,
    venueAddressAr: lineSchema,
    pin: pinSchema,
  })
  .refine(({titleEn, titleAr}) => titleEn || titleAr, {
    path: ['titleEn'],
    error: () => t('refusals.title_required'),
    // By default, an invalid field skips the object's refinements.
    when: () => true,
  })
  .transform(({photos, pin, sport, ...fields}): ActivityInput => ({
    ...fields,
    sport: canHaveSport(fields.category) ? sport : null,
    images: photos,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
  }));

export type ActivityValues = z.input<typeof activitySchema>;

export interface ActivityFieldsProps {
  control: Control<ActivityValues, unknown, ActivityInput>;
}

export const NEW_ACTIVITY_VALUES: ActivityValues = {
  photos: [],
  titleEn: '',
  titleAr: '',
  descEn: '',
  descAr: '',
  category: 'sports',
  sport: null,
  coachId: null,
  featured: false,
  audience: 'all',
  ageMin: '',
  areaId: '',
  venueNameEn: '',
  venueNameAr: '',
  venueAddressEn: '',
  venueAddressAr: '',
  pin: '',
};

export function getActivityValues(activity: StaffActivity): ActivityValues {
  return {
    photos: activity.images.map(convertToPhoto),
    titleEn: activity.titleEn,
    titleAr: activity.titleAr,
    descEn: activity.descEn,
    descAr: activity.descAr,
    category: activity.category,
    sport: activity.sport,
    coachId: activity.coach?.id ?? null,
    featured: activity.featured,
    audience: activity.audience,
    ageMin: String(activity.ageMin ?? ''),
    areaId: activity.area.id,
    venueNameEn: activity.venueNameEn,
    venueNameAr: activity.venueNameAr,
    venueAddressEn: activity.venueAddressEn,
    venueAddressAr: activity.venueAddressAr,
    pin: activity.lat === null ? '' : `${activity.lat}, ${activity.lng}`,
  };
}
