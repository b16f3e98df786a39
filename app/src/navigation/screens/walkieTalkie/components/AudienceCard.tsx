import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MemberChannel} from '@earshot/protocol';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Icon} from '../../../../components/icons/Icon';
import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import {Text} from '../../../../components/text/Text';
import {memberCount} from '../../../../format/people';
import {RADII, SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {ListenersSheet} from './ListenersSheet';

interface AudienceCardProps {
  channel: MemberChannel;
  isShort: boolean;
}

export function AudienceCard({channel, isShort}: AudienceCardProps): ReactNode {
  const {listenerCount, someListenerIds, memberIds} = channel;
  const backgroundColor = useColors().card;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // This phone is a listener itself, so a count of none means that the count is not known.
  const summary =
    listenerCount > 0
      ? `${listenerCount} of ${memberIds.length} listening`
      : memberCount(memberIds.length);
  return (
    <>
      <Tappable
        aria-label={summary}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.card, !isShort && styles.tall, {backgroundColor}]}>
        <View style={styles.faces}>
          {someListenerIds.length === 0 && <Icon name="people-outline" color="slate" />}
          {someListenerIds.map(id => (
            <View key={id} style={[styles.face, {backgroundColor}]}>
              <PersonAvatar employeeId={id} size={36} />
            </View>
          ))}
        </View>
        <Text variant="secondary" color="slate" compact>
          {summary}
        </Text>
        <Icon name="chevron-forward" size={18} color="slate" />
      </Tappable>
      {isSheetOpen && <ListenersSheet channel={channel} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,

    borderRadius: RADII.card,
    marginHorizontal: SIZES.gutter,
    paddingHorizontal: 12,
  },
  tall: {minHeight: 62},
  // Faces that do not fit wrap out of sight, rather than show cut in half.
  faces: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxHeight: 40,
    overflow: 'hidden',
    paddingRight: 6,
  },
  face: {borderRadius: RADII.round, marginRight: -6, padding: 2},
});
