import type {ReactNode} from 'react';

import {ActionBar} from '../../../components/layout/ActionBar';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {ResultCard, type ResultCardProps} from '../../../components/payments/ResultCard';

interface ResultLayoutProps extends ResultCardProps {
  /** Shown under the result card. */
  children?: ReactNode;
  /** The buttons at the bottom. */
  actions: ReactNode;
}

/** A whole screen that reports the state of an order. */
export function ResultLayout({children, actions, ...cardProps}: ResultLayoutProps) {
  return (
    <Screen glow="none">
      <ScreenHeader />
      <ScreenScrollView>
        <ResultCard {...cardProps} />
        {children}
      </ScreenScrollView>
      <ActionBar isPlain>{actions}</ActionBar>
    </Screen>
  );
}
