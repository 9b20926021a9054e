// Must load before uuid and bcryptjs: Hermes has no crypto.getRandomValues.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import appConfig from './app.json';
import { createApp } from './src/createApp';
import { readBuildSettings } from './src/device/buildSettings';
import { createDevicePorts } from './src/device/createDevicePorts';

const App = createApp({
  ...createDevicePorts(readBuildSettings()),
  pushChannel: null,
  billing: null,
});

AppRegistry.registerComponent(appConfig.name, () => App);
