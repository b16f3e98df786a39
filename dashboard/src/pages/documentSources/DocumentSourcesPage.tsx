import {Button, Stack} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {IoCloudOutline} from 'react-icons/io5';

import type {AdminDocumentSource} from '@earshot/protocol';

import {deleteSource, documentSourcesQuery} from '../../apis/documentSources';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {useDeletion} from '../../hooks/useDeletion';
import {Registration} from './Registration';
import {SourceDialog} from './SourceDialog';
import {SourceTable} from './SourceTable';

export function DocumentSourcesPage(): ReactElement {
  const query = useQuery(documentSourcesQuery);
  const [dialog, setDialog] = useState<{source?: AdminDocumentSource}>();
  const askToDelete = useDeletion(
    deleteSource,
    'Everyone is signed out of it. Files already sent stay in their chats.',
  );
  return (
    <Page
      title="Document sources"
      description="Employees sign in to a source with their own account there, and send its files in a chat."
      actions={<Button onClick={() => setDialog({})}>New source</Button>}>
      <Loaded query={query}>
        {({sources, redirectUri}) => (
          <Stack gap="xl">
            {sources.length === 0 ? (
              <Notice
                icon={IoCloudOutline}
                title="No sources yet"
                description="Add your company's cloud drive or content management system."
              />
            ) : (
              <SourceTable
                sources={sources}
                onEdit={source => setDialog({source})}
                onDelete={askToDelete}
              />
            )}
            <Registration redirectUri={redirectUri} />
          </Stack>
        )}
      </Loaded>
      {dialog && <SourceDialog source={dialog.source} onClose={() => setDialog(undefined)} />}
    </Page>
  );
}
