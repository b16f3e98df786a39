import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActivityBars} from '../components/bars/ActivityBars';
import {Tappable} from '../components/buttons/Tappable';
import {Icon} from '../components/icons/Icon';
import {UnreadBadge} from '../components/indicators/UnreadBadge';
import {Text} from '../components/text/Text';
import {selectUnreadTotal} from '../redux/chatsSlice';
import {useAppSelector} from '../redux/hooks';
import {useColors} from '../theme/useColors';
import {selectMissedTotal} from '../walkieTalkie/selectors';

const TABS = [
  {name: 'Chats', label: 'Chats', icon: 'chatbubbles'},
  {name: 'Directory', label: 'Directory', icon: 'people'},
  {name: 'WalkieTalkie', label: 'Walkie-talkie', icon: 'radio'},
  {name: 'Map', label: 'Map', icon: 'map'},
] as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const badges: Record<string, {count: number; word: string}> = {
    Chats: {count: useAppSelector(selectUnreadTotal), word: 'unread'},
    WalkieTalkie: {count: useAppSelector(selectMissedTotal), word: 'missed'},
  };
  const activeName = state.routes[state.index]?.name;
  return (
    <View style={{backgroundColor: colors.ground, paddingBottom: insets.bottom}}>
      <ActivityBars />
      <View role="tablist" style={[styles.tabs, {borderColor: colors.divider}]}>
        {TABS.map(({name, label, icon}) => {
          const isActive = name === activeName;
          const color = isActive ? 'accent' : 'slate';
          const badge = badges[name];
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={label}
              aria-valuetext={badge?.count ? `${badge.count} ${badge.word}` : undefined}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <Icon name={isActive ? icon : `${icon}-outline`} size={26} color={color} />
              <Text
                variant="badge"
                weight="medium"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                compact>
                {label}
              </Text>
              {badge && (
                <UnreadBadge {...badge} style={[styles.unread, {borderColor: colors.ground}]} />
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', borderTopWidth: 1},
  tab: {flex: 1, alignItems: 'center', paddingTop: 7, paddingBottom: 6},
  unread: {position: 'absolute', top: 1, left: '50%', marginLeft: 3, borderWidth: 2},
});
