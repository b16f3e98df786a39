import {Button, Group} from '@mantine/core';
import {type ReactElement, useState} from 'react';
import {IoPersonAddOutline, IoSearchOutline} from 'react-icons/io5';
import {useSearchParams} from 'react-router';

import type {AdminEmployee} from '@earshot/protocol';

import {fetchEmployeesCsv} from '../../apis/employees';
import {CsvDownload} from '../../components/CsvDownload';
import {Notice} from '../../components/Notice';
import {Pager} from '../../components/Pager';
import {Pills} from '../../components/Pills';
import {SearchBox} from '../../components/SearchBox';
import {usePages} from '../../hooks/usePages';
import {useSearch} from '../../hooks/useSearch';
import {DevicesDialog} from './DevicesDialog';
import {EditDialog} from './EditDialog';
import type {EmployeeDialog} from './EmployeeMenu';
import {EmployeeTable} from './EmployeeTable';
import {filtersOf} from './standing';

interface Props {
  employees: AdminEmployee[];
}

export function EmployeeList({employees}: Props): ReactElement {
  const [params, setParams] = useSearchParams();
  const [typed, setTyped] = useState('');
  const [dialog, setDialog] = useState<EmployeeDialog>();
  const closeDialog = (): void => setDialog(undefined);
  const show = params.get('show') ?? 'all';
  const filters = filtersOf(useSearch(employees, typed), show);
  const shown = filters.find(filter => filter.value === show)?.employees ?? [];
  const pages = usePages(shown, `${show} ${typed}`);

  function showEveryone(): void {
    setTyped('');
    setParams({});
  }

  return (
    <>
      <Group justify="space-between">
        <Pills
          label="Status"
          options={filters.map(filter => ({...filter, count: filter.employees.length}))}
          value={show}
          onChange={value => setParams({show: value}, {replace: true, preventScrollReset: true})}
        />
        <SearchBox
          label="Search employees"
          w={{base: '100%', md: 228}}
          value={typed}
          onChange={setTyped}
        />
      </Group>
      {shown.length === 0 ? (
        <Notice
          icon={IoSearchOutline}
          title="Nobody matches"
          description="Search by name, number, job title or team.">
          <Button variant="default" onClick={showEveryone}>
            Show everyone
          </Button>
        </Notice>
      ) : (
        <EmployeeTable employees={pages.rows} onOpen={setDialog} />
      )}
      {employees.length === 1 && shown.length === 1 ? (
        <Notice
          icon={IoPersonAddOutline}
          title="It’s only you so far"
          description="Invite people one at a time, or import your whole staff list."
        />
      ) : (
        <Group justify="space-between">
          <CsvDownload fileName="employees.csv" fetchCsv={fetchEmployeesCsv}>
            Export everyone as CSV
          </CsvDownload>
          <Pager pages={pages} />
        </Group>
      )}
      {dialog?.kind === 'edit' && <EditDialog employee={dialog.employee} onClose={closeDialog} />}
      {dialog?.kind === 'devices' && (
        <DevicesDialog employee={dialog.employee} onClose={closeDialog} />
      )}
    </>
  );
}
