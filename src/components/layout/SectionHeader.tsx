import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../primitives/AppText';

export function SectionHeader({title, action}: {title: string; action?: ReactNode}) {
  return (
    <View className="flex-row items-center gap-3">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {action}
    </View>
  );
}
