import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '../buttons/IconButton';
import {Tappable} from '../buttons/Tappable';
import {Text} from '../text/Text';

export interface PageHeaderProps {
  title?: string;
  subtitle?: string | null;
  onTitlePress?(): void;
  actions?: ReactNode;
}

export function PageHeader({title, subtitle, onTitlePress, actions}: PageHeaderProps): ReactNode {
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const titles = title !== undefined && (
    <>
      <Text role="heading" variant="rowTitle" compact numberOfLines={1}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="slate" compact numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={[styles.header, {paddingTop: top + 6}]}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      {onTitlePress ? (
        <Tappable onPress={onTitlePress} style={styles.titles}>
          {titles}
        </Tappable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingBottom: 6},
  titles: {flex: 1, justifyContent: 'center', paddingRight: 8},
});
