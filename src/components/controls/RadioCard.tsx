import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from '../primitives/Icon';
import {Touchable} from '../primitives/Touchable';

export function SelectionMark({isSelected}: {isSelected: boolean}) {
  if (isSelected) {
    return <Icon name="checkCircle" size={24} color="brand" isFilled />;
  }
  return <View className="m-0.5 h-5 w-5 rounded-full border border-outline" />;
}

interface RadioCardProps {
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
  /** Sets the padding and any flex behaviour. */
  className?: string;
}

/** One choice of several, as a row that ends with a selection mark. */
export function RadioCard({isSelected, onPress, children, className}: RadioCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center gap-3 rounded-[20px]',
        isSelected ? 'bg-brand-tint' : 'bg-surface',
        className,
      )}>
      {/* The border is an overlay, so its width does not move the content. */}
      <View
        className={clsx(
          'absolute inset-0 rounded-[20px]',
          isSelected ? 'border-2 border-brand' : 'border border-border',
        )}
      />
      {children}
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}
