import {StyleSheet, View} from 'react-native';

import {isRtl} from '../../i18n';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeProvider';
import {type IconName, ICONS} from './icons';

const DIRECTIONAL_ICONS: IconName[] = ['back', 'forward', 'signOut'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({name, size = 20, color = 'text', isFilled = false}: IconProps) {
  const {colors} = useTheme();
  const Glyph = ICONS[name];
  const isMirrored = isRtl() && DIRECTIONAL_ICONS.includes(name);

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colors[color]} variant={isFilled ? 'Bold' : 'Linear'} />
    </View>
  );
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
