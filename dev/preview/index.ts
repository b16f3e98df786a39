import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from '@earshot/app/src/App';
import {startRuntime} from '@earshot/app/src/runtime';

import {createBrowserServices} from './src/browserServices';
import {followBrowserFontSize} from './src/textSize';

import './src/preview.css';

// One build of the preview serves every test, and each test has a server of its own.
const serverUrl =
  new URLSearchParams(location.search).get('server') ?? process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error('Start the preview with `npm run dev`');
}

followBrowserFontSize();

const runtime = startRuntime(createBrowserServices(serverUrl));

registerRootComponent(() => createElement(App, {runtime}));
