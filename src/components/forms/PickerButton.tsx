import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';
import {Touchable} from '../primitives/Touchable';
import {useInputBorderStyle} from './OutlinedInput';

interface PickerButtonProps {
  /** The field's name, which a screen reader reads before the value. */
  label: string;
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  isInvalid?: boolean;
}

/** Looks like an input, and opens a sheet in which the value is chosen. */
export function PickerButton({
  label,
  value,
  placeholder,
  onPress,
  icon,
  isInvalid = false,
}: PickerButtonProps) {
  const borderStyle = useInputBorderStyle(false, isInvalid);
  const text = value || placeholder;

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={borderStyle}
      className="min-h-control flex-row items-center gap-2.5 rounded-input border bg-surface px-4">
      {icon && <Icon name={icon} color="textSecondary" />}
      <AppText color={value ? 'text' : 'textSecondary'} numberOfLines={1} className="flex-1">
        {text}
      </AppText>
      <Icon name="expand" size={18} />
    </Touchable>
  );
}
