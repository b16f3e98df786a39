import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {PermissionSheet} from '../components/sheets/PermissionSheet';
import {useRuntime} from '../contexts/RuntimeContext';
import {SessionContext} from '../contexts/SessionContext';
import {selectAccountPhase} from '../redux/accountSlice';
import {useAppSelector} from '../redux/hooks';
import {useColors} from '../theme/useColors';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';
import {CallOverlay} from './screens/calls/CallOverlay';

/** One navigator for each sign-in state. A call sits above them all, and above their sheets. */
export function RootNavigator(): ReactNode {
  const colors = useColors();
  const phase = useAppSelector(selectAccountPhase);
  const {session} = useRuntime().account;
  const theme = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.ground}};
  if (phase === 'starting') {
    return null;
  }
  return (
    <SessionContext value={session}>
      <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
        <BottomSheetModalProvider>
          <BottomSheetModalProvider>
            {phase === 'signedOut' && <SignedOutNavigator />}
            {phase === 'signedIn' && <SignedInNavigator />}
          </BottomSheetModalProvider>
          {session && <CallOverlay />}
          <PermissionSheet />
        </BottomSheetModalProvider>
      </NavigationContainer>
    </SessionContext>
  );
}
