import {buildAuditRows} from './auditRows';

it('starts a group at each Kuwait midnight', () => {
  const entries = ['2027-01-11T09:00:00Z', '2027-01-10T21:00:00Z', '2027-01-10T20:59:00Z'].map(
    createdAt => ({createdAt}),
  );

  expect(buildAuditRows(entries)).toEqual([
    '2027-01-11',
    entries[0],
    entries[1],
    '2027-01-10',
    entries[2],
  ]);
});
