import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {formatTime} from '../../i18n/formatters';
import type {Attendee} from '../../services/generated/models';
import {Card} from '../layout/Card';
import {AppText} from '../primitives/AppText';
import {Avatar} from '../primitives/Avatar';
import {IconTile} from '../primitives/IconTile';
import {Touchable} from '../primitives/Touchable';
import {getAttendance, getAttendeeName} from './attendance';
import {MemberBadges, type TeamFlags} from './MemberBadges';

const AVATAR_SIZE = 44;
// In points at the default text size. On a narrower screen, an action replaces the picture.
const MIN_WIDTH_WITH_PICTURE = 350;

interface AttendeeRowProps {
  attendee: Attendee & TeamFlags & {positionNote?: string};
  /** Shown after the party size. */
  detail?: string;
  /** Badges under the text. */
  children?: ReactNode;
  /** A control at the end of the row. */
  action?: ReactNode;
  /** Makes the text a button. */
  onPress?: () => void;
}

export function AttendeeRow({attendee, detail, children, action, onPress}: AttendeeRowProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const hasPicture = action === undefined || width / fontScale >= MIN_WIDTH_WITH_PICTURE;
  const TextContainer = onPress ? Touchable : View;
  const {personCount, members, positionNote = '', status, checkedInAt} = attendee;
  const name = getAttendeeName(attendee);
  const appearance = {
    expected: {
      picture: <Avatar name={name} size={AVATAR_SIZE} tone="accent" />,
      color: 'textSecondary' as const,
      label: t(status === 'no_show' ? 'checkIn.roster.noShow' : 'checkIn.roster.notArrived'),
    },
    checkedIn: {
      picture: <IconTile icon="checkCircle" size={AVATAR_SIZE} tone="success" />,
      color: 'success' as const,
      label: checkedInAt && t('checkIn.roster.arrivedAt', {time: formatTime(checkedInAt)}),
    },
    cancelled: {
      picture: <IconTile icon="closeCircle" size={AVATAR_SIZE} tone="danger" />,
      color: 'danger' as const,
      label: t('checkIn.roster.ticketCancelled'),
    },
  }[getAttendance(attendee)];

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        {hasPicture && appearance.picture}
        <TextContainer accessible onPress={onPress} className="flex-1 items-start">
          <AppText variant="label" numberOfLines={3}>
            {name}
          </AppText>
          {positionNote !== '' && (
            <AppText variant="caption" color="accent">
              {positionNote}
            </AppText>
          )}
          <View className="flex-row flex-wrap gap-x-2.5 self-stretch">
            <AppText variant="caption" color="textSecondary">
              {t('units.people', {count: personCount})}
            </AppText>
            {detail !== undefined && (
              <AppText variant="caption" color="textSecondary" className="shrink">
                {detail}
              </AppText>
            )}
          </View>
          <AppText variant="caption" color={appearance.color}>
            {appearance.label}
          </AppText>
          {children}
        </TextContainer>
        {action}
      </View>
      {members.length > 0 && <MemberBadges members={members} flags={attendee} />}
    </Card>
  );
}
