// Must be the first import.
import './src/device/polyfills';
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
