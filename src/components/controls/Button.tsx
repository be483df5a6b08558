import clsx from 'clsx';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '../../theme/ThemeProvider';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';
import {Touchable} from '../primitives/Touchable';

const VARIANTS = {
  primary: {className: 'bg-action', contentColor: 'onAction'},
  outline: {className: 'border border-outline', contentColor: 'text'},
  muted: {className: 'bg-surface-muted', contentColor: 'text'},
  danger: {className: 'bg-danger', contentColor: 'onAction'},
} as const;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for a screen reader. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps) {
  const {colors} = useTheme();
  const {className: variantClassName, contentColor} = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-1.5',
        size === 'large' ? 'min-h-control px-6' : 'min-h-11 px-4',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={contentColor} isFilled />}
      <AppText variant="label" color={contentColor} align="center" className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
