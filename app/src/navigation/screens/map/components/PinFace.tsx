import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Avatar} from '../../../../components/indicators/Avatar';
import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import {PIN_SIZE} from '../../../../location/pinLabels';
import type {Pin} from '../../../../location/pins';
import {selectEmployeeName} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {PinDisc} from './PinDisc';

const RING = 3;

interface PinFaceProps {
  pin: Pin;
}

/** A person for a live position, and a place marker for one that was sent. Either goes grey. */
export function PinFace({pin}: PinFaceProps): ReactNode {
  const colors = useColors();
  const name = useAppSelector(state => selectEmployeeName(state, pin.employeeId));
  const size = PIN_SIZE - 2 * RING;

  if (pin.conversationId) {
    return <PinDisc icon="location" isStale={pin.isStale} />;
  }
  return (
    <View style={[styles.ring, {borderColor: pin.isStale ? colors.slateFill : colors.accentFill}]}>
      {pin.isStale ? (
        <Avatar name={name} size={size} tone="slate" />
      ) : (
        <PersonAvatar employeeId={pin.employeeId} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {borderWidth: RING, borderRadius: RADII.round},
});
