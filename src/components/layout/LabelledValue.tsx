import {View} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {AppText} from '../primitives/AppText';

interface LabelledValueProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A value under its label. It takes half the width of a wrapping row. */
export function LabelledValue({label, value, valueColor}: LabelledValueProps) {
  return (
    <View accessible className="w-1/2 pe-2">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label" color={valueColor} numberOfLines={3}>
        {value}
      </AppText>
    </View>
  );
}
