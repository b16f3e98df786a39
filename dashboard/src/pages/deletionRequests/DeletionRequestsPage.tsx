import {Table} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {IoTrashOutline} from 'react-icons/io5';

import {deletionRequestsQuery} from '../../apis/deletionRequests';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {DeletionRequestRow} from './DeletionRequestRow';

export function DeletionRequestsPage(): ReactElement {
  const query = useQuery(deletionRequestsQuery);
  return (
    <Page
      title="Deletion requests"
      description="An employee can ask, in the app’s Settings, for their data to be deleted. Nothing is erased until you answer.">
      <Loaded query={query}>
        {requests =>
          requests.length === 0 ? (
            <Notice
              icon={IoTrashOutline}
              title="No requests"
              description="When someone asks, it shows here and on the Overview."
            />
          ) : (
            <Table aria-label="Deletion requests">
              <Table.Thead>
                <Table.Tr>
                  <Table.Th>Employee</Table.Th>
                  <Table.Th visibleFrom="xs">Asked</Table.Th>
                  <Table.Th w={{base: 130, md: 200}}>Answer</Table.Th>
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {requests.map(request => (
                  <DeletionRequestRow key={request.id} request={request} />
                ))}
              </Table.Tbody>
            </Table>
          )
        }
      </Loaded>
    </Page>
  );
}
