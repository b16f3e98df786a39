import type {ReactElement, ReactNode} from 'react';

import {Icon} from '../../../../components/icons/Icon';
import {ListRow, type ListRowProps} from '../../../../components/layout/ListRow';
import {PageList} from '../../../../components/layout/PageList';
import {PersonRow} from '../../../../components/layout/PersonRow';
import {EmptyState} from '../../../../components/states/EmptyState';
import {SkeletonList} from '../../../../components/states/SkeletonList';
import {useSession} from '../../../../contexts/SessionContext';
import {selectChatsPhase} from '../../../../redux/chatsSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {type Destination, selectDestinations} from '../../../../shareIn/destinations';
import {ChatAvatar} from '../../chats/components/ChatAvatar';

interface DestinationListProps {
  query: string;
  chosenId?: string;
  /** Scrolls away with the rows, which leaves room for them above a keyboard. */
  header: ReactElement;
  onChoose(destination: Destination): void;
}

export function DestinationList({
  query,
  chosenId,
  header,
  onChoose,
}: DestinationListProps): ReactNode {
  const {employeeId} = useSession();
  const destinations = useAppSelector(state => selectDestinations(state, employeeId, query));
  const isLoading = useAppSelector(selectChatsPhase) === 'loading';

  function renderRow(destination: Destination): ReactElement {
    const {id, title, chat} = destination;
    const isChosen = id === chosenId;
    const choice: Partial<ListRowProps> = {
      role: 'radio',
      'aria-checked': isChosen,
      onPress: () => onChoose(destination),
      trailing: (
        <Icon
          name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={isChosen ? 'accent' : 'slate'}
        />
      ),
    };
    return chat && !chat.peerId ? (
      <ListRow title={title} leading={<ChatAvatar chat={chat} />} {...choice} />
    ) : (
      <PersonRow employeeId={chat?.peerId ?? id} {...choice} />
    );
  }

  const nobody = query
    ? 'No chat or colleague matches. Try other words.'
    : 'Colleagues appear here once your administrator adds them.';

  return (
    <PageList
      data={destinations}
      extraData={chosenId}
      keyExtractor={({id}) => id}
      renderItem={({item}) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isLoading ? <SkeletonList /> : <EmptyState icon="search" message={nobody} />
      }
    />
  );
}
