import type {ReactNode} from 'react';

import {Text} from '../components/text/Text';

export function SignedOutNavigator(): ReactNode {
  return <Text role="heading">Welcome to Earshot</Text>;
}
