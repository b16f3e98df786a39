import {availableParallelism} from 'node:os';
import process from 'node:process';

// Keeps Node's own fetch, so that the app under test can reach a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Packages that ship untransformed code, by the start of their names. */
const TO_TRANSFORM = [
  '@?react-native',
  '@?expo',
  '@bugsnag',
  '@gorhom',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
];

const everywhere = {
  testEnvironment: '<rootDir>/testing/environment.mjs',
  globalSetup: '<rootDir>/testing/globalSetup.mjs',
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TO_TRANSFORM.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

export default {
  // More would use up the 100 connections of a stock PostgreSQL.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker holds on to some of each file that it has run, and a large one is slow to exit.
  workerIdleMemoryLimit: '700MB',
  // With an empty cache, the first screen that is drawn waits for React Native to be compiled.
  testTimeout: 120_000,
  projects: [
    {...everywhere, preset: 'jest-expo/android'},
    // Only the entry point and the adapters differ by platform.
    {
      ...everywhere,
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/index.test.tsx', '<rootDir>/src/device/**/*.test.ts?(x)'],
    },
  ],
};
