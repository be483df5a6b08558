import clsx from 'clsx';
import type {ReactNode, Ref} from 'react';
import {View, type ViewInstance} from 'react-native';

import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';

export function FieldError({message}: {message: string}) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="warning" size={18} color="danger" isFilled />
      </View>
      <AppText role="alert" aria-live="polite" color="danger" weight="Medium" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** For a control whose purpose a heading or a shared label already shows. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  className,
  children,
  ref,
}: FieldProps & {children: ReactNode; ref?: Ref<ViewInstance>}) {
  return (
    <View ref={ref} collapsable={false} className={clsx('gap-2', className)}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {hint !== undefined && error === undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
