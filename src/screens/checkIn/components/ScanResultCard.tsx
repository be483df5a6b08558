import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';

import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {Button} from '../../../components/controls/Button';
import {AppText, type AppTextProps} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {Icon} from '../../../components/primitives/Icon';
import type {IconName} from '../../../components/primitives/icons';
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

/** Pops when it mounts, which distinguishes consecutive results of one colour. */
function ResultIcon({name}: {name: IconName}) {
  const scale = useSharedValue(0.4);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  useEffect(() => {
    scale.set(withSpring(1, {duration: 300, dampingRatio: 0.6}));
  }, [scale]);

  return (
    <Animated.View style={animatedStyle}>
      <Icon name={name} size={48} color="onFill" isFilled />
    </Animated.View>
  );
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
          <ResultIcon key={result.id} name={icon} />
          <ResultLine role="heading" variant="title">
            {heading}
          </ResultLine>
          <ResultLine variant="label">{reason}</ResultLine>
          <ResultLine variant="subheading" weight="Medium">
            {party}
          </ResultLine>
          <View className="max-w-full flex-row flex-wrap items-center justify-center gap-2">
            {booking && <AudienceBadge audience={booking.audience} isSmall />}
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
