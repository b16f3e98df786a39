import {useMemo} from 'react';

import type {Employee} from '@earshot/protocol';

import {selectEmployeesById} from '../../../redux/directorySlice';
import {useAppSelector} from '../../../redux/hooks';

/** A chat's or a group's people, without those who have been deactivated. */
export function useMembers(memberIds: string[]): Employee[] {
  const employees = useAppSelector(selectEmployeesById);
  return useMemo(
    () =>
      memberIds.flatMap(id => employees[id] ?? []).filter(({status}) => status !== 'deactivated'),
    [employees, memberIds],
  );
}
