import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatTime} from '../../i18n/formatters';
import type {Attendee} from '../../services/generated/models';
import {Card} from '../layout/Card';
import {AppText} from '../primitives/AppText';
import {Avatar} from '../primitives/Avatar';
import {IconTile} from '../primitives/IconTile';
import {getAttendance} from './attendance';

const AVATAR_SIZE = 44;

interface AttendeeRowProps {
  attendee: Attendee;
  /** Shown after the party size. */
  detail?: string;
  /** Badges under the text. */
  children?: ReactNode;
  /** A control at the end of the row. */
  action?: ReactNode;
}

export function AttendeeRow({attendee, detail, children, action}: AttendeeRowProps) {
  const {t} = useTranslation();
  const {attendeeName, qty, status, checkedInAt} = attendee;
  const appearance = {
    expected: {
      picture: <Avatar name={attendeeName} size={AVATAR_SIZE} tone="accent" />,
      color: 'textSecondary' as const,
      label: t(status === 'no_show' ? 'door.roster.noShow' : 'door.roster.notArrived'),
    },
    checkedIn: {
      picture: <IconTile icon="checkCircle" size={AVATAR_SIZE} tone="success" />,
      color: 'success' as const,
      label: checkedInAt && t('door.roster.arrivedAt', {time: formatTime(checkedInAt)}),
    },
    cancelled: {
      picture: <IconTile icon="closeCircle" size={AVATAR_SIZE} tone="danger" />,
      color: 'danger' as const,
      label: t('door.roster.ticketCancelled'),
    },
  }[getAttendance(attendee)];

  return (
    <Card className="flex-row items-center gap-3 p-3">
      {appearance.picture}
      <View accessible className="flex-1 items-start">
        <AppText variant="label" numberOfLines={2}>
          {attendeeName}
        </AppText>
        <View className="flex-row flex-wrap gap-x-2.5 self-stretch">
          <AppText variant="caption" color="textSecondary">
            {t('units.people', {count: qty})}
          </AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color={appearance.color}>
          {appearance.label}
        </AppText>
        {children}
      </View>
      {action}
    </Card>
  );
}
