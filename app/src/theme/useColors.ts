import {useColorScheme} from 'react-native';

import {type Colors, DARK, LIGHT} from './colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
