import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MemberChannel} from '@earshot/protocol';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Badge} from '../../../../components/indicators/Badge';
import {Toggle} from '../../../../components/input/Toggle';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useAppSelector} from '../../../../redux/hooks';
import {selectIsListening} from '../../../../redux/listeningSlice';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {selectChannelLine} from '../../../../walkieTalkie/channelList';
import {selectChannelTitle, selectMissed} from '../../../../walkieTalkie/selectors';
import {ChannelTile} from './ChannelTile';

interface ChannelCardProps {
  channel: MemberChannel;
}

export function ChannelCard({channel}: ChannelCardProps): ReactNode {
  const {id: channelId, floor} = channel;
  const navigation = useNavigation();
  const {walkieTalkie} = useSession();
  const colors = useColors();
  const title = useAppSelector(state => selectChannelTitle(state, channelId));
  const line = useAppSelector(state => selectChannelLine(state, channel));
  const missed = useAppSelector(state => selectMissed(state, channelId));
  const isListening = useAppSelector(state => selectIsListening(state, channelId));
  const isLargeText = useIsLargeText();
  const isLive = floor.speakerId !== null;
  const tone = isLive && floor.isEmergency ? 'danger' : 'live';
  const look = isLive
    ? {backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone]}
    : {backgroundColor: colors.card, borderColor: colors.divider};

  return (
    <View style={[styles.card, look]}>
      <Tappable onPress={() => navigation.navigate('Channel', {channelId})} style={styles.opener}>
        {!isLargeText && <ChannelTile channel={channel} isListening={isListening} />}
        <View style={styles.texts}>
          <View style={styles.lines}>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text
              variant="secondary"
              weight={isLive ? 'semibold' : 'regular'}
              color={isLive ? tone : 'slate'}
              numberOfLines={isLargeText ? 2 : 1}
              style={styles.sentence}>
              {line}
            </Text>
          </View>
          {missed.length > 0 && !isLive && (
            <Badge
              label={`${missed.length} missed`}
              tone={missed.some(each => each.isEmergency) ? 'danger' : 'accent'}
            />
          )}
        </View>
      </Tappable>
      {(channel.kind === 'channel' || isListening) && (
        <Toggle
          label={`Listen to ${title}`}
          value={isListening}
          onChange={isOn => walkieTalkie.setListening(channelId, isOn)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADII.card,
    marginBottom: 10,
    paddingRight: 14,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    paddingRight: 10,
  },
  // The badge drops below the name where there is no room beside it.
  texts: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4},
  lines: {flexGrow: 1, maxWidth: '100%'},
  // Or a right-to-left name at its start would turn the whole sentence round.
  sentence: {writingDirection: 'ltr'},
});
