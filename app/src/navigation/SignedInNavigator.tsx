import type {ReactNode} from 'react';

import {TabNavigator} from './TabNavigator';
import {cardScreens} from './screens/cards/routes';
import {chatScreens} from './screens/chats/routes';
import {directoryScreens} from './screens/directory/routes';
import {documentScreens} from './screens/documents/routes';
import {mediaScreens} from './screens/media/routes';
import {settingsScreens} from './screens/settings/routes';
import {walkieTalkieScreens} from './screens/walkieTalkie/routes';
import {Stack} from './signedInStack';
import {useStackOptions} from './useStackOptions';

export function SignedInNavigator(): ReactNode {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {cardScreens}
      {chatScreens}
      {directoryScreens}
      {documentScreens}
      {mediaScreens}
      {settingsScreens}
      {walkieTalkieScreens}
    </Stack.Navigator>
  );
}
