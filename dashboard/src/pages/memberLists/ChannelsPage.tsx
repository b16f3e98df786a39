import {Button} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {IoRadioOutline} from 'react-icons/io5';

import type {PttChannel} from '@earshot/protocol';

import {channelsQuery, deleteChannel} from '../../apis/channels';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {useDeletion} from '../../hooks/useDeletion';
import {ChannelDialog} from './ChannelDialog';
import {MemberListTable} from './MemberListTable';

export function ChannelsPage(): ReactElement {
  const query = useQuery(channelsQuery);
  const [dialog, setDialog] = useState<{channel?: PttChannel}>();
  const askToDelete = useDeletion(
    deleteChannel,
    'Anyone on it is cut off, and its history is erased.',
  );
  return (
    <Page
      title="Channels"
      description="On a walkie-talkie channel, one member holds Talk and the others hear it live."
      actions={<Button onClick={() => setDialog({})}>New channel</Button>}>
      <Loaded query={query}>
        {channels =>
          channels.length === 0 ? (
            <Notice
              icon={IoRadioOutline}
              title="No channels yet"
              description="Make one for each crew that would share a radio frequency."
            />
          ) : (
            <MemberListTable
              label="Channels"
              icon={IoRadioOutline}
              lists={channels}
              describe={channel =>
                channel.keepsHistory ? 'History kept for 24 hours' : 'No history'
              }
              onEdit={channel => setDialog({channel})}
              onDelete={askToDelete}
            />
          )
        }
      </Loaded>
      {dialog && <ChannelDialog channel={dialog.channel} onClose={() => setDialog(undefined)} />}
    </Page>
  );
}
