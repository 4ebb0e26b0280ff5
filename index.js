import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import {AppRegistry} from 'react-native';

import {App} from '@/App';
import {createNativePlatform} from '@/platform/native/createNativePlatform';

import {name as appName} from './app.json';
import municipality from './build/municipality/municipality.json';
import {version as appVersion} from './package.json';

const platform = createNativePlatform({appVersion, municipality});

function NativeApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
