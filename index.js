import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {nativeDeviceServices} from './src/device/native';

// babel.config.js requires an HTTPS address for a release.
const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';

function PhoneApp() {
  return <App apiUrl={apiUrl} deviceServices={nativeDeviceServices} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
