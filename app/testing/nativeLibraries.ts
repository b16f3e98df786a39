// What the real adapters need in order to load, beyond the Expo modules that jest-expo mocks.
// A library's own mock is used wherever it ships one.

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-audio-api', () => jest.requireActual('react-native-audio-api/mock'));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

jest.mock('expo-audio', () => ({RecordingPresets: {HIGH_QUALITY: {}}}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-notifications', () => {
  if (jest.requireActual('react-native').Platform.OS === 'android') {
    throw new Error('expo-notifications is left out of the Android build');
  }
  return {
    BackgroundNotificationTaskResult: {NewData: 0},
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    registerTaskAsync: jest.fn(),
  };
});
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-incall-manager', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-simple-toast', () => ({}));
jest.mock('expo-splash-screen', () => ({preventAutoHideAsync: jest.fn(), hide: jest.fn()}));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  addEventListener: () => ({remove() {}}),
}));
jest.mock('expo', () => ({...jest.requireActual('expo'), isRunningInExpoGo: () => false}));
