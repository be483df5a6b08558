import clsx from 'clsx';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../theme/ThemeProvider';
import {AppText} from '../primitives/AppText';
import {AppTextInput, type AppTextInputProps} from '../primitives/AppTextInput';
import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';

/** Returns the border and focus ring of an input. */
export function useInputBorderStyle(isFocused: boolean, isInvalid: boolean) {
  const {colors} = useTheme();
  const tone = isInvalid ? 'danger' : 'accent';

  return {
    borderColor: isFocused || isInvalid ? colors[tone] : colors.outline,
    boxShadow: isFocused ? `0 0 0 3px ${colors[`${tone}Tint`]}` : undefined,
  };
}

export interface OutlinedInputProps extends AppTextInputProps {
  isInvalid?: boolean;
  icon?: IconName;
  /** Shown before the value, in place of an icon. */
  leading?: ReactNode;
  /** A unit after the value, such as "KWD". */
  suffix?: string;
}

export function OutlinedInput({
  isInvalid = false,
  icon,
  leading,
  suffix,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: OutlinedInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const borderStyle = useInputBorderStyle(isFocused, isInvalid);

  return (
    <View
      style={borderStyle}
      className={clsx(
        'flex-row gap-2.5 rounded-input border bg-surface px-4',
        inputProps.multiline ? 'min-h-32 items-start py-3' : 'min-h-control items-center',
      )}>
      {icon && <Icon name={icon} color="textSecondary" />}
      {leading}
      <AppTextInput
        style={[inputProps.multiline && styles.multiline, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {suffix !== undefined && <AppText color="textSecondary">{suffix}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({multiline: {verticalAlign: 'top'}});
