// Must be the first import.
import '@bavn/app/src/device/polyfills';
import appConfig from '@bavn/app/app.json';
import { createApp } from '@bavn/app/src/createApp';
import { readBuildSettings } from '@bavn/app/src/device/buildSettings';
import { createDevicePorts } from '@bavn/app/src/device/createDevicePorts';
import { AppRegistry, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { createLocalBilling } from '../billing/localBilling';
import { createLocalPushChannel } from '../push/localPushChannel';

/** `npm run android` forwards this port to the development machine. */
const DEV_SERVER_URL = 'http://localhost:3000';

const settings = readBuildSettings();
const serverUrl = settings.serverUrl || DEV_SERVER_URL;
const devicePorts = createDevicePorts({ ...settings, serverUrl });

const App = createApp({
  ...devicePorts,
  pushChannel: createLocalPushChannel({ serverUrl, pushToken: createUuid() }),
  billing: createLocalBilling(devicePorts.network, Platform.OS),
});

AppRegistry.registerComponent(appConfig.name, () => App);
