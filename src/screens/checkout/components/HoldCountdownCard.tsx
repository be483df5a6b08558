import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/primitives/AppText';
import {IconTile} from '../../../components/primitives/IconTile';
import {ProgressRing} from '../../../components/primitives/ProgressRing';
import {useHoldSecondsLeft} from '../../../hooks/bookings/useHoldSecondsLeft';
import {formatTime} from '../../../i18n/formatters';
import type {BookingResponse} from '../../../services/generated/models';
import {formatCountdown} from '../../../utils/countdown';

const HOLD_DURATION_SECONDS = 600;

export function HoldCountdownCard({booking}: {booking: BookingResponse}) {
  const {t} = useTranslation();
  const secondsLeft = useHoldSecondsLeft(booking);
  const stage = secondsLeft > 0 ? 'active' : 'ended';

  return (
    <View className="-mx-2 flex-row items-center gap-3 rounded-input bg-background p-2.5">
      {stage === 'active' ? (
        <ProgressRing
          size={60}
          strokeWidth={5}
          tone="warning"
          fraction={secondsLeft / HOLD_DURATION_SECONDS}>
          <AppText role="timer" variant="label" maxFontSizeMultiplier={1.2}>
            {formatCountdown(secondsLeft)}
          </AppText>
        </ProgressRing>
      ) : (
        <IconTile icon="timer" tone="warning" size={56} />
      )}
      <View className="flex-1 gap-0.5">
        <AppText aria-live="polite" variant="label">
          {t(`checkout.hold.${stage}.title`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`checkout.hold.${stage}.message`, {time: formatTime(booking.holdExpiresAt)})}
        </AppText>
      </View>
    </View>
  );
}
