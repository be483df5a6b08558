import {View} from 'react-native';

import {useLiveAvailability} from '../../hooks/live/useLiveAvailability';
import type {SessionAvailability} from '../../services/generated/models';
import type {Tone} from '../../theme/colors';
import {AppText} from '../primitives/AppText';
import {ProgressRing} from '../primitives/ProgressRing';
import {type Availability, describeAvailability} from './offerLabels';

const LOW_AVAILABILITY_FRACTION = 0.3;

export function getAvailabilityTone(spotsLeft: number, capacity: number): Tone {
  if (spotsLeft === 0) {
    return 'danger';
  }
  return spotsLeft / capacity <= LOW_AVAILABILITY_FRACTION ? 'warning' : 'success';
}

export function AvailabilityLabel({label, spotsLeft, capacity}: Availability) {
  const tone = getAvailabilityTone(spotsLeft, capacity);

  return (
    <View className="shrink flex-row items-center gap-1.5">
      <ProgressRing size={16} tone={tone} fraction={1 - spotsLeft / capacity} />
      <AppText variant="caption" weight="SemiBold" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

/** A capacity ring with "2 spots left" or "Full", kept current over the WebSocket. */
export function SpotsLeft({session}: {session: SessionAvailability}) {
  return <AvailabilityLabel {...describeAvailability(useLiveAvailability(session))} />;
}
