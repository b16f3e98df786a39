import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Icon, type IconName} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {useServices} from '../../../../contexts/RuntimeContext';
import type {ColorName} from '../../../../theme/colors';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

const LOOKS = {
  plain: {fill: 'callControl', ink: 'onFill'},
  on: {fill: 'onFill', ink: 'callBottom'},
  pickUp: {fill: 'liveFill', ink: 'onFill'},
  hangUp: {fill: 'dangerFill', ink: 'onFill'},
} satisfies Record<string, {fill: ColorName; ink: ColorName}>;

interface CallButtonProps {
  label: string;
  icon: IconName;
  look?: keyof typeof LOOKS;
  /** A switch is on while its look is `on`. */
  role?: 'button' | 'switch';
  onPress(): void;
}

export function CallButton({
  label,
  icon,
  look = 'plain',
  role = 'button',
  onPress,
}: CallButtonProps): ReactNode {
  const {haptics} = useServices();
  const {fill, ink} = LOOKS[look];
  const backgroundColor = useColors()[fill];

  function press(): void {
    haptics.play('tap');
    onPress();
  }

  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'switch' ? look === 'on' : undefined}
      onPress={press}
      style={styles.button}>
      <View style={[styles.circle, {backgroundColor}, look === 'hangUp' && styles.putDown]}>
        <Icon name={icon} size={30} color={ink} />
      </View>
      <Text variant="secondary" color="onFill" centered compact>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, alignItems: 'center', gap: 8},
  circle: {
    width: 72,
    height: 72,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  putDown: {transform: [{rotate: '135deg'}]},
});
