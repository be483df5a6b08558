import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {nativeDeviceServices} from './src/device/native';

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';

if (!__DEV__ && !apiUrl.startsWith('https://')) {
  throw new Error(`API_URL must be an HTTPS address in a release build, not ${apiUrl}`);
}

function PhoneApp() {
  return <App apiUrl={apiUrl} deviceServices={nativeDeviceServices} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
