import {Button, Table, Text} from '@mantine/core';
import {useInfiniteQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {IoListOutline} from 'react-icons/io5';

import {fetchAuditPage} from '../../apis/company';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {Person} from '../../components/Person';
import {dateAndTime} from '../../text/times';

export function AuditLogPage(): ReactElement {
  const query = useInfiniteQuery({
    queryKey: ['audit'],
    queryFn: ({pageParam}) => fetchAuditPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({entries, hasMore}) => (hasMore ? entries.at(-1)?.id : undefined),
    select: ({pages}) => pages.flatMap(page => page.entries),
  });
  return (
    <Page
      title="Audit log"
      description="Everything that administrators have done, newest first. It never holds anyone’s messages.">
      <Loaded query={query}>
        {entries =>
          entries.length === 0 ? (
            <Notice
              icon={IoListOutline}
              title="Nothing yet"
              description="Invite someone, and it is recorded here."
            />
          ) : (
            <Table aria-label="Audit log">
              <Table.Thead>
                <Table.Tr>
                  <Table.Th visibleFrom="md" w={170}>
                    When
                  </Table.Th>
                  <Table.Th visibleFrom="md" w="26%">
                    Who
                  </Table.Th>
                  <Table.Th>What</Table.Th>
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {entries.map(({id, at, actorName, summary}) => (
                  <Table.Tr key={id}>
                    <Table.Td visibleFrom="md" c="dimmed">
                      {dateAndTime(at)}
                    </Table.Td>
                    <Table.Td visibleFrom="md">
                      <Person name={actorName} />
                    </Table.Td>
                    <Table.Td>
                      <bdi>{summary}</bdi>
                      <Text size="xs" c="dimmed" hiddenFrom="md">
                        <bdi>{actorName}</bdi> · {dateAndTime(at)}
                      </Text>
                    </Table.Td>
                  </Table.Tr>
                ))}
              </Table.Tbody>
            </Table>
          )
        }
      </Loaded>
      {query.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}>
          Show older
        </Button>
      )}
    </Page>
  );
}
