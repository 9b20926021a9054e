// Must be the first import.
import '@bavn/app/src/device/polyfills';
import appConfig from '@bavn/app/app.json';
import { createApp } from '@bavn/app/src/createApp';
import { readBuildSettings } from '@bavn/app/src/device/buildSettings';
import { createDevicePorts } from '@bavn/app/src/device/createDevicePorts';
import { AppRegistry } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { createLocalPushChannel } from '../push/localPushChannel';

/** `npm run android` forwards this port to the development machine. */
const DEV_SERVER_URL = 'http://localhost:3000';

const settings = readBuildSettings();
const serverUrl = settings.serverUrl || DEV_SERVER_URL;

const App = createApp({
  ...createDevicePorts({ ...settings, serverUrl }),
  pushChannel: createLocalPushChannel({ serverUrl, pushToken: createUuid() }),
  billing: null,
});

AppRegistry.registerComponent(appConfig.name, () => App);
