import {TextInput} from '@mantine/core';
import type {UseFormReturnType} from '@mantine/form';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useId} from 'react';

import {employeesQuery} from '../../apis/employees';
import {teamsOf} from '../../text/people';
import type {EmployeeValues} from './useEmployeeForm';

interface Props {
  form: UseFormReturnType<EmployeeValues>;
  phoneNote?: string;
}

export function EmployeeFields({form, phoneNote}: Props): ReactElement {
  const {data: teams} = useQuery({...employeesQuery, select: teamsOf, refetchOnMount: false});
  const teamListId = useId();
  return (
    <>
      <TextInput
        label="Full name"
        dir="auto"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('fullName')}
      />
      <TextInput
        label="Mobile number"
        type="tel"
        autoComplete="off"
        description={phoneNote}
        {...form.getInputProps('phone')}
      />
      <TextInput label="Job title (optional)" dir="auto" {...form.getInputProps('jobTitle')} />
      <TextInput
        label="Team (optional)"
        dir="auto"
        list={teamListId}
        {...form.getInputProps('team')}
      />
      <datalist id={teamListId}>
        {teams?.map(team => (
          <option key={team} value={team} />
        ))}
      </datalist>
    </>
  );
}
