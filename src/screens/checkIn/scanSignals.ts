import {Platform} from 'react-native';

import type {IconName} from '../../components/primitives/icons';
import type {ScanOutcome} from '../../services/generated/models';
import type {ColorName} from '../../theme/colors';

interface ScanSignal {
  color: ColorName;
  icon: IconName;
  vibrationPattern: number[];
}

const ANDROID_PAUSE_MS = 100;
const IOS_PULSE_INTERVAL_MS = 550;

/** Android's pattern alternates pauses and pulses. iOS's has only pauses: a pulse lasts 400 ms. */
function buildVibrationPattern(pulseCount: number, pulseMs: number) {
  const pulses = Array.from({length: pulseCount}, (_, index) =>
    Platform.OS === 'android'
      ? [index === 0 ? 0 : ANDROID_PAUSE_MS, pulseMs]
      : [index === 0 ? 0 : IOS_PULSE_INTERVAL_MS],
  );
  return pulses.flat();
}

export function getScanSignal(outcome: ScanOutcome): ScanSignal {
  switch (outcome) {
    case 'checked_in':
      return {
        color: 'successFill',
        icon: 'checkCircle',
        vibrationPattern: buildVibrationPattern(1, 80),
      };
    case 'already_checked_in':
      return {color: 'amberFill', icon: 'clock', vibrationPattern: buildVibrationPattern(2, 140)};
    default:
      return {
        color: 'dangerFill',
        icon: 'closeCircle',
        vibrationPattern: buildVibrationPattern(3, 260),
      };
  }
}
