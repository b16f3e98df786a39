import type {ReactNode} from 'react';

import {jobAndTeam} from '@earshot/protocol';

import {selectEmployee, selectEmployeeName} from '../../redux/directorySlice';
import {useAppSelector} from '../../redux/hooks';
import {Badge} from '../indicators/Badge';
import {PersonAvatar} from '../indicators/PersonAvatar';
import {ListRow, type ListRowProps} from './ListRow';

interface PersonRowProps extends Partial<ListRowProps> {
  employeeId: string;
}

/** A colleague as the directory lists them. Any part of the row can be replaced. */
export function PersonRow({employeeId, ...props}: PersonRowProps): ReactNode {
  const employee = useAppSelector(state => selectEmployee(state, employeeId));
  const name = useAppSelector(state => selectEmployeeName(state, employeeId));
  return (
    <ListRow
      title={name}
      subtitle={employee && jobAndTeam(employee)}
      leading={<PersonAvatar employeeId={employeeId} showsPresence />}
      trailing={employee?.role === 'admin' && <Badge label="Admin" />}
      {...props}
    />
  );
}
