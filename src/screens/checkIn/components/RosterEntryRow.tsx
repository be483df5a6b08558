import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {Badge} from '../../../components/primitives/Badge';
import {getAttendance, getAttendeeName} from '../../../components/roster/attendance';
import {AttendeeRow} from '../../../components/roster/AttendeeRow';
import type {RosterEntry} from '../../../services/generated/models';
import {isolateDirection} from '../../../utils/text';
import {formatTicketCode} from '../../../utils/ticketCode';
import {useIsQueued} from '../hooks/useIsQueued';
import {CheckInButton} from './CheckInButton';

interface RosterEntryRowProps {
  entry: RosterEntry;
  sessionId: string;
  isCheckInOpen: boolean;
  onUndo: () => void;
}

export function RosterEntryRow({entry, sessionId, isCheckInOpen, onUndo}: RosterEntryRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isQueued = useIsQueued(entry.bookingId);
  const actionByAttendance = {
    // The list recycles rows, and the key keeps a pending request with its own booking.
    expected: isCheckInOpen && (
      <CheckInButton key={entry.bookingId} entry={entry} sessionId={sessionId} />
    ),
    checkedIn: (
      <Button
        size="small"
        variant="muted"
        label={t('checkIn.undo.action')}
        accessibilityLabel={t('checkIn.undo.actionForGuest', {name: getAttendeeName(entry)})}
        onPress={onUndo}
      />
    ),
    cancelled: null,
  };

  return (
    <AttendeeRow
      attendee={entry}
      detail={isolateDirection(formatTicketCode(entry.ticketCode))}
      action={actionByAttendance[getAttendance(entry)]}
      onPress={() => navigation.navigate('StaffBooking', {bookingId: entry.bookingId})}>
      {isQueued && <Badge tone="warning" icon="offline" label={t('checkIn.sync.queued')} />}
    </AttendeeRow>
  );
}
