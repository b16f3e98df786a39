import {Button, Checkbox, Group, Input, Select, SimpleGrid, Stack, Text} from '@mantine/core';
import {type ReactElement, type ReactNode, useMemo, useRef, useState} from 'react';

import {type Employee, jobAndTeam} from '@earshot/protocol';

import {Pager} from '../../components/Pager';
import {Person} from '../../components/Person';
import {Pills} from '../../components/Pills';
import {SearchBox} from '../../components/SearchBox';
import {usePages} from '../../hooks/usePages';
import {useSearch} from '../../hooks/useSearch';
import {formatCount} from '../../text/counts';
import {teamsOf} from '../../text/people';
import classes from './MemberPicker.module.css';

interface Props {
  people: Employee[];
  memberIds: string[];
  error: ReactNode;
  onChange: (memberIds: string[]) => void;
}

export function MemberPicker({people, memberIds, error, onChange}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [view, setView] = useState<'everyone' | 'members'>('everyone');
  const list = useRef<HTMLDivElement>(null);
  const teams = useMemo(() => teamsOf(people), [people]);
  const chosen = new Set(memberIds);
  const found = useSearch(people, typed);
  const members = found.filter(person => chosen.has(person.id));
  const pages = usePages(view === 'members' ? members : found, `${view} ${typed}`);

  // Deactivated members cannot be seen here, so a change drops them. They would use up places.
  const keptIds = people.map(person => person.id).filter(id => chosen.has(id));

  function add(added: Employee[]): void {
    onChange([...new Set([...keptIds, ...added.map(person => person.id)])]);
  }

  function remove(person: Employee): void {
    onChange(keptIds.filter(id => id !== person.id));
  }

  return (
    <Stack role="group" aria-label="Members" gap="xs">
      <Group justify="space-between" gap={8}>
        <Pills
          label="Show"
          options={[
            {value: 'everyone', label: 'Everyone', count: found.length},
            {value: 'members', label: 'Members', count: members.length},
          ]}
          value={view}
          onChange={setView}
        />
        {view === 'everyone' && members.length < found.length && (
          <Button variant="subtle" onClick={() => add(found)}>
            Add all {formatCount(found.length)}
          </Button>
        )}
      </Group>
      {error && (
        <Input.Error role="alert" size="md">
          {error}
        </Input.Error>
      )}
      <SimpleGrid cols={{base: 1, xs: 2}} spacing="xs">
        <SearchBox label="Search people" value={typed} onChange={setTyped} />
        <Select
          aria-label="Add a whole team"
          placeholder="Add a whole team"
          data={teams}
          disabled={teams.length === 0}
          value={null}
          onChange={team => add(people.filter(person => person.team === team))}
        />
      </SimpleGrid>
      <div ref={list} className={classes.list}>
        {pages.rows.map(person => (
          <Checkbox.Card
            key={person.id}
            className={classes.choice}
            withBorder={false}
            checked={chosen.has(person.id)}
            onChange={isChecked => (isChecked ? add([person]) : remove(person))}>
            <Person name={person.fullName} detail={jobAndTeam(person)} />
            <Checkbox.Indicator radius="xl" size="md" />
          </Checkbox.Card>
        ))}
        {pages.total === 0 && (
          <Text c="dimmed" ta="center" py="xl">
            {typed ? 'Nobody matches.' : 'No members yet. Choose them under Everyone.'}
          </Text>
        )}
        <Pager pages={pages} onTurn={() => list.current?.scrollTo(0, 0)} />
      </div>
    </Stack>
  );
}
