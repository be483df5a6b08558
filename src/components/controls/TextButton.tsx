import type {ColorName} from '../../theme/colors';
import {AppText} from '../primitives/AppText';
import {Touchable} from '../primitives/Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

/** A link-style button. It occupies one line of text, and its touch target reaches 44 points. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  isDisabled,
  className,
}: TextButtonProps) {
  return (
    <Touchable hitSlop={12} disabled={isDisabled} onPress={() => onPress()} className={className}>
      <AppText variant="label" color={isDisabled ? 'textSecondary' : color}>
        {label}
      </AppText>
    </Touchable>
  );
}
