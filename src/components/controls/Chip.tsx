import clsx from 'clsx';

import type {ColorName} from '../../theme/colors';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';
import {Touchable} from '../primitives/Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  accessibilityLabel?: string;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
  icon,
  iconColor = 'textSecondary',
  trailingIcon,
}: ChipProps) {
  const textColor = isSelected ? 'onAction' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={2}
      onPress={() => onPress()}
      className={clsx(
        'min-h-10 flex-row items-center gap-1.5 rounded-full border px-3.5',
        isSelected ? 'border-action bg-action' : 'border-border bg-surface',
      )}>
      {icon && <Icon name={icon} size={18} color={isSelected ? textColor : iconColor} isFilled />}
      <AppText weight="Medium" color={textColor}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={textColor} isFilled />}
    </Touchable>
  );
}
