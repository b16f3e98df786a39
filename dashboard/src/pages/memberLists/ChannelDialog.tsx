import {Switch} from '@mantine/core';
import {type ReactElement, useState} from 'react';

import {type PttChannel, newChannel} from '@earshot/protocol';

import {saveChannel} from '../../apis/channels';
import {MemberListDialog} from './MemberListDialog';

interface Props {
  channel?: PttChannel;
  onClose: () => void;
}

export function ChannelDialog({channel, onClose}: Props): ReactElement {
  const [keepsHistory, setKeepsHistory] = useState(channel?.keepsHistory ?? true);
  return (
    <MemberListDialog
      kind="channel"
      list={channel}
      rules={newChannel}
      send={list => saveChannel({...list, keepsHistory}, channel?.id)}
      onClose={onClose}>
      <Switch
        size="md"
        label="Keep history"
        description="Members can replay the last 24 hours. Turning this off erases what is kept."
        checked={keepsHistory}
        onChange={event => setKeepsHistory(event.currentTarget.checked)}
      />
    </MemberListDialog>
  );
}
