import type {Ref} from 'react';
import {Text, type TextInstance, type TextProps} from 'react-native';

import {getLanguage} from '../../i18n';
import type {Language} from '../../services/generated/models';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeProvider';
import {
  type FontWeight,
  getMaxFontScale,
  getTextStyle,
  type TextVariant,
} from '../../theme/typography';
import {LiveText} from './LiveText';

export interface AppTextProps extends TextProps {
  ref?: Ref<TextInstance>;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** Selects the font and writing direction for text that is not in the app's language. */
  language?: Language;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align = 'start',
  language = getLanguage(),
  style,
  ...textProps
}: AppTextProps) {
  const {colors} = useTheme();
  const Component = textProps['aria-live'] || textProps.role === 'alert' ? LiveText : Text;

  return (
    <Component
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        getTextStyle(language, variant, weight),
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
