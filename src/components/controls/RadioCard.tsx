import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from '../primitives/Icon';
import {Touchable} from '../primitives/Touchable';

function SelectionMark({isSelected}: {isSelected: boolean}) {
  if (isSelected) {
    return <Icon name="checkCircle" size={24} color="brand" isFilled />;
  }
  return <View className="m-0.5 h-5 w-5 rounded-full border border-outline" />;
}

interface RadioCardProps {
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
  /** A control that replaces the selection mark. It is a sibling of the pressable row. */
  action?: ReactNode;
  /** Sets the padding and any flex behaviour. */
  className?: string;
}

/** One choice of several, as a row that ends with a selection mark or with `action`. */
export function RadioCard({isSelected, onPress, children, action, className}: RadioCardProps) {
  const radioProps = {role: 'radio', 'aria-checked': isSelected, onPress: () => onPress()} as const;
  const cardClassName = clsx(
    'flex-row items-center rounded-[20px]',
    isSelected ? 'bg-brand-tint' : 'bg-surface',
  );
  // The border is an overlay, so its width does not move the content.
  const border = (
    <View
      className={clsx(
        'absolute inset-0 rounded-[20px]',
        isSelected ? 'border-2 border-brand' : 'border border-border',
      )}
    />
  );

  if (action) {
    return (
      <View className={cardClassName}>
        {border}
        <Touchable
          {...radioProps}
          className={clsx('flex-1 flex-row items-center gap-3', className)}>
          {children}
        </Touchable>
        <View className="-ms-3 max-w-[40%] pe-4">{action}</View>
      </View>
    );
  }
  return (
    <Touchable {...radioProps} className={clsx(cardClassName, 'gap-3', className)}>
      {border}
      {children}
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}
