import '../global.css';

import {type AppProps, AppProviders} from './AppProviders';
import {AppNavigation} from './navigation/AppNavigation';

export function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <AppNavigation />
    </AppProviders>
  );
}
