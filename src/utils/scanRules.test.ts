import scanCases from '../../test-data/scan-cases.json';
import type {BookingStatus} from '../services/generated/models';
import {
  buildRosterEntry,
  buildRosterSession,
  buildStaffRoster,
  QR_PAYLOAD,
} from '../testing/staffBuilders';
import {applyCheckIns, evaluateScan} from './scanRules';

function getCaseTime(offsetSeconds: number) {
  return new Date(Date.parse(scanCases.startsAt) + offsetSeconds * 1000).toISOString();
}

it.each(scanCases.cases.map(scanCase => ({...scanCases.defaults, ...scanCase})))(
  'evaluates $name as $outcome',
  ({status, ticketSession, input, scannedAtSeconds, outcome}) => {
    const roster = buildStaffRoster({
      session: buildRosterSession({
        id: ticketSession,
        checkInOpensAt: getCaseTime(-3600),
        endsAt: getCaseTime(scanCases.durationMin * 60),
      }),
      entries: [
        buildRosterEntry({status: status as BookingStatus, ticketCode: scanCases.ticketCode}),
      ],
    });
    const ticket = input
      .replace('{payload}', QR_PAYLOAD)
      .replace('{alteredPayload}', `${QR_PAYLOAD.slice(0, -1)}A`);
    const scannedAt = getCaseTime(scannedAtSeconds);

    const result = evaluateScan(
      {id: 'scan-1', sessionId: 'same', ticket, scannedAt, admittedOffline: false},
      [roster],
    );

    expect(result.outcome).toBe(outcome);
  },
);

it.each([
  ['confirmed', 2],
  ['checked_in', 0],
  ['refunded', 0],
] as const)('a check-in of a %s booking for two adds %i to the count', (status, expectedCount) => {
  const roster = buildStaffRoster({entries: [buildRosterEntry({status})]});

  const {session} = applyCheckIns(roster, new Map([['booking-1', getCaseTime(0)]]));

  expect(session.checkedInCount).toBe(expectedCount);
});
