import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../../../components/text/Text';
import type {Pin} from '../../../../location/pins';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {PinFace} from './PinFace';

const LABEL_HEIGHT = 26;
const LABEL_GAP = 3;

interface PinMarkerProps {
  pin: Pin;
  label: string;
}

export function PinMarker({pin, label}: PinMarkerProps): ReactNode {
  return (
    <View style={styles.marker}>
      <PinFace pin={pin} />
      <View style={[styles.label, {backgroundColor: useColors().card}]}>
        <Text variant="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // As much room above as the label takes below, so that the face is centred on the position.
  marker: {alignItems: 'center', gap: LABEL_GAP, paddingTop: LABEL_HEIGHT + LABEL_GAP},
  label: {
    height: LABEL_HEIGHT,
    maxWidth: 200,
    justifyContent: 'center',
    borderRadius: RADII.round,
    paddingHorizontal: 10,
  },
});
