import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLiveAvailability} from '../../hooks/live/useLiveAvailability';
import type {SessionAvailability} from '../../services/generated/models';
import type {Tone} from '../../theme/colors';
import {AppText} from '../primitives/AppText';
import {ProgressRing} from '../primitives/ProgressRing';

const LOW_AVAILABILITY_FRACTION = 0.3;

export function getAvailabilityTone(spotsLeft: number, capacity: number): Tone {
  if (spotsLeft === 0) {
    return 'danger';
  }
  return spotsLeft / capacity <= LOW_AVAILABILITY_FRACTION ? 'warning' : 'success';
}

/** A capacity ring with "2 spots left" or "Full", kept current over the WebSocket. */
export function SpotsLeft({session}: {session: SessionAvailability}) {
  const {t} = useTranslation();
  const {spotsLeft, capacity} = useLiveAvailability(session);
  const tone = getAvailabilityTone(spotsLeft, capacity);

  return (
    <View className="shrink flex-row items-center gap-1.5">
      <ProgressRing size={16} tone={tone} fraction={1 - spotsLeft / capacity} />
      <AppText variant="caption" weight="SemiBold" color={tone} className="shrink">
        {spotsLeft === 0 ? t('common.full') : t('units.spotsLeft', {count: spotsLeft})}
      </AppText>
    </View>
  );
}
