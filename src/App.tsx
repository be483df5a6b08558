import '../global.css';

import {type AppProps, AppProviders} from './AppProviders';
import {AppNavigation} from './navigation/AppNavigation';
import {ErrorBoundary} from './navigation/ErrorBoundary';

export function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <ErrorBoundary>
        <AppNavigation />
      </ErrorBoundary>
    </AppProviders>
  );
}
