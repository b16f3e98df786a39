import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from './src/App';
import {createNativeServices} from './src/device/nativeServices';
import {startRuntime} from './src/runtime';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error("Build the app with EXPO_PUBLIC_SERVER_URL set to your server's address");
}

const runtime = startRuntime(createNativeServices(new URL(serverUrl).origin));

registerRootComponent(() => createElement(App, {runtime}));
