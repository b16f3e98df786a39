import {Button} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {IoPeopleOutline} from 'react-icons/io5';

import {type BusinessGroup, groupRequest} from '@earshot/protocol';

import {deleteGroup, groupsQuery, saveGroup} from '../../apis/groups';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {useDeletion} from '../../hooks/useDeletion';
import {MemberListDialog} from './MemberListDialog';
import {MemberListTable} from './MemberListTable';

export function GroupsPage(): ReactElement {
  const query = useQuery(groupsQuery);
  const [dialog, setDialog] = useState<{group?: BusinessGroup}>();
  const askToDelete = useDeletion(
    deleteGroup,
    'Its conversation and all its messages are erased for every member.',
  );
  return (
    <Page
      title="Groups"
      description="A business group has its own conversation and a place in the directory. Only you decide who is in it."
      actions={<Button onClick={() => setDialog({})}>New group</Button>}>
      <Loaded query={query}>
        {groups =>
          groups.length === 0 ? (
            <Notice
              icon={IoPeopleOutline}
              title="No groups yet"
              description="Make one for each team, shift or site, so that one message reaches them all."
            />
          ) : (
            <MemberListTable
              label="Groups"
              icon={IoPeopleOutline}
              lists={groups}
              onEdit={group => setDialog({group})}
              onDelete={askToDelete}
            />
          )
        }
      </Loaded>
      {dialog && (
        <MemberListDialog
          kind="group"
          list={dialog.group}
          rules={groupRequest}
          send={list => saveGroup(list, dialog.group?.id)}
          onClose={() => setDialog(undefined)}
        />
      )}
    </Page>
  );
}
