import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {PIN_SIZE} from '../../../../location/pinLabels';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface PinDiscProps {
  /** Either an icon or a count. */
  icon?: IconName;
  count?: number;
  isStale?: boolean;
}

export function PinDisc({icon, count, isStale}: PinDiscProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isStale ? colors.slateFill : colors.accentFill;

  return (
    <View style={[styles.disc, {backgroundColor, borderColor: colors.card}]}>
      {icon ? (
        <Icon name={icon} size={22} color="onFill" />
      ) : (
        <Text weight="semibold" color="onFill" allowFontScaling={false}>
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADII.round,
    paddingHorizontal: 4,
  },
});
