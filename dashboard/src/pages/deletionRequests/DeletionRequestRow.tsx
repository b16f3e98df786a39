import {Badge, Button, Table} from '@mantine/core';
import type {ReactElement} from 'react';

import type {DeletionRequest} from '@earshot/protocol';

import {eraseEmployee} from '../../apis/deletionRequests';
import {Person} from '../../components/Person';
import {announceFailure} from '../../components/announce';
import {askToConfirm} from '../../components/askToConfirm';
import {useChange} from '../../hooks/useChange';
import {dateAndTime, timeAgo} from '../../text/times';

interface Props {
  request: DeletionRequest;
}

export function DeletionRequestRow({request}: Props): ReactElement {
  const erase = useChange({
    send: eraseEmployee,
    done: () => 'Their data is erased',
    onError: announceFailure,
  });

  function askToErase(): void {
    askToConfirm({
      title: `Erase the data of ${request.fullName}?`,
      consequence:
        'They are signed out, and their name, number, photo, messages, files, recordings and location are erased for everyone. This cannot be undone.',
      action: 'Erase for good',
      onConfirm: () => erase.mutate(request.id),
    });
  }

  return (
    <Table.Tr>
      <Table.Td>
        <Person name={request.fullName} />
      </Table.Td>
      <Table.Td visibleFrom="xs">{dateAndTime(request.requestedAt)}</Table.Td>
      <Table.Td>
        {request.erasedAt ? (
          <Badge color="neutral">Erased {timeAgo(request.erasedAt)}</Badge>
        ) : (
          <Button variant="light" color="danger" loading={erase.isPending} onClick={askToErase}>
            Erase data
          </Button>
        )}
      </Table.Td>
    </Table.Tr>
  );
}
