import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../../components/primitives/AppText';
import type {IconName} from '../../../../components/primitives/icons';
import {IconTile} from '../../../../components/primitives/IconTile';
import type {Tone} from '../../../../theme/colors';
interface SaleHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  badge: ReactNode;
}

/** What a booking or a payment is for, above its state. */
export function SaleHeading({icon, tone, title, badge}: SaleHeadingProps) {
  return (
    <View className="flex-row items-center gap-3 pb-1">
      <IconTile icon={icon} tone={tone} size={44} />
      <View className="flex-1 items-start gap-1">
        <AppText variant="subheading" numberOfLines={3}>
          {title}
        </AppText>
        {badge}
      </View>
    </View>
  );
}
