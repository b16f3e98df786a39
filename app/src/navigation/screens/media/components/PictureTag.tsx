import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {useColors} from '../../../../theme/useColors';

interface PictureTagProps {
  icon: IconName;
  text: string;
}

/** A few words in the corner of a picture. */
export function PictureTag({icon, text}: PictureTagProps): ReactNode {
  return (
    <View style={[styles.tag, {backgroundColor: useColors().callBottom}]}>
      <Icon name={icon} size={14} color="onFill" />
      <Text variant="badge" color="onFill" compact style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    top: 8,
    left: 8,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 12,
    opacity: 0.85,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
});
