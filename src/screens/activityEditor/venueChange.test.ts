import {buildStaffActivity} from '../../testing/staffBuilders';
import {hasVenueChanged} from './venueChange';

const ACTIVITY = buildStaffActivity({venueNameEn: 'Court 1', venueAddressAr: '', lat: null});

it.each([
  [{titleEn: 'New title'}, false],
  [{venueAddressAr: 'شارع الخليج'}, false],
  [{lat: 29.3}, false],
  [{venueNameEn: 'Court 2'}, true],
  [{areaId: 'another-area'}, true],
])('returns for the edit %j: %s', (edit, expected) => {
  expect(hasVenueChanged(ACTIVITY, {...ACTIVITY, areaId: ACTIVITY.area.id, ...edit})).toBe(
    expected,
  );
});
