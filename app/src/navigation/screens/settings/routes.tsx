import type {CodeSent} from '@earshot/protocol';

import {Stack} from '../../signedInStack';
import {ConfirmNumberScreen} from './ConfirmNumberScreen';
import {DevicesScreen} from './DevicesScreen';
import {SettingsScreen} from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  Devices: undefined;
  ConfirmNumber: {phoneE164: string} & CodeSent;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="ConfirmNumber" component={ConfirmNumberScreen} />
  </>
);
