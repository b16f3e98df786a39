import SimpleToast from 'react-native-simple-toast';

import type {Toast} from './types';

export const toast: Toast = {show: text => SimpleToast.show(text, SimpleToast.LONG)};
