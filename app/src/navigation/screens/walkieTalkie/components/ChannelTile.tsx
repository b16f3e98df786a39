import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MemberChannel} from '@earshot/protocol';

import {IconTile} from '../../../../components/icons/IconTile';
import {LevelMeter} from '../../../../components/indicators/LevelMeter';
import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import {Waveform} from '../../../../components/indicators/Waveform';
import {useAppSelector} from '../../../../redux/hooks';
import {selectPlaying} from '../../../../redux/talkSlice';
import {RADII, SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {selectPeerId} from '../../../../walkieTalkie/selectors';

/** Stands for a voice that this phone is not playing. */
const VOICE_SIGN = [0.5, 0.25, 0.45, 0.3, 0.8];

interface ChannelTileProps {
  channel: MemberChannel;
  isListening: boolean;
}

export function ChannelTile({channel: {id, floor}, isListening}: ChannelTileProps): ReactNode {
  const colors = useColors();
  const peerId = useAppSelector(state => selectPeerId(state, id));
  const isHeard = useAppSelector(state => selectPlaying(state)?.channelId === id);

  if (floor.speakerId !== null) {
    const backgroundColor = floor.isEmergency ? colors.dangerFill : colors.liveFill;
    return (
      <View style={[styles.live, {backgroundColor}]}>
        {isHeard ? (
          <LevelMeter of="speakerLevel" bars={VOICE_SIGN.length} height={30} color="onFill" />
        ) : (
          <Waveform levels={VOICE_SIGN} height={30} color="onFill" />
        )}
      </View>
    );
  }
  return peerId ? (
    <PersonAvatar employeeId={peerId} showsPresence />
  ) : (
    <IconTile icon="radio-outline" tone={isListening ? 'accent' : 'slate'} />
  );
}

const styles = StyleSheet.create({
  live: {
    width: SIZES.avatar,
    height: SIZES.avatar,
    borderRadius: RADII.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
