import {type ReactNode, useMemo} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {Position} from '@earshot/protocol';

import {Text} from '../../../../components/text/Text';
import {useServices} from '../../../../contexts/RuntimeContext';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {regionAround} from '../../../../location/regions';
import {accuracy, coordinates} from '../../../../location/words';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {PinDisc} from '../../map/components/PinDisc';

interface PositionPreviewProps {
  position: Position | null;
}

export function PositionPreview({position}: PositionPreviewProps): ReactNode {
  const {MapView} = useServices().places;
  const colors = useColors();
  const region = useMemo(() => position && regionAround([position]), [position]);
  const status = position
    ? (accuracy(position) ?? coordinates(position))
    : 'Finding your position…';
  useAnnouncement(status);
  return (
    <>
      {MapView && (
        <View aria-hidden style={[styles.map, {backgroundColor: colors.slateTint}]}>
          {region ? (
            <MapView
              target={region}
              markers={[
                {...region, id: 'own', label: 'Your position', view: <PinDisc icon="location" />},
              ]}
            />
          ) : (
            <ActivityIndicator color={colors.slate} />
          )}
        </View>
      )}
      <Text variant="secondary" color="slate">
        {status}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 170,
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
