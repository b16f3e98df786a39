import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {IconButton} from '../../../../components/buttons/IconButton';
import {SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

const SIZE = 58;

export function NewChatButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="add"
      label="New chat"
      color="onFill"
      iconSize={30}
      onPress={() => navigation.navigate('NewChat')}
      style={[styles.button, {backgroundColor: useColors().accentFill}]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SIZES.gutter,
    bottom: 12,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderBottomRightRadius: 6,
  },
});
