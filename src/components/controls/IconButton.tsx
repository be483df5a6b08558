import clsx from 'clsx';

import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';
import {Touchable} from '../primitives/Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by a screen reader. */
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function IconButton({icon, label, onPress, isPrimary, isDisabled}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center rounded-full',
        isPrimary ? 'h-12 w-12 bg-action' : 'h-11 w-11 border border-border bg-surface',
        isDisabled && 'opacity-40',
      )}>
      <Icon name={icon} color={isPrimary ? 'onAction' : 'text'} />
    </Touchable>
  );
}
