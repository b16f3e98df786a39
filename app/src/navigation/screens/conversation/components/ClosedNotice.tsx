import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../../components/layout/Card';
import {Text} from '../../../../components/text/Text';
import type {Chat} from '../../../../messenger/types';

interface ClosedNoticeProps {
  chat: Chat;
}

/** Takes the composer's place where there is nobody to write to. */
export function ClosedNotice({chat}: ClosedNoticeProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Text variant="secondary" color="slate" centered>
        {chat.kind === 'direct'
          ? 'This colleague is no longer on Earshot.'
          : 'You are no longer in this group.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: 12, marginBottom: 10, padding: 16},
});
