import {type ReactNode, useCallback, useEffect} from 'react';

import type {MemberChannel} from '@earshot/protocol';

import {fetchListenerIds} from '../../../../apis/channels';
import {ListSheet} from '../../../../components/sheets/ListSheet';
import {useSession} from '../../../../contexts/SessionContext';
import {useLoaded} from '../../../../hooks/useLoaded';
import {selectEmployees} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import {MemberRow} from './MemberRow';
import {OnceLoaded} from './OnceLoaded';

interface ListenersSheetProps {
  channel: MemberChannel;
  onClose(): void;
}

export function ListenersSheet({channel, onClose}: ListenersSheetProps): ReactNode {
  const {http, socket} = useSession();
  const employees = useAppSelector(selectEmployees);
  const [loading, reload] = useLoaded(
    useCallback(() => fetchListenerIds(http, channel.id), [http, channel.id]),
  );
  useEffect(
    () =>
      socket.on('ptt.audience', ({channelId}) => {
        if (channelId === channel.id) {
          reload();
        }
      }),
    [socket, channel.id, reload],
  );

  const memberIds = new Set(channel.memberIds);
  const listenerIds = new Set(loading.phase === 'loaded' ? loading.value : []);
  const byName = employees.map(({id}) => id).filter(id => memberIds.has(id));
  const listenersFirst = [
    ...byName.filter(id => listenerIds.has(id)),
    ...byName.filter(id => !listenerIds.has(id)),
  ];
  return (
    <ListSheet
      title="Who is listening"
      items={loading.phase === 'loaded' ? listenersFirst : []}
      keyOf={id => id}
      renderItem={id =>
        listenerIds.has(id) ? (
          <MemberRow
            employeeId={id}
            status={id === channel.floor.speakerId ? 'Speaking' : 'Listening'}
            color="live"
          />
        ) : (
          <MemberRow employeeId={id} status="Not listening" color="slate" />
        )
      }
      empty={<OnceLoaded loading={loading} onRetry={reload} />}
      onClose={onClose}
    />
  );
}
