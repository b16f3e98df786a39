import {type ReactElement, type ReactNode, useDeferredValue, useMemo} from 'react';

import type {Employee} from '@earshot/protocol';

import {PageList} from '../../../../components/layout/PageList';
import {EmptyState} from '../../../../components/states/EmptyState';
import {searchEmployees} from '../search';

interface EmployeeListProps {
  employees: Employee[];
  query: string;
  renderRow(employeeId: string): ReactElement;
}

export function EmployeeList({employees, query, renderRow}: EmployeeListProps): ReactNode {
  const settledQuery = useDeferredValue(query);
  const found = useMemo(() => searchEmployees(employees, settledQuery), [employees, settledQuery]);
  if (found.length === 0) {
    return <EmptyState icon="search" message="Nobody matches. Try a name, job title or team." />;
  }
  return (
    // Each search starts at the top of its results.
    <PageList
      key={settledQuery}
      data={found}
      keyExtractor={employee => employee.id}
      renderItem={({item}) => renderRow(item.id)}
    />
  );
}
