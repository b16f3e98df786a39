import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MessageKind} from '@earshot/protocol';

import type {IconName} from '../../../../components/icons/Icon';
import {IconTile} from '../../../../components/icons/IconTile';
import {Text} from '../../../../components/text/Text';
import type {ChatMessageOf} from '../../../../messenger/types';
import type {Tone} from '../../../../theme/colors';

/** Wider than the narrowest bubble, which then decides. */
const CARD_WIDTH = 244;

export interface CardProps<Kind extends MessageKind> {
  message: ChatMessageOf<Kind>;
  isOwn: boolean;
  onLongPress?(): void;
}

interface CardFaceProps {
  icon: IconName;
  tone: Tone;
  title: string;
  details: (string | null | undefined)[];
  isOwn: boolean;
  children?: ReactNode;
}

export function CardFace({icon, tone, title, details, isOwn, children}: CardFaceProps): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.texts}>
          <Text weight="semibold" color={isOwn ? 'onFill' : 'ink'}>
            {title}
          </Text>
          {details.filter(Boolean).map((detail, index) => (
            <Text
              key={index}
              variant="caption"
              color={isOwn ? 'onFill' : 'slate'}
              numberOfLines={4}>
              {detail}
            </Text>
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {width: CARD_WIDTH, maxWidth: '100%', gap: 8, paddingVertical: 4},
  head: {flexDirection: 'row', gap: 10},
  texts: {flex: 1, justifyContent: 'center'},
});
