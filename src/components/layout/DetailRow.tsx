import {View} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {AppText} from '../primitives/AppText';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** One line of a receipt or a summary. A value that does not fit moves to its own line. */
export function DetailRow({label, value, valueColor}: DetailRowProps) {
  return (
    <View accessible className="flex-row flex-wrap gap-x-4">
      <AppText color="textSecondary" className="shrink">
        {label}
      </AppText>
      <AppText weight="Medium" color={valueColor} align="end" className="shrink grow" selectable>
        {value}
      </AppText>
    </View>
  );
}
