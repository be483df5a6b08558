import {View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';

interface BadgeProps {
  label: string;
  /** Without a tone, the badge is grey. */
  tone?: Tone;
  /** Uses the tone's bright fill instead of its tint. */
  isSolid?: boolean;
  icon?: IconName;
}

function getColorNames({tone, isSolid}: BadgeProps) {
  if (!tone) {
    return {background: 'surfaceMuted', content: 'text'} as const;
  }
  if (isSolid) {
    return {background: `${tone}Fill`, content: 'onFill'} as const;
  }
  return {background: `${tone}Tint`, content: tone} as const;
}

export function Badge(props: BadgeProps) {
  const {colors} = useTheme();
  const {background, content} = getColorNames(props);

  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-[3px]"
      style={{backgroundColor: colors[background]}}>
      {props.icon && <Icon name={props.icon} size={14} color={content} isFilled />}
      <AppText variant="caption" weight="SemiBold" color={content} className="shrink">
        {props.label}
      </AppText>
    </View>
  );
}
