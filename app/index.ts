import {registerRootComponent} from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';

import {App} from './src/App';
import {CALL_COMPONENT} from './src/device/alerts/callWindow';
import {createNativeServices} from './src/device/nativeServices';
import {LockScreenCall} from './src/navigation/LockScreenCall';
import {startRuntime} from './src/runtime';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error("Build the app with EXPO_PUBLIC_SERVER_URL set to your server's address");
}

void SplashScreen.preventAutoHideAsync();

const services = createNativeServices(
  new URL(serverUrl).origin,
  process.env.EXPO_PUBLIC_BUGSNAG_KEY,
);
const runtime = startRuntime(services);

registerRootComponent(() => createElement(App, {runtime, onReady: SplashScreen.hide}));
AppRegistry.registerComponent(
  CALL_COMPONENT,
  () => () => createElement(App, {runtime}, createElement(LockScreenCall)),
);
