import type {ReactNode} from 'react';

import {SignInPrompt} from '../components/feedback/SignInPrompt';
import {Screen} from '../components/layout/Screen';
import {ScreenHeader} from '../components/layout/ScreenHeader';
import {useIsSignedIn} from '../store/authStore';

function SignInGuard({children}: {children: ReactNode}) {
  if (useIsSignedIn()) {
    return children;
  }
  return (
    <Screen>
      <ScreenHeader />
      <SignInPrompt />
    </Screen>
  );
}

/** A `screenLayout` that asks a guest to sign in, and then shows the screen. */
export function renderWithSignIn({children}: {children: ReactNode}) {
  return <SignInGuard>{children}</SignInGuard>;
}
