import {View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeProvider';
import {TextButton} from '../controls/TextButton';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  /** A bold lead-in on the same line as `message`. */
  title?: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

export function Banner({tone, icon, title, message, action}: BannerProps) {
  const {colors} = useTheme();

  return (
    <View
      className="min-h-11 flex-row items-center gap-2.5 rounded-input px-3.5 py-2.5"
      style={{backgroundColor: colors[`${tone}Tint`]}}>
      <Icon name={icon} color={tone} isFilled />
      <AppText
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        variant="caption"
        color={tone}
        className="flex-1">
        {title !== undefined && (
          <AppText variant="caption" weight="Bold" color={tone}>{`${title} `}</AppText>
        )}
        {message}
      </AppText>
      {action && <TextButton {...action} color={tone} />}
    </View>
  );
}
