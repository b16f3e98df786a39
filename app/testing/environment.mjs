import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

import {importOutsideJest} from './importOutsideJest.mjs';

/** React Native's environment, with a way to start the real server beside the app. */
export default class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.importOutsideJest = importOutsideJest;
  }
}
