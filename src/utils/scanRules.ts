/** The offline copy of the server's check-in rules. test-data/scan-cases.json tests both. */
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import type {
  RosterEntry,
  RosterSession,
  ScanInput,
  ScanOutcome,
  ScanResult,
  StaffRoster,
} from '../services/generated/models';
import type {QueuedScan} from '../store/scanQueueStore';
import {normalizeTicketCode} from './ticketCode';

export function isVoidEntry({status}: Pick<RosterEntry, 'status'>): boolean {
  return status === 'cancelled' || status === 'refunded';
}

function getOutcome(scan: ScanInput, entry: RosterEntry, session: RosterSession): ScanOutcome {
  const scanTime = Date.parse(scan.scannedAt);
  if (isVoidEntry(entry)) {
    return 'cancelled';
  }
  if (session.id !== scan.sessionId) {
    return 'wrong_session';
  }
  if (scanTime < Date.parse(session.checkInOpensAt)) {
    return 'too_early';
  }
  if (scanTime > Date.parse(session.endsAt)) {
    return 'ended';
  }
  return entry.status === 'checked_in' ? 'already_checked_in' : 'checked_in';
}

/** Returns the result that the server would give `scan` if `rosters` were all that it knew. */
export function evaluateScan(scan: ScanInput, rosters: StaffRoster[]): ScanResult {
  const digest = bytesToHex(sha256(utf8ToBytes(scan.ticket)));
  const code = normalizeTicketCode(scan.ticket);

  for (const {session, entries} of rosters) {
    const entry = entries.find(item => item.payloadDigest === digest || item.ticketCode === code);
    if (entry) {
      const {bookingId, attendeeName, kind, teamName, members, personCount, qty, checkedInAt} =
        entry;
      const outcome = getOutcome(scan, entry, session);
      return {
        id: scan.id,
        outcome,
        checkedInAt: outcome === 'checked_in' ? scan.scannedAt : checkedInAt,
        booking: {
          id: bookingId,
          attendeeName,
          kind,
          teamName,
          members,
          personCount,
          qty,
          session,
          audience: session.activity.audience,
        },
      };
    }
  }
  return {id: scan.id, outcome: 'unknown', checkedInAt: null, booking: null};
}

/** Returns `roster` with the valid bookings of `timeByBookingId` checked in and counted once. */
export function applyCheckIns(
  roster: StaffRoster,
  timeByBookingId: Map<string, string>,
): StaffRoster {
  let {checkedInCount, tournament} = roster.session;
  const entries = roster.entries.map((entry): RosterEntry => {
    const checkedInAt = timeByBookingId.get(entry.bookingId);
    if (!checkedInAt || entry.status === 'checked_in' || isVoidEntry(entry)) {
      return entry;
    }
    if (tournament && entry.kind === 'team') {
      tournament = {...tournament, checkedInTeams: tournament.checkedInTeams + 1};
    } else {
      checkedInCount += entry.qty;
    }
    return {...entry, status: 'checked_in', checkedInAt};
  });
  return {...roster, entries, session: {...roster.session, checkedInCount, tournament}};
}

export function applyQueuedScans(roster: StaffRoster, queue: QueuedScan[]): StaffRoster {
  return applyCheckIns(
    roster,
    new Map(queue.map(({bookingId, scan}) => [bookingId, scan.scannedAt])),
  );
}
