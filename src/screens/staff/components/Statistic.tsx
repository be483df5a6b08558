import {View} from 'react-native';

import {AppText} from '../../../components/primitives/AppText';

/** A large figure above its label. */
export function Statistic({label, value}: {label: string; value: string | number}) {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}
