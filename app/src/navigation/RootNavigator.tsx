import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {PermissionSheet} from '../components/sheets/PermissionSheet';
import {SheetHost} from '../components/sheets/SheetHost';
import {useRuntime} from '../contexts/RuntimeContext';
import {SessionContext} from '../contexts/SessionContext';
import {selectAccountPhase, selectFirstRunStep} from '../redux/accountSlice';
import {useAppSelector} from '../redux/hooks';
import {useColors} from '../theme/useColors';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';
import {BeneathCall} from './screens/calls/BeneathCall';
import {CallOverlay} from './screens/calls/CallOverlay';
import {NewNumberPrompt} from './screens/settings/components/NewNumberPrompt';
import {PermissionsScreen} from './screens/signIn/PermissionsScreen';
import {UnreadableScreen} from './screens/signIn/UnreadableScreen';

function SignedInScreens(): ReactNode {
  const firstRunStep = useAppSelector(selectFirstRunStep);
  if (firstRunStep) {
    return <PermissionsScreen kind={firstRunStep} />;
  }
  return (
    <>
      <SignedInNavigator />
      <NewNumberPrompt />
    </>
  );
}

/** One navigator for each sign-in state. A call sits above them all, and above their sheets. */
export function RootNavigator(): ReactNode {
  const colors = useColors();
  const phase = useAppSelector(selectAccountPhase);
  const {session} = useRuntime().account;
  const theme = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.ground}};
  return (
    // The key takes open sheets away with the session. They would otherwise slide out without it.
    <SessionContext key={phase} value={session}>
      <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
        <SheetHost>
          <BeneathCall>
            <SheetHost>
              {phase === 'signedOut' && <SignedOutNavigator />}
              {phase === 'signedIn' && <SignedInScreens />}
              {phase === 'unreadable' && <UnreadableScreen />}
            </SheetHost>
          </BeneathCall>
          {phase === 'signedIn' && <CallOverlay />}
          <PermissionSheet />
        </SheetHost>
      </NavigationContainer>
    </SessionContext>
  );
}
