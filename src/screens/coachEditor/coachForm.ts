import * as z from 'zod';

import {convertToPhoto} from '../../hooks/photos/usePhotoUploads';
import {type CoachInput, Specialty, type StaffCoach} from '../../services/generated/models';
import {
  buildRequiredTextSchema,
  descriptionSchema,
  MAX_NAME_LENGTH,
} from '../../utils/validation/fields';
import {photosSchema} from '../../utils/validation/photosSchema';

export const coachSchema = z
  .object({
    photos: photosSchema,
    nameEn: buildRequiredTextSchema(MAX_NAME_LENGTH),
    nameAr: buildRequiredTextSchema(MAX_NAME_LENGTH),
    bioEn: descriptionSchema,
    bioAr: descriptionSchema,
    specialties: z.array(z.enum(Specialty)),
  })
  .transform(({photos, ...fields}): CoachInput => ({...fields, photo: photos[0] ?? null}));

export type CoachValues = z.input<typeof coachSchema>;

export const NEW_COACH_VALUES: CoachValues = {
  photos: [],
  nameEn: '',
  nameAr: '',
  bioEn: '',
  bioAr: '',
  specialties: [],
};

export function getCoachValues(coach: StaffCoach): CoachValues {
  const {photo, nameEn, nameAr, bioEn, bioAr, specialties} = coach;
  return {photos: photo ? [convertToPhoto(photo)] : [], nameEn, nameAr, bioEn, bioAr, specialties};
}
