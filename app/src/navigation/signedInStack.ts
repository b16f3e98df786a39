import type {NavigatorScreenParams} from '@react-navigation/native';
import {type StackScreenProps, createStackNavigator} from '@react-navigation/stack';

import type {CardRoutes} from './screens/cards/routes';
import type {ChatRoutes} from './screens/chats/routes';
import type {DirectoryRoutes} from './screens/directory/routes';
import type {DocumentRoutes} from './screens/documents/routes';
import type {MapFocus} from './screens/map/mapFocus';
import type {MediaRoutes} from './screens/media/routes';
import type {SettingsRoutes} from './screens/settings/routes';
import type {WalkieTalkieRoutes} from './screens/walkieTalkie/routes';

export type TabRoutes = {
  Chats: undefined;
  Directory: undefined;
  WalkieTalkie: undefined;
  Map: MapFocus | undefined;
};

export type SignedInRoutes = {Tabs: NavigatorScreenParams<TabRoutes> | undefined} & CardRoutes &
  ChatRoutes &
  DirectoryRoutes &
  DocumentRoutes &
  MediaRoutes &
  SettingsRoutes &
  WalkieTalkieRoutes;

export type ScreenProps<Name extends keyof SignedInRoutes> = StackScreenProps<SignedInRoutes, Name>;

export const Stack = createStackNavigator<SignedInRoutes>();
