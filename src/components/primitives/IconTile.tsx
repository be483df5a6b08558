import {View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeProvider';
import {Icon} from './Icon';
import type {IconName} from './icons';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

/** A filled icon on a tinted circle. */
export function IconTile({icon, tone, size = 36}: IconTileProps) {
  const {colors} = useTheme();

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: colors[`${tone}Tint`]}}>
      <Icon name={icon} size={size / 2} color={tone} isFilled />
    </View>
  );
}
