import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {useAppSelector} from '../../../../redux/hooks';
import type {ColorName} from '../../../../theme/colors';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {isActive} from '../../../../walkieTalkie/talkMachine';
import {type TalkMode, selectTalkMode, selectTalkOn} from '../../../../walkieTalkie/talkMode';
import {screenReaderTap} from '../screenReaderTap';
import {OnAirRing} from './OnAirRing';

const HALO_SCALE = 1.23;
/** A thumb wanders while its owner walks and talks. Only lifting it ends the transmission. */
const DRIFT_ALLOWED = 1000;

const LOOKS: Record<TalkMode, {label: string; icon: IconName; fill: ColorName}> = {
  free: {label: 'Hold to talk', icon: 'mic', fill: 'accentFill'},
  requesting: {label: 'Keep holding', icon: 'ellipsis-horizontal', fill: 'accentFill'},
  onAir: {label: 'On air', icon: 'mic', fill: 'liveFill'},
  emergency: {label: 'Emergency', icon: 'warning', fill: 'dangerFill'},
  busy: {label: 'Busy', icon: 'mic-off', fill: 'slateFill'},
  offline: {label: 'Offline', icon: 'cloud-offline', fill: 'slateFill'},
  onCall: {label: 'On a call', icon: 'call', fill: 'slateFill'},
};

interface TalkButtonProps {
  channelId: string;
  size: number;
}

export function TalkButton({channelId, size}: TalkButtonProps): ReactNode {
  const {walkieTalkie} = useSession();
  const talk = useAppSelector(state => selectTalkOn(state, channelId));
  const {label, icon, fill} = LOOKS[useAppSelector(state => selectTalkMode(state, channelId))];
  const color = useColors()[fill];
  const haloSize = Math.round(size * HALO_SCALE);
  const press = (): void => walkieTalkie.press(channelId);

  return (
    <Pressable
      role="button"
      aria-label="Talk"
      aria-valuetext={label}
      accessibilityHint="Activate once to start, and again to stop"
      {...screenReaderTap(isActive(talk) ? walkieTalkie.release : press)}
      cancelable={false}
      pressRetentionOffset={DRIFT_ALLOWED}
      onPressIn={press}
      onPressOut={walkieTalkie.release}
      style={[styles.circle, {width: haloSize, height: haloSize}]}>
      {({pressed}) => (
        <>
          <View style={[StyleSheet.absoluteFill, styles.halo, {backgroundColor: color}]} />
          {talk.phase === 'speaking' && (
            <OnAirRing
              pressedAt={talk.pressedAt}
              innerSize={size}
              outerSize={haloSize}
              color={color}
            />
          )}
          <View
            style={[
              styles.circle,
              {
                width: size,
                height: size,
                backgroundColor: color,
                boxShadow: `0 12px 28px ${color}4D`,
              },
              pressed && styles.pressed,
            ]}>
            <Icon name={icon} size={size * 0.29} color="onFill" />
            <Text variant="rowTitle" color="onFill" compact>
              {label}
            </Text>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', gap: 8, borderRadius: RADII.round},
  halo: {borderRadius: RADII.round, opacity: 0.14},
  pressed: {transform: [{scale: 1.03}]},
});
