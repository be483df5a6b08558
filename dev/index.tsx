/** Browser entry: the app with fake device services, beside the dev panel. */
import './preview.css';

import {createRoot} from 'react-dom/client';

import {App} from '../src/App';
import {API_URL} from './apiUrl';
import {browserDeviceServices} from './device';
import {NotificationShade} from './device/notifications';
import {clearQueryCacheIfRequested} from './device/queryCache';
import {installFontScale} from './fontScale';
import {installKeyboard} from './keyboard';
import {DevPanel} from './panel/DevPanel';
import {DirectionRoot, patchReactNativeWeb} from './reactNativeWeb';
import {installOfflineSwitch} from './switches';

patchReactNativeWeb();
installFontScale();
installKeyboard();
installOfflineSwitch();
clearQueryCacheIfRequested();

// An error that the app's error boundary catches must still fail a test.
createRoot(document.getElementById('phone')!, {onCaughtError: error => reportError(error)}).render(
  <DirectionRoot>
    <App apiUrl={API_URL} deviceServices={browserDeviceServices} />
    <NotificationShade />
  </DirectionRoot>,
);
createRoot(document.getElementById('panel')!).render(<DevPanel />);
