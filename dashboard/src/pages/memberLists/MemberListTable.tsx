import {Avatar, Group, Table} from '@mantine/core';
import {type ReactElement, useMemo} from 'react';
import type {IconType} from 'react-icons';

import {EditOrDeleteMenu} from '../../components/EditOrDeleteMenu';
import {Pager} from '../../components/Pager';
import {PersonAvatar} from '../../components/PersonAvatar';
import {RowMenuHeading} from '../../components/RowMenuHeading';
import {RowTitle} from '../../components/RowTitle';
import {usePages} from '../../hooks/usePages';
import {countOf} from '../../text/counts';
import {usePeople} from './usePeople';

const FACES = 4;

interface Props<List> {
  label: string;
  icon: IconType;
  lists: List[];
  describe?: (list: List) => string;
  onEdit: (list: List) => void;
  onDelete: (list: List) => void;
}

/** Groups and channels are both named lists of members. */
export function MemberListTable<List extends {id: string; name: string; memberIds: string[]}>({
  label,
  icon,
  lists,
  describe,
  onEdit,
  onDelete,
}: Props<List>): ReactElement {
  const {data: people} = usePeople();
  const names = useMemo(() => new Map(people?.map(({id, fullName}) => [id, fullName])), [people]);
  const pages = usePages(lists, label);
  const membersOf = (list: List): string[] => list.memberIds.flatMap(id => names.get(id) ?? []);
  return (
    <>
      <Table aria-label={label}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Name</Table.Th>
            <Table.Th w="40%">Members</Table.Th>
            <RowMenuHeading />
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {pages.rows.map(list => (
            <Table.Tr key={list.id}>
              <Table.Td>
                <RowTitle
                  icon={icon}
                  name={list.name}
                  description={describe?.(list)}
                  onClick={() => onEdit(list)}
                />
              </Table.Td>
              <Table.Td>
                <Group gap={10}>
                  <Avatar.Group spacing={4} w={124} visibleFrom="md">
                    {membersOf(list)
                      .slice(0, FACES)
                      .map((name, index) => (
                        <PersonAvatar key={index} name={name} />
                      ))}
                  </Avatar.Group>
                  {countOf(people ? membersOf(list).length : list.memberIds.length, 'member')}
                </Group>
              </Table.Td>
              <Table.Td p={0}>
                <EditOrDeleteMenu
                  name={list.name}
                  onEdit={() => onEdit(list)}
                  onDelete={() => onDelete(list)}
                />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      <Pager pages={pages} />
    </>
  );
}
