import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {summaryOf} from '../../../../format/messages';
import type {ChatMessage} from '../../../../messenger/types';
import type {ColorName} from '../../../../theme/colors';

interface SummaryContentProps {
  message: ChatMessage;
  color: ColorName;
}

export function SummaryContent({message, color}: SummaryContentProps): ReactNode {
  const {icon, text} = summaryOf(message);
  return (
    <View style={styles.line}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flexShrink: 1},
});
