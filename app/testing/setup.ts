import {configure} from '@testing-library/react-native';

import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

// Nothing is laid out here, so lists are told that they are tall and their rows short.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureItemLayout: () => ({x: 0, y: 0, width: 400, height: 60}),
}));

// The stack navigator looks for React Native's deprecated InteractionManager, and does without it.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {value: undefined});

configure({asyncUtilTimeout: 15_000});

beforeAll(() => {
  // Events come from a real server at moments of their own, so they cannot be wrapped in act().
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});
