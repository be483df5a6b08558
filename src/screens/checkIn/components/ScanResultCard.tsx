import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {Button} from '../../../components/controls/Button';
import {AppText, type AppTextProps} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {Icon} from '../../../components/primitives/Icon';
import {MemberBadges} from '../../../components/roster/MemberBadges';
import type {TicketCheck} from '../../../hooks/checkIn/ticketCheck';
import {formatRelativeDateTime} from '../../../i18n/formatters';
import type {StaffRoster} from '../../../services/generated/models';
import {getServerTime} from '../../../services/serverClock';
import {ThemeProvider, useTheme} from '../../../theme/ThemeProvider';
import {describeCheck} from '../scanMessages';
import {getScanSignal} from '../scanSignals';

/** A line of the card. It renders nothing without `children`. */
function ResultLine(textProps: AppTextProps) {
  return textProps.children ? <AppText color="onFill" align="center" {...textProps} /> : null;
}

interface ScanResultCardProps {
  result: TicketCheck;
  /** The cached roster, which gives the sync time and a team's flags. */
  roster: StaffRoster;
  onDismiss: () => void;
}

export function ScanResultCard({
  result,
  roster: {syncedAt, entries},
  onDismiss,
}: ScanResultCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {color, icon} = getScanSignal(result.outcome);
  const {heading, reason, party} = describeCheck(result);
  const {booking} = result;
  const isValidTeam = booking?.kind === 'team' && reason === undefined;
  const offlineLabel =
    result.outcome === 'checked_in'
      ? t('checkIn.result.savedOffline')
      : t('checkIn.result.lastSynced', {time: formatRelativeDateTime(syncedAt, getServerTime())});

  return (
    <View className="shrink rounded-sheet p-5" style={{backgroundColor: colors[color]}}>
      <ThemeProvider scheme="light">
        <ScrollView
          tabIndex={0}
          className="mb-3 grow-0"
          contentContainerClassName="items-center gap-1.5"
          alwaysBounceVertical={false}>
          <Icon name={icon} size={48} color="onFill" isFilled />
          <ResultLine role="heading" variant="title">
            {heading}
          </ResultLine>
          <ResultLine variant="label">{reason}</ResultLine>
          <ResultLine variant="subheading" weight="Medium">
            {party}
          </ResultLine>
          <View className="max-w-full flex-row flex-wrap items-center justify-center gap-2">
            {booking && <AudienceBadge audience={booking.audience} />}
            {result.isOffline && <Badge icon="offline" label={offlineLabel} />}
          </View>
          {isValidTeam && (
            <View className="self-stretch rounded-input bg-surface p-3">
              <MemberBadges
                members={booking.members}
                flags={entries.find(entry => entry.bookingId === booking.id)}
              />
            </View>
          )}
        </ScrollView>
        <Button label={t('checkIn.scanner.next')} onPress={onDismiss} />
      </ThemeProvider>
    </View>
  );
}
