import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {SessionEndReason} from '@earshot/protocol';

import {Icon} from '../../../../components/icons/Icon';
import {Card} from '../../../../components/layout/Card';
import {Text} from '../../../../components/text/Text';

const NOTICES: Record<SessionEndReason, string> = {
  deactivated: 'Your account was deactivated, and its messages were removed from this phone.',
  revoked: 'This phone was signed out, and its messages were removed.',
  expired: 'Sign in again to carry on. Your messages are still on this phone.',
};

interface SessionEndNoticeProps {
  reason: SessionEndReason;
}

export function SessionEndNotice({reason}: SessionEndNoticeProps): ReactNode {
  return (
    <Card accessible role="status" style={styles.notice}>
      <Icon name="information-circle" size={22} color="accent" />
      <Text variant="secondary" style={styles.text}>
        {NOTICES[reason]}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: 10, padding: 14},
  text: {flex: 1},
});
