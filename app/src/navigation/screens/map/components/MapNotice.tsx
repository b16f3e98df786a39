import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Icon} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {RADII, SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface MapNoticeProps {
  message: string;
  action?: {label: string; onPress(): void};
}

export function MapNotice({message, action}: MapNoticeProps): ReactNode {
  return (
    <View style={[styles.notice, {backgroundColor: useColors().waitingTint}]}>
      <Icon name="location-outline" size={18} color="waiting" />
      <Text
        role="status"
        aria-live="polite"
        variant="caption"
        weight="medium"
        color="waiting"
        style={styles.message}>
        {message}
      </Text>
      {action && (
        <Tappable role="link" onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="waiting" style={styles.link}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADII.input,
    marginHorizontal: SIZES.gutter,
    marginBottom: 8,
    paddingHorizontal: 12,
  },
  message: {flex: 1, paddingVertical: 9},
  action: {justifyContent: 'center'},
  link: {textDecorationLine: 'underline'},
});
