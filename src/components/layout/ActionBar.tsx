import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useSafeBottomInset} from '../../hooks/layout/useBottomInset';
import {shadows} from '../../theme/shadows';

interface ActionBarProps {
  children: ReactNode;
  /** Leaves out the raised surface behind the buttons. */
  isPlain?: boolean;
}

/** Holds a screen's main button. As the last child of Screen, it stays above the keyboard. */
export function ActionBar({children, isPlain = false}: ActionBarProps) {
  const paddingBottom = useSafeBottomInset();

  return (
    <View
      className={clsx(
        'gap-3 px-gutter pt-3.5',
        !isPlain && 'rounded-t-sheet border border-b-0 border-border bg-surface',
      )}
      style={[!isPlain && shadows.bar, {paddingBottom}]}>
      {children}
    </View>
  );
}
