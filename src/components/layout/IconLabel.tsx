import {View} from 'react-native';

import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';

/** A secondary fact with its icon, such as a date or an area. */
export function IconLabel({icon, label}: {icon: IconName; label: string}) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText color="textSecondary" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
