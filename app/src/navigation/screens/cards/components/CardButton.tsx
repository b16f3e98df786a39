import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../../components/buttons/Button';
import {RADII, SIZES} from '../../../../theme/sizes';

interface CardButtonProps {
  label: string;
  busy?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function CardButton(props: CardButtonProps): ReactNode {
  return <Button look="soft" {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {minHeight: SIZES.target, borderRadius: RADII.input, paddingHorizontal: 8},
});
