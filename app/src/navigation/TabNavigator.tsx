import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';

import {TabBar} from './TabBar';
import {ChatsScreen} from './screens/chats/ChatsScreen';
import {DirectoryScreen} from './screens/directory/DirectoryScreen';
import {MapScreen} from './screens/map/MapScreen';
import {ChannelsScreen} from './screens/walkieTalkie/ChannelsScreen';
import type {TabRoutes} from './signedInStack';
import {useOpenIncomingShare} from './useOpenIncomingShare';
import {useOpenTappedNotification} from './useOpenTappedNotification';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  // The tabs lie under every other screen, so they open whatever arrives from outside the app.
  useOpenIncomingShare();
  useOpenTappedNotification();
  return (
    <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Chats" component={ChatsScreen} />
      <Tabs.Screen name="Directory" component={DirectoryScreen} />
      <Tabs.Screen name="WalkieTalkie" component={ChannelsScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
    </Tabs.Navigator>
  );
}
