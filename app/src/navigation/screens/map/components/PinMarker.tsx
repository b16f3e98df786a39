import type {ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {Text} from '../../../../components/text/Text';
import {LABEL} from '../../../../location/pinLabels';
import type {Pin} from '../../../../location/pins';
import {useColors} from '../../../../theme/useColors';
import {PinFace} from './PinFace';

const ONE_LINE_HEIGHT = 26;

interface PinMarkerProps {
  pin: Pin;
  /** One or two. */
  lines: string[];
}

export function PinMarker({pin, lines}: PinMarkerProps): ReactNode {
  const backgroundColor = useColors().card;
  const scale = Math.min(useWindowDimensions().fontScale, LABEL.maxScale);
  const height = (lines.length > 1 ? LABEL.height : ONE_LINE_HEIGHT) * scale;

  return (
    // As much room above as the label takes below, so that the face is centred on the position.
    <View style={[styles.marker, {paddingTop: height + LABEL.gap}]}>
      <PinFace pin={pin} />
      <View style={[styles.label, {backgroundColor, height, maxWidth: LABEL.width * scale}]}>
        {lines.map(line => (
          <Text
            key={line}
            variant="caption"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={LABEL.maxScale}
            style={styles.line}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {alignItems: 'center', gap: LABEL.gap},
  label: {justifyContent: 'center', borderRadius: ONE_LINE_HEIGHT / 2, paddingHorizontal: 7},
  line: {textAlign: 'center'},
});
