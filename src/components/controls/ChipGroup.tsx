import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Field} from '../forms/Field';

/** A labelled group of chips that wraps onto further lines. */
export function ChipGroup({label, children}: {label: string; children: ReactNode}) {
  return (
    <Field label={label}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </Field>
  );
}
