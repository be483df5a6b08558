import {View} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {AppText} from '../primitives/AppText';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** One line of a receipt or a summary. */
export function DetailRow({label, value, valueColor}: DetailRowProps) {
  return (
    <View accessible className="flex-row justify-between gap-4">
      <AppText color="textSecondary" className="max-w-[60%]">
        {label}
      </AppText>
      <AppText weight="Medium" color={valueColor} align="end" className="shrink" selectable>
        {value}
      </AppText>
    </View>
  );
}
