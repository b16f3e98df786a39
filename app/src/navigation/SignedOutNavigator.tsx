import {createStackNavigator} from '@react-navigation/stack';
import type {ReactNode} from 'react';

import {CodeScreen} from './screens/signIn/CodeScreen';
import {CountryPickerScreen} from './screens/signIn/CountryPickerScreen';
import {ScanInvitationScreen} from './screens/signIn/ScanInvitationScreen';
import {SignInScreen} from './screens/signIn/SignInScreen';
import type {SignedOutRoutes} from './signedOutStack';
import {useStackOptions} from './useStackOptions';

const Stack = createStackNavigator<SignedOutRoutes>();

export function SignedOutNavigator(): ReactNode {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CountryPicker" component={CountryPickerScreen} />
      <Stack.Screen name="ScanInvitation" component={ScanInvitationScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
