import type {ActivityInput, StaffActivity} from '../../services/generated/models';

const VENUE_FIELDS = [
  'venueNameEn',
  'venueNameAr',
  'venueAddressEn',
  'venueAddressAr',
  'lat',
  'lng',
] as const;

/** Returns whether saving `input` notifies bookers. Filling in an empty field does not. */
export function hasVenueChanged(activity: StaffActivity, input: ActivityInput): boolean {
  return (
    input.areaId !== activity.area.id ||
    VENUE_FIELDS.some(field => Boolean(activity[field]) && input[field] !== activity[field])
  );
}
