import type {ReactNode} from 'react';
import {View} from 'react-native';

/** A panel of DetailRows inside a sheet. */
export function SheetDetails({children}: {children: ReactNode}) {
  return <View className="gap-2 rounded-input bg-background p-4">{children}</View>;
}
