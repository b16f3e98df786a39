import type {ExpoConfig} from 'expo/config';

const config: ExpoConfig = {
  name: 'Earshot',
  slug: 'earshot',
  scheme: 'earshot',
  platforms: ['ios', 'android'],
};

export default config;
