import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {RADII} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';

export function Card({style, ...props}: ViewProps): ReactNode {
  return <View {...props} style={[styles.card, {backgroundColor: useColors().card}, style]} />;
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card},
});
