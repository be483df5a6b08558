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
    <View className="flex-row items-center gap-3">
      <AppText ref={titleRef} role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {action}
    </View>
  );
}
