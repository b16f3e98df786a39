import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import type {Employee} from '@earshot/protocol';

import {employeesQuery} from '../../apis/employees';

function withoutDeactivated(employees: Employee[]): Employee[] {
  return employees.filter(employee => employee.status !== 'deactivated');
}

/** Everyone who can be a member of a group or a channel. */
export function usePeople(): UseQueryResult<Employee[]> {
  return useQuery({...employeesQuery, select: withoutDeactivated});
}
