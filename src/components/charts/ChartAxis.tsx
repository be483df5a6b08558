import {View} from 'react-native';

import {AppText} from '../primitives/AppText';

interface ChartAxisProps {
  labels: string[];
  /** Puts the labels at the two ends of the axis, instead of one under each bar. */
  isRange?: boolean;
}

export function ChartAxis({labels, isRange = false}: ChartAxisProps) {
  return (
    <View aria-hidden className="-mt-1.5 flex-row justify-between">
      {labels.map(label => (
        <AppText
          key={label}
          variant="axis"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          className={isRange ? 'shrink' : 'flex-1'}>
          {label}
        </AppText>
      ))}
    </View>
  );
}
