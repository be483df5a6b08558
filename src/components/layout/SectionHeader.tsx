import type {ReactNode, Ref} from 'react';
import {type TextInstance, View} from 'react-native';

import {AppText} from '../primitives/AppText';

interface SectionHeaderProps {
  title: string;
  titleRef?: Ref<TextInstance>;
  action?: ReactNode;
}

export function SectionHeader({title, titleRef, action}: SectionHeaderProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <AppText ref={titleRef} role="heading" variant="heading" className="shrink grow">
        {title}
      </AppText>
      {action}
    </View>
  );
}
