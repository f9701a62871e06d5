// These two fill gaps in Hermes, and must run before any other module.
import 'react-native-get-random-values';
import './src/device/native/intl';

import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { device } from './src/device/native';

const Root = () => <App device={device} />;

AppRegistry.registerComponent(name, () => Root);
