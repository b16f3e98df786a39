import {Button} from '@mantine/core';
import {useInfiniteQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {IoListOutline} from 'react-icons/io5';

import {fetchAuditPage} from '../../apis/company';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {AuditTable} from './AuditTable';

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
            <AuditTable entries={entries} />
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
