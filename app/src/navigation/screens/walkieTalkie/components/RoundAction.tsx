import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Tappable, type TappableProps} from '../../../../components/buttons/Tappable';
import {Icon, type IconName} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import type {ColorName} from '../../../../theme/colors';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface RoundActionProps extends TappableProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  /** Drawn on the disc, behind the icon. */
  children?: ReactNode;
}

export function RoundAction({label, icon, color, children, ...props}: RoundActionProps): ReactNode {
  return (
    <Tappable aria-label={label} {...props} style={styles.action}>
      <View style={[styles.disc, {backgroundColor: useColors().card}]}>
        {children}
        <Icon name={icon} color={color} />
      </View>
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        compact>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {flex: 1, alignItems: 'center', gap: 6},
  disc: {
    width: 56,
    height: 56,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
