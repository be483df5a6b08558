import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TouchableCard} from '../../../components/layout/Card';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import type {IconName} from '../../../components/primitives/icons';
import {IconTile} from '../../../components/primitives/IconTile';
import {formatRelativeDateTime} from '../../../i18n/formatters';
import type {NotificationKind, NotificationResponse} from '../../../services/generated/models';
import type {Tone} from '../../../theme/colors';

const APPEARANCE_BY_KIND: Record<NotificationKind, {icon: IconName; tone: Tone}> = {
  reminder: {icon: 'bell', tone: 'brand'},
  booking_cancelled: {icon: 'closeCircle', tone: 'danger'},
  session_cancelled: {icon: 'closeCircle', tone: 'danger'},
  package_cancelled: {icon: 'gift', tone: 'danger'},
  payment_voided: {icon: 'card', tone: 'danger'},
  time_changed: {icon: 'clock', tone: 'warning'},
  venue_changed: {icon: 'location', tone: 'warning'},
  late_capture: {icon: 'refund', tone: 'info'},
  duplicate_capture: {icon: 'refund', tone: 'info'},
  refund_succeeded: {icon: 'refund', tone: 'success'},
  team_joined: {icon: 'trophy', tone: 'success'},
  team_removed: {icon: 'people', tone: 'danger'},
  team_member_left: {icon: 'people', tone: 'info'},
  team_incomplete: {icon: 'userAdd', tone: 'warning'},
  team_ticket_replaced: {icon: 'qrCode', tone: 'info'},
  team_rescheduled: {icon: 'clock', tone: 'warning'},
  team_withdrawn: {icon: 'closeCircle', tone: 'danger'},
  waitlist_offer: {icon: 'ticket', tone: 'info'},
  waitlist_offer_expired: {icon: 'timer', tone: 'warning'},
  waitlist_cancelled: {icon: 'closeCircle', tone: 'danger'},
};

interface NotificationCardProps {
  notification: NotificationResponse;
  currentTime: number;
  onPress: () => void;
}

export function NotificationCard({notification, currentTime, onPress}: NotificationCardProps) {
  const {t} = useTranslation();
  const {kind, title, body, isRead, createdAt} = notification;

  return (
    <TouchableCard className="flex-row gap-3 p-4" onPress={onPress}>
      <IconTile {...APPEARANCE_BY_KIND[kind]} size={44} />
      <View className="flex-1 gap-1">
        <AppText weight={isRead ? 'Medium' : 'Bold'}>{title}</AppText>
        <AppText color={isRead ? 'textSecondary' : 'text'}>{body}</AppText>
        <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="caption" color="textSecondary">
            {formatRelativeDateTime(createdAt, currentTime)}
          </AppText>
          {!isRead && <Badge tone="accent" label={t('notifications.new')} />}
        </View>
      </View>
    </TouchableCard>
  );
}
